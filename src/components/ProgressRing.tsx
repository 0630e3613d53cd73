import {View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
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
  return (
    <View aria-hidden>
      <CircularProgress
        size={size}
        width={strokeWidth}
        fill={fraction * 100}
        rotation={0}
        lineCap="round"
        tintColor={colors[color]}
        backgroundColor={colors[trackColor]}
      />
    </View>
  );
}
