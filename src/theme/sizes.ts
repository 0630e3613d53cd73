import {Dimensions} from 'react-native';

const BASE_WIDTH = 375;
const MIN_SCALE = 0.93;
const MAX_SCALE = 1.06;

const {width, height} = Dimensions.get('window');
export const WIDTH_SCALE = Math.min(
  MAX_SCALE,
  Math.max(MIN_SCALE, Math.min(width, height) / BASE_WIDTH),
);

/** Scales a size that was designed for a 375 pt wide screen. */
export function scaleSize(size: number) {
  return Math.round(size * WIDTH_SCALE);
}

/** The largest system text scale that figures and fixed-height controls follow. */
export const MAX_FONT_SCALE = 1.3;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: scaleSize(8),
  md: scaleSize(12),
  lg: scaleSize(16),
  xl: scaleSize(20),
  xxl: scaleSize(32),
} as const;

export const radii = {tile: 18, card: 26, header: 22, tabBar: 36, pill: 999} as const;

export const sizes = {
  touchTarget: 44,
  button: Math.min(56, scaleSize(56)),
  icon: 22,
  badge: scaleSize(36),
} as const;

export const shadows = {
  card: '0 4px 14px rgba(22, 25, 43, 0.06)',
  raised: '0 0 20px rgba(22, 25, 43, 0.14)',
  toast: '0 6px 24px rgba(22, 25, 43, 0.3)',
} as const;
