import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../theme';
import {Icon, type IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** The current setting, drawn before the chevron. */
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled,
  testID,
}: ListRowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} tone={isDestructive ? 'error' : 'info'} />)}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? <Text color="textSecondary">{value}</Text> : null}
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) {
    return (
      <View testID={testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress()}
      testID={testID}
      style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget},
  text: {flex: 1},
});
