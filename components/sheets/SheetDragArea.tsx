import { useBottomSheetGestureHandlers } from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface SheetDragAreaProps {
  isEnabled?: boolean;
  /** One native view, with `collapsable={false}` if it only lays out its children. */
  children: ReactElement;
}

// Shorter or sideways movements belong to the buttons and chip rows inside the area.
const DRAG_THRESHOLD = 12;

/** Drags the sheet like its handle, which alone is too thin for a thumb. */
export function SheetDragArea({ isEnabled = true, children }: SheetDragAreaProps) {
  const { handleOnStart, handleOnChange, handleOnEnd, handleOnFinalize } =
    useBottomSheetGestureHandlers().handlePanGestureHandler;
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .activeOffsetY(DRAG_THRESHOLD)
        .failOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onStart(handleOnStart)
        .onChange(handleOnChange)
        .onEnd(handleOnEnd)
        .onFinalize(handleOnFinalize),
    [isEnabled, handleOnStart, handleOnChange, handleOnEnd, handleOnFinalize],
  );
  return <GestureDetector gesture={panGesture}>{children}</GestureDetector>;
}
