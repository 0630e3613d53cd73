export {colors, gradients, tones, type ColorName, type GradientStop, type Tone} from './colors';
export {MAX_FONT_SCALE, radii, scaleSize, shadows, sizes, spacing} from './sizes';
export {fonts, typography, type TextVariant} from './typography';
