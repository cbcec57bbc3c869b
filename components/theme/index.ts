export type { ColorName } from './colors';
export { createStyleHook } from './createStyleHook';
export { MaxFontScaleContext, REDUCED_MAX_FONT_SCALE, useIsLargeText } from './fontScale';
export { RADIUS, SIZE, SPACING } from './metrics';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { TONES, type Tone, type ToneColorNames } from './tones';
export { FONT_FAMILIES, TYPOGRAPHY, type FontWeight, type TextVariant } from './typography';
