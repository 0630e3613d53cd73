import {WIDTH_SCALE} from './sizes';

/** PostScript names. Each weight is its own family, so styles never set `fontWeight`. */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
} as const;

const MIN_FONT_SIZE = 12;

function createTextStyle(fontFamily: string, size: number, lineHeightRatio: number) {
  const fontSize = Math.max(MIN_FONT_SIZE, Math.floor(size * WIDTH_SCALE));
  return {fontFamily, fontSize, lineHeight: Math.round(fontSize * lineHeightRatio)};
}

export const typography = {
  caption: createTextStyle(fonts.regular, 12, 1.5),
  captionStrong: createTextStyle(fonts.semiBold, 12, 1.5),
  body: createTextStyle(fonts.regular, 14, 1.5),
  label: createTextStyle(fonts.medium, 14, 1.5),
  bodyStrong: createTextStyle(fonts.semiBold, 14, 1.5),
  input: createTextStyle(fonts.regular, 16, 1.5),
  heading: createTextStyle(fonts.semiBold, 16, 1.5),
  title: createTextStyle(fonts.semiBold, 20, 1.4),
  display: createTextStyle(fonts.semiBold, 32, 1.3),
  tile: createTextStyle(fonts.semiBold, 42, 1.25),
  hero: createTextStyle(fonts.semiBold, 116, 1.2),
};

export type TextVariant = keyof typeof typography;
