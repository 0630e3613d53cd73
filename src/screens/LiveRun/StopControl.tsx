import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {useCore} from '../../hooks/useCore';
import {colors} from '../../theme';
import {RoundControl, SIDE_CONTROL_SIZE} from './RoundControl';

const HOLD_DURATION_MS = 1200;
const RING_STROKE_WIDTH = 5;
/** The ring lies outside the button, where the finger does not cover it. */
const RING_SIZE = SIDE_CONTROL_SIZE + 2 * RING_STROKE_WIDTH;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
/** The ring shows progress, so it also fills when the system asks for reduced motion. */
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface StopControlProps {
  onHold(): void;
  /** The alternative for people who cannot hold, such as users of a screen reader or switch. */
  onTap(): void;
}

export function StopControl({onHold, onTap}: StopControlProps) {
  const {t} = useTranslation();
  const {haptics} = useCore().services;
  const fraction = useSharedValue(0);
  const ringProps = useAnimatedProps(
    () => ({strokeDashoffset: RING_LENGTH * (1 - fraction.get())}),
    [fraction],
  );
  const holdTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isHoldComplete = useRef(false);

  useEffect(() => () => clearTimeout(holdTimer.current), []);

  // Pressable cancels a long press when the finger moves 10 pt, which a runner's finger does.
  function startHold() {
    haptics.playHaptic('selection');
    fraction.set(withTiming(1, FILL_TIMING));
    isHoldComplete.current = false;
    holdTimer.current = setTimeout(() => {
      isHoldComplete.current = true;
      haptics.playHaptic('success');
      onHold();
    }, HOLD_DURATION_MS);
  }

  function endHold() {
    clearTimeout(holdTimer.current);
    fraction.set(withTiming(0, {duration: 150}));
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
      overlay={
        <View style={styles.ring}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <AnimatedCircle
              cx={RING_SIZE / 2}
              cy={RING_SIZE / 2}
              r={RING_RADIUS}
              fill="none"
              stroke={colors.liveStop}
              strokeWidth={RING_STROKE_WIDTH}
              strokeDasharray={[RING_LENGTH, RING_LENGTH]}
              animatedProps={ringProps}
            />
          </Svg>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    top: -RING_STROKE_WIDTH,
    left: -RING_STROKE_WIDTH,
    transform: [{rotate: '-90deg'}],
    pointerEvents: 'none',
  },
});
