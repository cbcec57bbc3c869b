import { ImageManipulator } from 'expo-image-manipulator';

import { createPhotoResizer } from './photoResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

async function resizePhotoOfSize(size, mimeType = 'image/heic') {
  const saveAsync = async ({ format }) => ({ uri: `file:///saved.${format}` });
  const image = { ...size, release: jest.fn(), saveAsync };
  const context = {
    renderAsync: async () => image,
    release: jest.fn(),
    resize: jest.fn(() => context),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  const resizer = createPhotoResizer(async () => 500);
  const photo = await resizer.resizePhoto({ uri: 'file:///a', name: 'a', mimeType }, 2048);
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

  expect(photo).toMatchObject({
    uri: 'file:///saved.jpeg',
    mimeType: 'image/jpeg',
    sizeBytes: 500,
  });
});

it('keeps the format of a PNG, which may be transparent', async () => {
  const { photo } = await resizePhotoOfSize({ width: 800, height: 600 }, 'image/png');

  expect(photo).toMatchObject({ uri: 'file:///saved.png', mimeType: 'image/png' });
});
