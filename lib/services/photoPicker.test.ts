import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-file-system/legacy', () => ({
  getInfoAsync: async () => ({ exists: true, size: 2048 }),
}));

it('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.takePhoto()).toEqual({ status: 'permission_denied' });
});

it('limits the library selection', async () => {
  await photoPicker.pickPhotos(3);

  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    allowsMultipleSelection: true,
    selectionLimit: 3,
  });
});

it('returns no photos when the user cancels', async () => {
  expect(await photoPicker.pickPhotos(3)).toEqual({ status: 'picked', photos: [] });
});

it('reads a size that the picker omits', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///a.jpg' }] });

  expect((await photoPicker.pickPhotos(1)).photos).toMatchObject([{ sizeBytes: 2048 }]);
});
