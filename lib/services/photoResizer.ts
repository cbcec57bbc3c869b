import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getFileSize } from '@/lib/services/getFileSize';
import type { PhotoResizer } from '@/types/services';

const JPEG_QUALITY = 0.85;

export function createPhotoResizer(getSizeBytes: (uri: string) => Promise<number>): PhotoResizer {
  return {
    async resizePhoto(photo, maxLongEdge) {
      const context = ImageManipulator.manipulate(photo.uri);
      // The decoded size is used because a picker can report the size before EXIF rotation.
      let image = await context.renderAsync();
      if (Math.max(image.width, image.height) > maxLongEdge) {
        const size = image.width > image.height ? { width: maxLongEdge } : { height: maxLongEdge };
        image.release();
        image = await context.resize(size).renderAsync();
      }
      // Android turns transparent pixels black in a JPEG, and renders are often transparent PNGs.
      const isPng = photo.mimeType === 'image/png';
      const { uri, width, height } = await image.saveAsync({
        format: isPng ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      image.release();
      context.release();
      const sizeBytes = await getSizeBytes(uri);
      const mimeType = isPng ? 'image/png' : 'image/jpeg';
      return { uri, width, height, sizeBytes, name: photo.name, mimeType };
    },
  };
}

export const photoResizer = createPhotoResizer(getFileSize);
