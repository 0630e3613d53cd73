import Svg, {Line} from 'react-native-svg';
import {colors, type ColorName} from '../theme';

/** Two footprints in mid-stride. `color` is that of the rear one. */
export function Logo({size, color = 'onDark'}: {size: number; color?: ColorName}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Line x1={17.5} y1={31} x2={12.5} y2={52} stroke={colors[color]} {...STROKE} />
      <Line x1={51.5} y1={12} x2={46.5} y2={33} stroke={colors.accent} {...STROKE} />
    </Svg>
  );
}

const STROKE = {strokeWidth: 22, strokeLinecap: 'round'} as const;
