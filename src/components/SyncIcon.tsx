import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SyncState} from '../domain/runs/run';
import {spacing, type ColorName} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export const SYNC_ICONS: Record<SyncState, {name: IconName; color: ColorName}> = {
  local: {name: 'cellphone', color: 'textSecondary'},
  syncing: {name: 'cloud-sync-outline', color: 'primary'},
  synced: {name: 'cloud-check-outline', color: 'success'},
  failed: {name: 'cloud-alert-outline', color: 'error'},
};

interface SyncIconProps {
  syncState: SyncState;
  size?: number;
  /** Draws the state's name beside the icon. Screen readers get it either way. */
  showsLabel?: boolean;
  /** Replaces the state's own color, for a dark background. */
  color?: ColorName;
}

export function SyncIcon({syncState, size = 18, showsLabel = false, color}: SyncIconProps) {
  const {t} = useTranslation();
  const label = t(`sync.states.${syncState}`);
  const icon = SYNC_ICONS[syncState];
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      <Icon name={icon.name} size={size} color={color ?? icon.color} />
      {showsLabel && (
        <Text variant="caption" color={color ?? 'textSecondary'}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
