import { useState, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, SPACING } from '@/components/theme';

import { ScreenHeader } from './ScreenHeader';
import { ZoomablePager, type ZoomablePagerProps } from './ZoomablePager';

interface ImageViewerProps extends ZoomablePagerProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  /** Buttons under the image. A sheet or a toast would appear behind the viewer: close it first. */
  footer?: ReactNode;
}

function OpenImageViewer({ onClose, title, footer, ...pagerProps }: ImageViewerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { imageCount, initialIndex = 0, onIndexChange } = pagerProps;
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  function handleIndexChange(index: number) {
    setCurrentIndex(index);
    onIndexChange?.(index);
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={[styles.viewer, { paddingBottom: insets.bottom }]}>
        <ScreenHeader
          variant="modal"
          isTransparent
          title={title}
          subtitle={imageCount > 1 ? `${currentIndex + 1} of ${imageCount}` : undefined}
          onBack={onClose}
        />
        <ZoomablePager {...pagerProps} onIndexChange={handleIndexChange} />
        <View style={styles.footer}>{footer}</View>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Full-screen images with pinch zoom. */
export function ImageViewer(props: ImageViewerProps) {
  return props.isOpen ? <OpenImageViewer {...props} /> : null;
}

const useStyles = createStyleHook((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.cameraBackground },
  footer: { gap: SPACING.md, padding: SPACING.page },
}));
