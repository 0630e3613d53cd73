import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Divider} from '../../components/Divider';
import {HeroCard} from '../../components/HeroCard';
import {ListRow} from '../../components/ListRow';
import {MetricText} from '../../components/MetricText';
import {SideBadge} from '../../components/SideBadge';
import {Text} from '../../components/Text';
import {selectPodMeasurements} from '../../core/calibration/calibration.selectors';
import {useAppSelector, useCore} from '../../hooks/useCore';
import {useDoubleTapGuard} from '../../hooks/useDoubleTapGuard';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {spacing} from '../../theme';
import {formatNumber} from '../../utils/formatFigures';
import {CalibrationLayout} from './CalibrationLayout';

export function MeasuringStep() {
  const {t} = useTranslation();
  const {calibration, services} = useCore();
  const {phase, knownDistanceM} = useAppSelector(state => state.calibration);
  const {statuses, bluetooth} = useAppSelector(state => state.podStatus);
  const measurements = useAppSelector(selectPodMeasurements);
  const guardTap = useDoubleTapGuard({isMountedByTap: true});
  useKeepAwake();

  const isStopping = phase === 'stopping';
  const isConnected = (podId: string) => statuses[podId]?.connection === 'connected';
  const connectedCount = measurements.filter(({pod}) => isConnected(pod.id)).length;
  // A pod in a dropout lags behind, so the larger distance is the current one.
  const measuredM = Math.max(...measurements.map(({rawDistanceM}) => rawDistanceM));

  function stopCalibration() {
    services.haptics.playHaptic('impact');
    calibration.stopCalibration();
  }

  return (
    <CalibrationLayout
      action={{
        label: t(isStopping ? 'calibration.stopping' : 'calibration.stop'),
        icon: 'stop',
        variant: 'danger',
        isLoading: isStopping,
        onPress: () => guardTap(stopCalibration),
      }}>
      <HeroCard
        left={{value: String(knownDistanceM), caption: t('calibration.running.target')}}
        center={{value: formatNumber(measuredM), caption: t('calibration.running.measured')}}
        right={{
          value: t('calibration.running.connectedCount', {
            connectedCount,
            podCount: measurements.length,
          }),
          caption: t('calibration.running.connected'),
        }}
        fraction={Math.min(1, measuredM / knownDistanceM)}>
        <View style={styles.instruction}>
          <Text role="heading" variant="title" align="center">
            {t(isStopping ? 'calibration.running.stoppingTitle' : 'calibration.running.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t(isStopping ? 'calibration.running.stopping' : 'calibration.running.message')}
          </Text>
        </View>
        {bluetooth !== 'on' && (
          <Banner tone="warning" message={t('calibration.blockers.bluetoothOff')} />
        )}
        {bluetooth === 'on' && connectedCount < measurements.length && !isStopping && (
          <Banner
            tone="warning"
            title={t('calibration.running.reconnectingTitle')}
            message={t('calibration.running.reconnecting')}
          />
        )}
        <Divider />
        {measurements.map(({pod, rawDistanceM}) => (
          <ListRow
            key={pod.id}
            leading={<SideBadge side={pod.side} />}
            title={t(`common.podNames.${pod.side}`)}
            subtitle={t(`device.pod.connection.${statuses[pod.id]?.connection ?? 'disconnected'}`)}
            trailing={
              <MetricText isLive value={formatNumber(rawDistanceM)} unit={t('common.units.m')} />
            }
          />
        ))}
      </HeroCard>
    </CalibrationLayout>
  );
}

const styles = StyleSheet.create({
  instruction: {gap: spacing.xs},
});
