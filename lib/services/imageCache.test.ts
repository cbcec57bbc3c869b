import { Image } from 'expo-image';

import { imageCache } from './imageCache';

jest.mock('expo-image', () => ({
  Image: { prefetch: jest.fn(), clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

it('prefetches to disk', async () => {
  await imageCache.prefetchImages(['https://example.com/a.jpg']);

  expect(Image.prefetch).toHaveBeenCalledWith(['https://example.com/a.jpg'], 'disk');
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
