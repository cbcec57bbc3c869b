import { Image } from 'expo-image';

import type { ImageCache } from '@/types/services';

export const imageCache: ImageCache = {
  async prefetchImages(urls, headers) {
    // Image.prefetch never settles for an empty array on Android.
    if (urls.length > 0) {
      await Image.prefetch(urls, { cachePolicy: 'disk', headers });
    }
  },
  async clearImages() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
