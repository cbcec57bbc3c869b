import type { FakeRecord, FakeState } from '@/dev/fake-server/fakeState';
import type { MediaFile } from '@/redux/api/generated/studshelfApi';
import {
  COPY_DEFAULTS,
  MOC_DEFAULTS,
  WISHLIST_ENTRY_DEFAULTS,
} from '@/redux/sync/recordDefinitions';

function listFiles(state: FakeState, ownerId: string, mediaRole: string): MediaFile[] {
  return [...state.filesByKey]
    .filter(([, file]) => file.ownerId === ownerId && file.mediaRole === mediaRole)
    .map(([id, { mimeType, sizeBytes }]) => ({
      id,
      storageKey: id,
      kind: mimeType === 'application/pdf' ? 'pdf' : 'image',
      sizeBytes,
      width: null,
      height: null,
    }));
}

/** Adds the defaults, catalog items and files that the real server adds to a record. */
export function serializeRecord(state: FakeState, resourcePath: string, record: FakeRecord) {
  if (record.deletedAt) {
    return record;
  }
  const findItem = (itemId = '') => state.itemsById.get(itemId);
  const fields = { createdAt: record.updatedAt, ...record };

  switch (resourcePath) {
    case '/copies':
      return {
        ...COPY_DEFAULTS,
        ...fields,
        item: findItem(record.itemId),
        missingPartItems: (record.missingParts ?? []).flatMap(
          ({ itemId }) => findItem(itemId) ?? [],
        ),
        photos: listFiles(state, record.id, 'photo'),
      };
    case '/mocs':
      return {
        ...MOC_DEFAULTS,
        visibilityUpdatedAt: record.updatedAt,
        ...fields,
        parts: (record.parts ?? []).map((part) => ({ ...part, item: findItem(part.partItemId) })),
        photos: listFiles(state, record.id, 'photo'),
        instructions: listFiles(state, record.id, 'instruction'),
      };
    default:
      return { ...WISHLIST_ENTRY_DEFAULTS, ...fields, item: findItem(record.itemId) };
  }
}
