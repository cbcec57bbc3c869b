import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

import { createStyleHook, SIZE, SPACING } from '@/components/theme';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

import { SheetDragArea } from './SheetDragArea';

interface SheetScrollViewProps {
  startsAtEnd?: boolean;
  children: ReactNode;
}

/** Scrolls when its content overflows, and drags the sheet otherwise. */
export function SheetScrollView({ startsAtEnd = false, children }: SheetScrollViewProps) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // Layout rounds to device pixels, so the two heights can differ by less than a point.
  const isOverflowing = viewportHeight > 0 && contentHeight > viewportHeight + 1;

  useEffect(() => {
    if (isOverflowing && startsAtEnd) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }, [isOverflowing, startsAtEnd]);

  // The keyboard shortens the viewport, and iOS does not scroll to the focused input after that.
  useEffect(() => {
    if (isKeyboardOpen && contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const bottom = top + height + SIZE.focusedFieldMargin;
          scrollViewRef.current?.scrollTo({
            y: Math.max(Math.min(top, bottom - viewportHeight), 0),
          });
        },
      );
    }
  }, [isKeyboardOpen, viewportHeight]);

  return (
    <SheetDragArea isEnabled={!isOverflowing}>
      <View collapsable={false} style={styles.frame}>
        <ScrollView
          ref={scrollViewRef}
          scrollEnabled={isOverflowing}
          keyboardShouldPersistTaps="handled"
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {children}
          </View>
        </ScrollView>
        {isOverflowing && <View style={styles.bottomEdge} />}
      </View>
    </SheetDragArea>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { flexShrink: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.sheet, paddingBottom: SPACING.xs },
  bottomEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));
