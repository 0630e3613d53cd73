import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {colors, type ColorName} from '../theme';

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  /** From 0 to 1, clockwise from the top. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressRing({
  size,
  strokeWidth,
  fraction,
  color = 'accent',
  trackColor = 'divider',
}: ProgressRingProps) {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none'};
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors[trackColor]} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * Math.min(1, fraction), circumference]}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock.
  ring: {transform: [{rotate: '-90deg'}]},
});
