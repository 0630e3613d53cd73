import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {selectPairedPods} from '../../core/pods/pods.slice';
import {selectPodStatus} from '../../core/pods/podStatus.slice';
import {selectGpsStatus} from '../../core/recording/recording.slice';
import type {Pod} from '../../domain/pods/pod';
import {useAppSelector} from '../../hooks/useCore';
import {colors, radii, sizes, spacing, type ColorName} from '../../theme';
import {useLiveValue} from './useLiveValue';

const GPS_COLORS = {
  off: 'darkTrack',
  searching: 'liveBanner',
  ready: 'liveSuccess',
  lost: 'liveBanner',
} as const;
/** Three chips and the title must share one row. */
const MAX_CHIP_FONT_SCALE = 1.1;

function StatusChip({text, label, color}: {text: string; label: string; color: ColorName}) {
  return (
    <View accessible role="group" aria-label={label} style={styles.chip}>
      <View style={[styles.dot, {backgroundColor: colors[color]}]} />
      <Text variant="caption" color="onDark" maxFontSizeMultiplier={MAX_CHIP_FONT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

function PodChip({pod: {id, side, batteryPct}}: {pod: Pod}) {
  const {t} = useTranslation();
  const connection = useAppSelector(state => selectPodStatus(state, id).connection);
  const pod = t(`common.podNames.${side}`);
  const shortName = side === 'single' ? pod : t(`common.sideLetters.${side}`);
  if (connection !== 'connected') {
    return (
      <StatusChip
        text={t('liveRun.pod.lostChip', {shortName})}
        label={t('liveRun.pod.disconnected', {pod})}
        color="liveBanner"
      />
    );
  }
  if (batteryPct === null) {
    return (
      <StatusChip text={shortName} label={t('liveRun.pod.connected', {pod})} color="liveSuccess" />
    );
  }
  return (
    <StatusChip
      text={t('liveRun.pod.batteryChip', {shortName, batteryPct})}
      label={t('liveRun.pod.connectedWithBattery', {pod, batteryPct})}
      color="liveSuccess"
    />
  );
}

export function StatusRow() {
  const {t} = useTranslation();
  const mode = useLiveValue(run => run.mode);
  const workoutName = useLiveValue(run => run.workoutName);
  const isRunning = useLiveValue(run => run.phase !== 'saving');
  const gpsStatus = useAppSelector(selectGpsStatus);
  const pods = useAppSelector(selectPairedPods);
  const gpsText = t(`liveRun.gps.${gpsStatus}`);
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant="heading"
        color="onDark"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHIP_FONT_SCALE}
        style={styles.title}>
        {workoutName ?? (mode && t(`common.modes.${mode}`))}
      </Text>
      {mode === 'outdoor' && isRunning && (
        <StatusChip text={gpsText} label={gpsText} color={GPS_COLORS[gpsStatus]} />
      )}
      {pods.map(pod => (
        <PodChip key={pod.id} pod={pod} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
  },
  title: {flex: 1},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    paddingVertical: spacing.xs + 1,
    paddingHorizontal: spacing.sm + 1,
    borderRadius: radii.pill,
    backgroundColor: colors.darkSurface,
  },
  dot: {width: 7, height: 7, borderRadius: radii.pill},
});
