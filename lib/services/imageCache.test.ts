import { deleteAsync } from 'expo-file-system/legacy';
import { Image } from 'expo-image';

import { imageCache } from './imageCache';

jest.mock('expo-file-system/legacy', () => ({
  cacheDirectory: 'file:///cache/',
  deleteAsync: jest.fn(),
}));
jest.mock('expo-image', () => ({
  Image: { prefetch: jest.fn(), clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

it('prefetches to disk with the given headers', async () => {
  await imageCache.prefetchImages(['https://example.com/a.jpg'], { Authorization: 'Bearer token' });

  expect(Image.prefetch).toHaveBeenCalledWith(['https://example.com/a.jpg'], {
    cachePolicy: 'disk',
    headers: { Authorization: 'Bearer token' },
  });
});

it('does not prefetch an empty list', async () => {
  await imageCache.prefetchImages([]);

  expect(Image.prefetch).not.toHaveBeenCalled();
});

it('clears both caches', async () => {
  await imageCache.clearImages();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it('deletes the copies of picked photos', async () => {
  await imageCache.clearImages();

  expect(deleteAsync).toHaveBeenCalledWith('file:///cache/ImagePicker', { idempotent: true });
});
