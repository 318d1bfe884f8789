export { colors, gradients, shadows, type ColorName } from './colors';
export { fonts, loadFonts } from './fonts';
export { radius, size, space } from './layout';
export { textSize } from './textSize';
export { typography, type TextVariant } from './typography';
