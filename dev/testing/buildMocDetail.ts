import { randomUUID } from 'node:crypto';

import type { GalleryItem, MediaFile, MocDetail } from '@/redux/api/generated/studshelfApi';

export function buildMediaFile(kind: MediaFile['kind'] = 'image'): MediaFile {
  const id = randomUUID();
  return { id, storageKey: id, kind, sizeBytes: 1000, width: null, height: null };
}

export function buildGalleryItem(title: string): GalleryItem {
  return {
    id: randomUUID(),
    title,
    builder: { id: randomUUID(), displayName: 'Tomas Reyl' },
    partCount: 0,
    publishedAt: '2027-01-09T12:00:00.000Z',
    coverPhoto: buildMediaFile(),
  };
}

export function buildMocDetail(overrides: Partial<MocDetail> = {}): MocDetail {
  const { coverPhoto, ...item } = buildGalleryItem('Corner Bakery');
  return {
    ...item,
    description: 'A narrow town bakery.',
    visibility: 'published',
    takenDownAt: null,
    isBuilderBlocked: false,
    shareUrl: `https://studshelf.example/m/${item.id}`,
    parts: [],
    photos: [coverPhoto],
    instructions: [],
    ...overrides,
  };
}
