import * as ImagePicker from 'expo-image-picker';

import { getFileSize } from '@/lib/services/getFileSize';
import type { PhotoPicker, PhotoPickerResult, PickedPhoto } from '@/types/services';

async function toPickedPhoto(asset: ImagePicker.ImagePickerAsset): Promise<PickedPhoto> {
  return {
    uri: asset.uri,
    name: asset.fileName ?? 'photo.jpg',
    mimeType: asset.mimeType ?? 'image/jpeg',
    sizeBytes: asset.fileSize ?? (await getFileSize(asset.uri)),
    width: asset.width,
    height: asset.height,
  };
}

async function toPickerResult(result: ImagePicker.ImagePickerResult): Promise<PhotoPickerResult> {
  return { status: 'picked', photos: await Promise.all((result.assets ?? []).map(toPickedPhoto)) };
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) {
      return { status: 'permission_denied' };
    }
    return toPickerResult(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
  },

  // The system photo picker needs no permission on either platform.
  async pickPhotos(selectionLimit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      selectionLimit,
    });
    return toPickerResult(result);
  },
};
