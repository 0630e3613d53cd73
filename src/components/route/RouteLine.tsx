import {memo} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {createProjection, createRoutePath} from '../../domain/route/projection';
import type {Coordinate} from '../../domain/summary/summary';
import {colors} from '../../theme';

const POSITION_RADIUS = 6;

interface RouteLineProps {
  segments: Coordinate[][];
  width: number;
  height: number;
  color?: string;
  strokeWidth?: number;
  /** Kept free of the line on every side. */
  padding?: number;
  /** Draws a dot on the last coordinate. */
  showsPosition?: boolean;
}

/** A route alone, north up, fitted to the given size. */
export const RouteLine = memo(function RouteLine({
  segments,
  width,
  height,
  color = colors.primary,
  strokeWidth = 2.5,
  showsPosition = false,
  padding = showsPosition ? 2 * POSITION_RADIUS : strokeWidth,
}: RouteLineProps) {
  const projection = createProjection(segments, {width, height, padding});
  const lastCoordinate = segments.at(-1)?.at(-1);
  const position = showsPosition && lastCoordinate && projection?.projectCoordinate(lastCoordinate);
  return (
    <Svg aria-hidden width={width} height={height}>
      {projection && (
        <Path
          d={createRoutePath(segments, projection)}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {position && (
        <Circle
          cx={position.x}
          cy={position.y}
          r={POSITION_RADIUS}
          fill={color}
          stroke={colors.onDark}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
});
