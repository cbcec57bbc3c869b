import type { ApiClient } from './apiClient';
import { TEST_ITEMS } from './testCatalog';
import { uploadTestFile } from './testMedia';
import { pushRecord } from './testRecords';

export const PRIVATE_NOTE = 'The spare key is behind the castle';

/** Stores one private record and file of each kind, and returns their ids. */
export async function createUserData(client: ApiClient) {
  const itemFields = { itemId: TEST_ITEMS.falcon, notes: PRIVATE_NOTE };
  const copy = await pushRecord(client, '/copies', itemFields);
  const wishlistEntry = await pushRecord(client, '/wishlist', itemFields);
  const moc = await pushRecord(client, '/mocs', { title: 'Crane', description: PRIVATE_NOTE });
  const copyPhoto = await uploadTestFile(client, { ownerType: 'copy', ownerId: copy.id });
  const mocPhoto = await uploadTestFile(client, { ownerType: 'moc', ownerId: moc.id });
  return {
    copyId: copy.record.id,
    wishlistEntryId: wishlistEntry.record.id,
    mocId: moc.record.id,
    copyPhotoId: copyPhoto.body.storageKey,
    mocPhotoId: mocPhoto.body.storageKey,
  };
}
