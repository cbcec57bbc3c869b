import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

export interface ZoomablePagerProps {
  imageCount: number;
  initialIndex?: number;
  /** Returns an image that fills its parent, with `contentFit="contain"`. */
  renderImage: (index: number) => ReactNode;
  onIndexChange?: (index: number) => void;
}

// The current page and its two neighbors: each holds a full-size decoded image.
const MOUNTED_PAGE_COUNT = 3;

/** Fills its parent with pages that swipe sideways and zoom by pinch or double tap. */
export function ZoomablePager({
  imageCount,
  initialIndex,
  renderImage,
  onIndexChange,
}: ZoomablePagerProps) {
  const [pageSize, setPageSize] = useState<{ width: number; height: number } | null>(null);
  const indexes = useMemo(
    () => Array.from({ length: imageCount }, (_, index) => index),
    [imageCount],
  );
  return (
    <View
      style={styles.pager}
      onLayout={({ nativeEvent: { layout } }) =>
        setPageSize({ width: layout.width, height: layout.height })
      }
    >
      {pageSize && (
        <Gallery
          data={indexes}
          initialIndex={initialIndex}
          windowSize={MOUNTED_PAGE_COUNT}
          renderItem={(index) => <View style={pageSize}>{renderImage(index)}</View>}
          onIndexChange={onIndexChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
