import { cacheDirectory, deleteAsync } from 'expo-file-system/legacy';
import { Image } from 'expo-image';

import type { ImageCache } from '@/types/services';

// Picking, resizing and (on iOS) uploading each leave a copy of the user's file in one of these.
const FILE_COPY_DIRECTORIES = ['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'uploads'];

export const imageCache: ImageCache = {
  async prefetchImages(urls, headers) {
    // Image.prefetch never settles for an empty array on Android.
    if (urls.length > 0) {
      await Image.prefetch(urls, { cachePolicy: 'disk', headers });
    }
  },
  async clearImages() {
    await Promise.all([
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
      ...FILE_COPY_DIRECTORIES.map((directory) =>
        deleteAsync(`${cacheDirectory}${directory}`, { idempotent: true }),
      ),
    ]);
  },
};
