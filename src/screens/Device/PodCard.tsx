import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Dialog} from '../../components/Dialog';
import {Divider} from '../../components/Divider';
import {Icon} from '../../components/Icon';
import {showPodChangeResult} from '../../components/showPodChangeResult';
import {SideBadge} from '../../components/SideBadge';
import {StatRow} from '../../components/StatRow';
import {Text} from '../../components/Text';
import {unpairPod} from '../../core/pods/pods.thunks';
import {selectPodStatus, type PodStatus} from '../../core/pods/podStatus.slice';
import {FACTOR_DECIMALS} from '../../domain/calibration/calibrationFactor';
import {isBatteryLow} from '../../domain/pods/battery';
import type {Pod} from '../../domain/pods/pod';
import {useAppDispatch, useAppSelector, useCore} from '../../hooks/useCore';
import {scaleSize, spacing} from '../../theme';
import {formatDate, toLocalMoment} from '../../utils/formatDate';
import {formatNumber, NO_VALUE} from '../../utils/formatFigures';

const CONNECTION_COLORS = {
  connected: 'success',
  connecting: 'warning',
  disconnected: 'textSecondary',
} as const;

function StatusLine({status: {connection, isMoving}}: {status: PodStatus}) {
  const {t} = useTranslation();
  return (
    <View style={styles.statusLine}>
      <View style={styles.status}>
        <Icon name="circle" size={8} color={CONNECTION_COLORS[connection]} />
        <Text variant="captionStrong" color={CONNECTION_COLORS[connection]}>
          {t(`device.pod.connection.${connection}`)}
        </Text>
      </View>
      {isMoving && (
        <View style={styles.status}>
          <Icon name="run" size={14} color="primary" />
          <Text variant="captionStrong" color="primary">
            {t('device.pod.moving')}
          </Text>
        </View>
      )}
    </View>
  );
}

function PodFigures({pod}: {pod: Pod}) {
  const {t} = useTranslation();
  const {clock} = useCore().services;

  function formatFactorLabel(calibratedAt: number) {
    const offsetMin = clock.getUtcOffsetMin();
    const today = toLocalMoment(clock.getWallTimeMs(), offsetMin);
    const style = today.isSame(toLocalMoment(calibratedAt, offsetMin), 'year') ? 'day' : 'date';
    return t('device.pod.factorWithDate', {date: formatDate(calibratedAt, offsetMin, style)});
  }

  return (
    <StatRow
      stats={[
        {
          label: t('device.pod.battery'),
          value: formatNumber(pod.batteryPct),
          unit: pod.batteryPct === null ? undefined : t('common.units.percent'),
        },
        {label: t('device.pod.firmware'), value: pod.firmware ?? NO_VALUE},
        {
          label:
            pod.calibratedAt === null
              ? t('device.pod.factor')
              : formatFactorLabel(pod.calibratedAt),
          value: formatNumber(pod.calibrationFactor, FACTOR_DECIMALS),
        },
      ]}
    />
  );
}

export function PodCard({pod, isLocked}: {pod: Pod; isLocked: boolean}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectPodStatus(state, pod.id));
  const [isConfirming, setIsConfirming] = useState(false);
  const {name} = pod;

  async function confirmUnpairing() {
    setIsConfirming(false);
    showPodChangeResult(await dispatch(unpairPod(pod.id)), t('device.unpair.done', {name}));
  }

  return (
    <Card testID={`pod-${pod.side}`}>
      <View style={styles.header}>
        <SideBadge side={pod.side} size={scaleSize(44)} />
        <View style={styles.identity}>
          <View style={styles.titleRow}>
            <View style={styles.names}>
              <Text role="heading" variant="heading">
                {t(`common.podNames.${pod.side}`)}
              </Text>
              <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
                {name}
              </Text>
            </View>
            <Button
              variant="dangerText"
              label={t('device.unpair.action')}
              accessibilityLabel={t('device.unpair.actionFor', {name})}
              isDisabled={isLocked}
              onPress={() => setIsConfirming(true)}
              style={styles.unpair}
            />
          </View>
          <StatusLine status={status} />
        </View>
      </View>
      <Divider />
      <PodFigures pod={pod} />
      {status.connection === 'connecting' && (
        <Text variant="caption" color="textSecondary">
          {t('device.pod.searchingHint')}
        </Text>
      )}
      {isBatteryLow(pod.batteryPct) && (
        <Banner tone="warning" icon="battery-low" message={t('device.pod.lowBattery')} />
      )}
      {status.ignoredPacketCount > 0 && (
        <Banner
          tone="neutral"
          message={t('device.pod.unreadable', {count: status.ignoredPacketCount})}
        />
      )}
      {pod.profile === 'rsc' && <Banner message={t('device.pod.rscNotice')} />}
      <Dialog
        isVisible={isConfirming}
        icon="link-variant-off"
        tone="error"
        title={t('device.unpair.title', {name})}
        message={t('device.unpair.message')}
        actions={[
          {label: t('device.unpair.confirm'), variant: 'danger', onPress: confirmUnpairing},
          {label: t('common.cancel'), onPress: () => setIsConfirming(false)},
        ]}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  identity: {flex: 1},
  titleRow: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: {flexShrink: 1},
  statusLine: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  status: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  // Keeps its 44 pt target without making the title row that tall.
  unpair: {paddingHorizontal: 0, marginVertical: -10},
});
