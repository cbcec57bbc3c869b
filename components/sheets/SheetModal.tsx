import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useLayoutEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, RADIUS, SPACING } from '@/components/theme';
import { useHardwareBackPress } from '@/hooks/useHardwareBackPress';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

import { useOpenSheetRegistration } from './SheetProvider';

interface SheetModalProps {
  label: string;
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
}

// The handle, plus a strip of backdrop that stays tappable above the tallest sheet.
const TOP_MARGIN = 56;

function SheetContainer({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function SheetBackdrop(backdropProps: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[backdropProps.style, styles.backdrop]}
    />
  );
}

/** Presents on mount and dismisses on unmount. `onClose` reports only a dismissal by the user. */
export function SheetModal({ label, isFullHeight = false, onClose, children }: SheetModalProps) {
  const styles = useStyles();
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = useWindowDimensions().height - insets.top - TOP_MARGIN;

  useOpenSheetRegistration();
  useHardwareBackPress(onClose);
  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  function handleDismiss() {
    const isMounted = modalRef.current !== null;
    if (isMounted) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its content from VoiceOver.
      accessible={false}
      stackBehavior="push"
      // SheetDragArea drags instead, so that any scroll view or list works as content.
      enableContentPanningGesture={false}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handleIndicator}
      onDismiss={handleDismiss}
    >
      <BottomSheetView>
        <View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={{
            maxHeight,
            height: isFullHeight ? maxHeight : undefined,
            paddingBottom: Math.max(insets.bottom, keyboardHeight) + SPACING.xl,
          }}
        >
          {children}
        </View>
      </BottomSheetView>
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handleIndicator: { width: 36, backgroundColor: colors.borderStrong },
}));
