import {Circle, G, Line, Path, Rect, Text} from 'react-native-svg';
import {i18n} from '../../../i18n';
import type {metrics} from '../../../i18n/en/metrics';
import {colors, fonts} from '../../../theme';

/** Drawings share this coordinate system. */
export const VIEW_BOX = {width: 300, height: 124};
export const GROUND_Y = 92;

export const ROUND_STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface Position {
  x: number;
  y: number;
}

interface Emphasis {
  /** For the parts that give context to the one being explained. */
  isMuted?: boolean;
}

export function Ground() {
  const position = {x1: 16, x2: VIEW_BOX.width - 16, y1: GROUND_Y + 1, y2: GROUND_Y + 1};
  return <Line {...position} stroke={colors.accentSoft} strokeWidth={2} strokeLinecap="round" />;
}

interface ShoeProps extends Position, Emphasis {
  /** Toes up, about the heel. */
  pitchDeg?: number;
  scale?: number;
}

/** Faces right and is 64 long, with the bottom of its heel at `x`, `y`. */
export function Shoe({x, y, pitchDeg = 0, scale = 1, isMuted}: ShoeProps) {
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${-pitchDeg}) scale(${scale})`}
      opacity={isMuted ? 0.35 : 1}>
      <Path
        d="M2 -6C0 -14 1 -22 4 -27C8 -22 14 -21 19 -24L23 -29C30 -22 40 -16 52 -14C60 -12.5 64 -10 64 -6Z"
        fill={colors.indigo}
      />
      <Path
        d="M1 -7H64C64 -3 58 0 50 0H5C1 0 0 -4 1 -7Z"
        fill={colors.surface}
        stroke={colors.indigo}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path
        d="M17 -11L22 -18M24 -11L28 -16.5"
        {...ROUND_STROKE}
        stroke={colors.surface}
        strokeWidth={1.5}
      />
      <Rect
        width={13}
        height={6}
        rx={3}
        transform="translate(32 -27) rotate(30)"
        fill={colors.accent}
      />
    </G>
  );
}

/** In mid-stride, 80 tall, with the hip at `x`, `y`. */
export function Runner({x, y, isMuted}: Position & Emphasis) {
  return (
    <G transform={`translate(${x} ${y})`} opacity={isMuted ? 0.35 : 1}>
      <Path
        d="M0 0L-10 17L-28 13L-31 19M5 -24L14 -13L24 -20"
        {...ROUND_STROKE}
        stroke={colors.accent}
        strokeWidth={5.5}
      />
      <Path d="M5 -24L0 -1" {...ROUND_STROKE} stroke={colors.indigo} strokeWidth={10} />
      <Path
        d="M0 0L17 11L12 31L19 32M5 -24L-10 -19L-12 -6"
        {...ROUND_STROKE}
        stroke={colors.indigo}
        strokeWidth={5.5}
      />
      <Circle cx={9} cy={-38} r={6.5} fill={colors.indigo} />
    </G>
  );
}

interface ArrowProps extends Emphasis {
  from: [number, number];
  to: [number, number];
  isDoubleHeaded?: boolean;
}

export function Arrow({from: [x, y], to: [toX, toY], isDoubleHeaded, isMuted}: ArrowProps) {
  const length = Math.hypot(toX - x, toY - y);
  const angleDeg = (Math.atan2(toY - y, toX - x) * 180) / Math.PI;
  return (
    <Path
      d={`M0 0H${length}m-5 -4.5l5 4.5l-5 4.5${isDoubleHeaded ? 'M5 -4.5L0 0L5 4.5' : ''}`}
      transform={`translate(${x} ${y}) rotate(${angleDeg})`}
      {...ROUND_STROKE}
      stroke={isMuted ? colors.accentSoft : colors.primary}
      strokeWidth={2.5}
    />
  );
}

interface LabelProps extends Position, Emphasis {
  name: keyof typeof metrics.drawings;
  anchor?: 'start' | 'middle' | 'end';
}

export function Label({x, y, name, anchor = 'middle', isMuted}: LabelProps) {
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fontSize={12}
      fontFamily={isMuted ? fonts.regular : fonts.semiBold}
      fill={isMuted ? colors.textSecondary : colors.primaryStrong}>
      {i18n.t(`metrics.drawings.${name}`)}
    </Text>
  );
}
