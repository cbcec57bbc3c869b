import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';

import { MocArtwork } from '@/components/artwork/MocArtwork';
import { ImageViewer } from '@/components/layout/ImageViewer';
import { PageDots } from '@/components/layout/PageDots';
import { MediaImage } from '@/components/media/MediaImage';
import { Badge } from '@/components/primitives/Badge';
import { RADIUS, SPACING } from '@/components/theme';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { MocDetail } from '@/redux/api/generated/studshelfApi';

interface PhotoPagerProps {
  moc: MocDetail;
  width: number;
  height: number;
}

const MAX_DOT_COUNT = 10;

export function PhotoPager({ moc: { title, photos }, width, height }: PhotoPagerProps) {
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const viewer = useDisclosure();
  const photoCount = photos.length;
  if (photoCount === 0) {
    return (
      <View style={[styles.artwork, { width: height, height }]}>
        <MocArtwork />
      </View>
    );
  }
  const photoIndex = clamp(scrolledIndex, 0, photoCount - 1);

  function renderFullPhoto(index: number) {
    const photo = photos[index];
    return (
      photo && (
        <MediaImage
          storageKey={photo.storageKey}
          size="full"
          contentFit="contain"
          accessibilityLabel={`Photo ${index + 1} of ${photoCount}`}
          style={StyleSheet.absoluteFill}
        />
      )
    );
  }

  return (
    <View style={{ height }}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        keyExtractor={(photo) => photo.storageKey}
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_photos, index) => ({ length: width, offset: width * index, index })}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <Pressable
            role="button"
            aria-label={`View photo ${index + 1} of ${photoCount} full screen`}
            onPress={viewer.open}
          >
            <MediaImage storageKey={item.storageKey} size="full" style={{ width, height }} />
          </Pressable>
        )}
      />
      {photoCount > 1 && (
        <View style={styles.position}>
          <Badge tone="scrim" label={`${photoIndex + 1}/${photoCount}`} />
          {photoCount <= MAX_DOT_COUNT && (
            <PageDots pageCount={photoCount} pageIndex={photoIndex} />
          )}
        </View>
      )}
      <ImageViewer
        isOpen={viewer.isOpen}
        onClose={viewer.close}
        title={title}
        imageCount={photoCount}
        initialIndex={photoIndex}
        renderImage={renderFullPhoto}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignSelf: 'center' },
  position: {
    position: 'absolute',
    left: SPACING.page,
    right: SPACING.page,
    bottom: RADIUS.hero + SPACING.lg,
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
