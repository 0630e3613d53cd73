import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {SideBadge} from '../../components/SideBadge';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {selectPairedPods} from '../../core/pods/pods.slice';
import {selectPodStatus} from '../../core/pods/podStatus.slice';
import {isBatteryLow} from '../../domain/pods/battery';
import type {Pod} from '../../domain/pods/pod';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useCore';
import {colors, radii, spacing} from '../../theme';

/** Two pills share a row, and each has room for one word. */
const MAX_PILL_FONT_SCALE = 1.1;
const NARROW_WIDTH = 360;

function getBatteryIcon(batteryPct: number): IconName {
  if (isBatteryLow(batteryPct)) {
    return 'battery-alert-variant-outline';
  }
  return batteryPct > 60 ? 'battery-80' : 'battery-40';
}

function PodPill({pod: {id, side, batteryPct}, onPress}: {pod: Pod; onPress(): void}) {
  const {t} = useTranslation();
  const connection = useAppSelector(state => selectPodStatus(state, id).connection);
  const isConnected = connection === 'connected';
  const isLow = isBatteryLow(batteryPct);
  const batteryColor = isConnected ? 'success' : 'textSecondary';
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <Touchable onPress={onPress} style={[styles.pill, isNarrow && styles.narrowPill]}>
      <View
        role="img"
        aria-label={t(`common.podNames.${side}`)}
        style={!isConnected && styles.dimmed}>
        <SideBadge side={side} size={isNarrow ? 28 : undefined} />
      </View>
      <View style={styles.text}>
        <Text
          variant="captionStrong"
          color={isConnected ? 'text' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}>
          {t(`home.pods.${connection}`)}
        </Text>
        {batteryPct !== null && (
          <View
            role="img"
            aria-label={t('home.pods.batteryLabel', {batteryPct})}
            style={styles.battery}>
            <Icon
              name={getBatteryIcon(batteryPct)}
              size={14}
              color={isLow ? 'error' : batteryColor}
            />
            <Text
              variant="caption"
              color={isLow ? 'error' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}>
              {t('home.pods.battery', {batteryPct})}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

export function PodSummary() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const pods = useAppSelector(selectPairedPods);
  const openDevice = () => navigation.navigate('Tabs', {screen: 'Device'});
  if (pods.length === 0) {
    return (
      <View style={styles.pairing}>
        <ListRow
          leading={<SideBadge side="single" />}
          title={t('home.pods.pairTitle')}
          subtitle={t('home.pods.pairSubtitle')}
          onPress={openDevice}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {pods.map(pod => (
        <PodPill key={pod.id} pod={pod} onPress={openDevice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  narrowPill: {gap: spacing.xs, paddingRight: spacing.xxs},
  dimmed: {opacity: 0.45},
  text: {flex: 1},
  battery: {flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, marginLeft: -spacing.xxs},
  pairing: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
});
