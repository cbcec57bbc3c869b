import { ImageManipulator } from 'expo-image-manipulator';

import { createPhotoResizer } from './photoResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

async function resizePhotoOfSize(size) {
  const image = { ...size, release: jest.fn(), saveAsync: async () => ({ uri: 'file:///saved' }) };
  const context = {
    renderAsync: async () => image,
    release: jest.fn(),
    resize: jest.fn(() => context),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  const resizer = createPhotoResizer(async () => 500);
  const photo = await resizer.resizePhoto({ uri: 'file:///a.heic', name: 'a.heic' }, 2048);
  return { photo, resizeCalls: context.resize.mock.calls };
}

it.each([
  [{ width: 4032, height: 3024 }, { width: 2048 }],
  [{ width: 3024, height: 4032 }, { height: 2048 }],
])('limits the long edge of %o', async (size, expectedSize) => {
  expect((await resizePhotoOfSize(size)).resizeCalls).toEqual([[expectedSize]]);
});

it('does not enlarge a small photo', async () => {
  expect((await resizePhotoOfSize({ width: 800, height: 600 })).resizeCalls).toEqual([]);
});

it('describes the saved JPEG', async () => {
  const { photo } = await resizePhotoOfSize({ width: 800, height: 600 });

  expect(photo).toMatchObject({ uri: 'file:///saved', mimeType: 'image/jpeg', sizeBytes: 500 });
});
