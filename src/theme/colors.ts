export const colors = {
  text: '#16192B',
  textSecondary: '#5B6378',
  header: '#16192B',
  background: '#EEF4FA',
  surface: '#FFFFFF',
  divider: '#E3E9F1',
  /** Outlines and tracks that must stay visible on `surface` and `background`. */
  outline: '#858DA1',
  indigo: '#2F398F',
  /** Never behind white text. */
  accent: '#00AEEF',
  accentSoft: '#A9DCF6',
  primary: '#0572B8',
  tint: '#E2F3FC',
  /** Text on `tint` or `background`, where `primary` is too close to the contrast limit. */
  primaryStrong: '#0465A4',
  left: '#0572B8',
  right: '#B0248F',
  success: '#0B7F66',
  successTint: '#E9F8F3',
  warning: '#9A5B00',
  warningTint: '#FFF1D6',
  error: '#C62836',
  errorTint: '#FDECEE',
  onDark: '#FFFFFF',
  onDarkSecondary: '#D3D8EA',
  /** Controls and panels on a dark gradient. */
  darkSurface: 'rgba(255, 255, 255, 0.13)',
  darkTrack: 'rgba(255, 255, 255, 0.38)',
  liveBanner: '#FFC24B',
  liveSuccess: '#3DDC97',
  liveStop: '#FF8A94',
  scrim: 'rgba(22, 25, 43, 0.6)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  neutral: {foreground: 'textSecondary', background: 'background'},
  info: {foreground: 'primaryStrong', background: 'tint'},
  success: {foreground: 'success', background: 'successTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  error: {foreground: 'error', background: 'errorTint'},
} as const satisfies Record<string, {foreground: ColorName; background: ColorName}>;

export type Tone = keyof typeof tones;

export interface GradientStop {
  offset: number;
  color: string;
}

export const gradients = {
  screen: [
    {offset: 0, color: colors.indigo},
    {offset: 0.3, color: '#1668B8'},
    {offset: 0.56, color: '#3DBBEE'},
    {offset: 1, color: colors.background},
  ],
  live: [
    {offset: 0, color: colors.header},
    {offset: 1, color: '#232B6E'},
  ],
  welcome: [
    {offset: 0, color: colors.header},
    {offset: 0.35, color: colors.indigo},
    {offset: 0.65, color: '#1668B8'},
    {offset: 1, color: colors.accent},
  ],
} satisfies Record<string, GradientStop[]>;
