import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_FONT_SCALE = 2;

/** For headers that do not scroll, and for text that is large at the default size. */
export const REDUCED_MAX_FONT_SCALE = 1.4;

const LARGE_TEXT_FONT_SCALE = 1.3;

/** The `maxFontSizeMultiplier` of the text and inputs in a subtree. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** True when the user's text size calls for a layout with fewer columns. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}
