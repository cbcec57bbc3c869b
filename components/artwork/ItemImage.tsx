import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyleHook, RADIUS } from '@/components/theme';

import { ItemArtwork, type ItemArtworkProps } from './ItemArtwork';

export interface ImageItem extends Omit<ItemArtworkProps, 'rgb'> {
  imageUrl: string | null;
}

interface ItemImageProps {
  item: ImageItem;
  /** The side of the square; "100%" takes the parent's width. */
  size: number | '100%';
  radius?: number;
  /** Replaces the item's image, for a part in one color. */
  imageUrl?: string | null;
  /** Colors a part's fallback artwork. */
  rgb?: string;
}

/** A decorative catalog image. Artwork shows until the image has loaded, and if it never does. */
export function ItemImage({
  item,
  size,
  radius = RADIUS.thumbnail,
  imageUrl = item.imageUrl,
  rgb,
}: ItemImageProps) {
  const styles = useStyles();
  // The URL rather than a flag, because a list recycles this component for other items.
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const isLoaded = imageUrl !== null && loadedUrl === imageUrl;
  return (
    <View
      aria-hidden
      style={[styles.tile, isLoaded && styles.loaded, { width: size, borderRadius: radius }]}
    >
      {!isLoaded && (
        <View style={StyleSheet.absoluteFill}>
          <ItemArtwork
            type={item.type}
            number={item.number}
            name={item.name}
            theme={item.theme}
            rgb={rgb}
          />
        </View>
      )}
      {imageUrl !== null && (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          contentFit="contain"
          cachePolicy="memory-disk"
          onLoad={() => setLoadedUrl(imageUrl)}
          style={[styles.image, !isLoaded && styles.hidden]}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { aspectRatio: 1, overflow: 'hidden', backgroundColor: colors.artworkBase },
  loaded: { backgroundColor: colors.imageBackground },
  image: { position: 'absolute', top: '5%', left: '5%', width: '90%', height: '90%' },
  hidden: { opacity: 0 },
}));
