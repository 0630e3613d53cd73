import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {useCore} from '../../hooks/useCore';
import {useDoubleTapGuard} from '../../hooks/useDoubleTapGuard';
import {colors, spacing, typography} from '../../theme';
import {MAIN_CONTROL_SIZE, RoundControl} from './RoundControl';
import {StopControl} from './StopControl';
import {useLiveValue} from './useLiveValue';
import type {StopFlow} from './useStopFlow';

/** The controls appear under the finger that pressed "Start workout". */
const MIN_DURATION_S = 0.5;

/** Wraps a press with a haptic, and drops the second tap of a double tap. */
function useControlPress(action: () => void) {
  const {haptics} = useCore().services;
  const guardTap = useDoubleTapGuard();
  const isStarting = useLiveValue(
    run => run.phase === 'recording' && run.figures.durationS < MIN_DURATION_S,
  );
  return () => {
    if (!isStarting) {
      guardTap(() => {
        haptics.playHaptic('impact');
        action();
      });
    }
  };
}

export function RunControls({stopFlow}: {stopFlow: StopFlow}) {
  const {t} = useTranslation();
  const {recording} = useCore();
  const phase = useLiveValue(run => run.phase);
  const hasStep = useLiveValue(run => run.figures.stepProgress !== null);
  const isPaused = phase === 'paused';
  const markLap = useControlPress(() => recording.markLap());
  const togglePause = useControlPress(() =>
    isPaused ? recording.resumeRun() : recording.pauseRun(),
  );

  if (phase === 'saving') {
    return (
      <View style={[styles.controls, styles.saving]}>
        <ActivityIndicator aria-hidden color={colors.onDark} />
        <Text role="status" variant="heading" color="onDark">
          {t('liveRun.controls.saving')}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.controls, styles.row]}>
      <RoundControl
        label={t(hasStep ? 'liveRun.controls.nextStep' : 'liveRun.controls.lap')}
        icon={hasStep ? 'skip-next' : 'flag-variant'}
        disabled={isPaused}
        onPress={markLap}
      />
      <RoundControl
        isMain
        label={t(isPaused ? 'liveRun.controls.resume' : 'liveRun.controls.pause')}
        icon={isPaused ? 'play' : 'pause'}
        onPress={togglePause}
      />
      <StopControl onHold={stopFlow.stopRun} onTap={stopFlow.confirmStop} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    minHeight: MAIN_CONTROL_SIZE + spacing.xs + typography.caption.lineHeight,
    paddingHorizontal: spacing.xl,
  },
  row: {flexDirection: 'row', alignItems: 'flex-end'},
  saving: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
});
