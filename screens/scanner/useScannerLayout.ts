import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The header, tray, card and tab bar. Reserving it keeps the window still during scans.
const RESERVED_HEIGHT = 455;
// The part of RESERVED_HEIGHT that grows with the user's text size.
const RESERVED_TEXT_HEIGHT = 200;
const CONTROLS_HEIGHT = 56;
const MIN_WINDOW_SIZE = 144;
const MAX_SIDE_LAYOUT_WINDOW_SIZE = 210;
const MAX_WINDOW_SIZE = 290;

/** Where height is scarce, the torch and zoom controls move beside the window. */
export function useScannerLayout() {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const reservedHeight = RESERVED_HEIGHT + RESERVED_TEXT_HEIGHT * Math.max(fontScale - 1, 0);
  const freeHeight = height - insets.top - insets.bottom - reservedHeight;
  const areControlsAtSides = freeHeight - CONTROLS_HEIGHT < MAX_SIDE_LAYOUT_WINDOW_SIZE;
  const windowSize = areControlsAtSides
    ? clamp(freeHeight, MIN_WINDOW_SIZE, MAX_SIDE_LAYOUT_WINDOW_SIZE)
    : Math.min(freeHeight - CONTROLS_HEIGHT, MAX_WINDOW_SIZE);
  return { windowSize, areControlsAtSides };
}
