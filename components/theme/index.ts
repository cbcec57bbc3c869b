export type { ColorName } from './colors';
export { createStyleHook } from './createStyleHook';
export { RADIUS, SIZE, SPACING } from './metrics';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { TONES, type Tone, type ToneColorNames } from './tones';
export {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type FontWeight,
  type TextVariant,
} from './typography';
