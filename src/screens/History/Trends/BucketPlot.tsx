import Svg, {Circle, Line, Polyline, Rect} from 'react-native-svg';
import {getAxisFraction, type ValueAxis} from '../../../components/charts/chartAxes';
import type {Series} from '../../../domain/summary/summary';
import {colors, scaleSize} from '../../../theme';

export const PLOT_HEIGHT = scaleSize(112);
/** Room above and below the plot for a dot on its edge. */
export const PLOT_MARGIN = 8;
const BAR_WIDTH_FRACTION = 0.62;
const MIN_BAR_HEIGHT = 2;

export interface BucketPlotProps {
  variant: 'bars' | 'line';
  /** One per bucket, in display units. */
  values: Series;
  axis: ValueAxis;
  /** Drawn shaded, behind the values. */
  normalRange?: {min: number; max: number};
  selectedIndex: number;
  width: number;
}

export function BucketPlot(props: BucketPlotProps) {
  const {variant, values, axis, normalRange, selectedIndex, width} = props;
  const columnWidth = width / values.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;
  const bottomY = PLOT_MARGIN + PLOT_HEIGHT;
  const getX = (index: number) => (index + 0.5) * columnWidth;
  const getY = (value: number) => bottomY - getAxisFraction(axis, value) * PLOT_HEIGHT;
  const points = values.flatMap((value, index) =>
    value === null ? [] : {x: getX(index), y: getY(value), isSelected: index === selectedIndex},
  );

  return (
    <Svg width={width} height={bottomY + PLOT_MARGIN}>
      {normalRange && (
        <Rect
          y={getY(normalRange.max)}
          width={width}
          height={getY(normalRange.min) - getY(normalRange.max)}
          fill={colors.successTint}
        />
      )}
      {axis.ticks.map(tick => (
        <Line key={tick} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.divider} />
      ))}
      {variant === 'bars' ? (
        points.map(({x, y, isSelected}) => (
          <Rect
            key={x}
            x={x - barWidth / 2}
            y={Math.min(y, bottomY - MIN_BAR_HEIGHT)}
            width={barWidth}
            height={Math.max(bottomY - y, MIN_BAR_HEIGHT)}
            rx={4}
            fill={isSelected ? colors.primary : colors.accentSoft}
          />
        ))
      ) : (
        <>
          <Line
            x1={getX(selectedIndex)}
            x2={getX(selectedIndex)}
            y1={PLOT_MARGIN}
            y2={bottomY}
            stroke={colors.outline}
            strokeDasharray="2 4"
          />
          <Polyline
            points={points.map(({x, y}) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {points.map(({x, y, isSelected}) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={isSelected ? 5 : 3}
              fill={isSelected ? colors.primary : colors.surface}
              stroke={colors.primary}
              strokeWidth={2}
            />
          ))}
        </>
      )}
    </Svg>
  );
}
