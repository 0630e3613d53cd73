import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ProgressRing} from '../../components/ProgressRing';
import {useCore} from '../../hooks/useCore';
import {RoundControl, SIDE_CONTROL_SIZE} from './RoundControl';

const HOLD_DURATION_MS = 1200;
const RING_STROKE_WIDTH = 5;
/** The ring lies outside the button, where the finger does not cover it. */
const RING_SIZE = SIDE_CONTROL_SIZE + 2 * RING_STROKE_WIDTH;

/** Fills from the moment it is mounted. It shows progress, so reduced motion does not stop it. */
function HoldRing() {
  const [fraction, setFraction] = useState(0);
  useEffect(() => {
    let startMs: number | undefined;
    let frameId = requestAnimationFrame(function drawFrame(timeMs) {
      startMs ??= timeMs;
      setFraction((timeMs - startMs) / HOLD_DURATION_MS);
      frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, []);
  return (
    <View style={styles.ring}>
      <ProgressRing
        size={RING_SIZE}
        strokeWidth={RING_STROKE_WIDTH}
        fraction={fraction}
        color="liveStop"
        trackColor="darkSurface"
      />
    </View>
  );
}

interface StopControlProps {
  onHold(): void;
  /** The alternative for people who cannot hold, such as users of a screen reader or switch. */
  onTap(): void;
}

export function StopControl({onHold, onTap}: StopControlProps) {
  const {t} = useTranslation();
  const {haptics} = useCore().services;
  const [isHeld, setIsHeld] = useState(false);
  const holdTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isHoldComplete = useRef(false);

  useEffect(() => () => clearTimeout(holdTimer.current), []);

  // Pressable cancels a long press when the finger moves 10 pt, which a runner's finger does.
  function startHold() {
    haptics.playHaptic('selection');
    setIsHeld(true);
    isHoldComplete.current = false;
    holdTimer.current = setTimeout(() => {
      isHoldComplete.current = true;
      setIsHeld(false);
      haptics.playHaptic('success');
      onHold();
    }, HOLD_DURATION_MS);
  }

  function endHold() {
    clearTimeout(holdTimer.current);
    setIsHeld(false);
  }

  function handlePress() {
    if (!isHoldComplete.current) {
      onTap();
    }
    isHoldComplete.current = false;
  }

  return (
    <RoundControl
      label={t('liveRun.controls.stop')}
      accessibilityHint={t('liveRun.controls.stopHint')}
      icon="stop"
      iconColor="liveStop"
      onPressIn={startHold}
      onPressOut={endHold}
      onPress={handlePress}
      overlay={isHeld && <HoldRing />}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    top: -RING_STROKE_WIDTH,
    left: -RING_STROKE_WIDTH,
    pointerEvents: 'none',
  },
});
