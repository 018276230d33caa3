export { TONES, type ColorName, type ColorPair, type Tone } from './colors';
export { KEYBOARD_CLEARANCE, RADII, SHADOWS, SIZES, SPACING } from './metrics';
export type { Appearance, Theme } from './theme';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { FONTS, TYPOGRAPHY, type FontWeight, type TextVariant } from './typography';
export { useStyles } from './useStyles';
