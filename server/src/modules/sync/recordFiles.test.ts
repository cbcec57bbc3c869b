import { describe, expect, it } from 'vitest';

import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import { listStoredFileNames, uploadTestFile } from '../../testing/testMedia';
import {
  createTimestamp,
  pullAllRecords,
  pushDeletion,
  pushRecord,
} from '../../testing/testRecords';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer();
await importTestCatalog(server);
const user = await server.signUp();

describe.each([
  { ownerType: 'copy', path: '/copies', requiredFields: { itemId: TEST_ITEMS.falcon } },
  { ownerType: 'moc', path: '/mocs', requiredFields: { title: 'Crane' } },
])('the photos of a $ownerType', ({ ownerType, path, requiredFields }) => {
  async function uploadPhoto(ownerId: string) {
    return (await uploadTestFile(user, { ownerType, ownerId })).id;
  }

  function listStorageKeys(record) {
    return record.photos.map((photo) => photo.storageKey);
  }

  it('reach other devices without changing updatedAt', async () => {
    const { id, record } = await pushRecord(user, path, requiredFields);
    const { cursor } = await pullAllRecords(user, path);

    const storageKey = await uploadPhoto(id);

    expect((await pullAllRecords(user, path, cursor)).records).toMatchObject([
      { updatedAt: record.updatedAt, photos: [{ storageKey }] },
    ]);
  });

  it('survive a later write that does not list them', async () => {
    const { id } = await pushRecord(user, path, requiredFields);
    const photoId = await uploadPhoto(id);

    const { record } = await pushRecord(user, path, {
      id,
      updatedAt: createTimestamp(1),
      photoIds: [],
    });

    expect(listStorageKeys(record)).toEqual([photoId]);
  });

  it('follow photoIds, and then the upload order', async () => {
    const { id } = await pushRecord(user, path, requiredFields);
    const [firstId, secondId, thirdId] = [
      await uploadPhoto(id),
      await uploadPhoto(id),
      await uploadPhoto(id),
    ];

    const { record } = await pushRecord(user, path, {
      id,
      updatedAt: createTimestamp(1),
      photoIds: [thirdId],
    });

    expect(listStorageKeys(record)).toEqual([thirdId, firstId, secondId]);
  });

  it('leave the media directory when it is deleted', async () => {
    const { id } = await pushRecord(user, path, requiredFields);
    const photoId = await uploadPhoto(id);
    expect(await listStoredFileNames(server, photoId)).not.toEqual([]);

    await pushDeletion(user, path, id, createTimestamp(1));

    expect(await listStoredFileNames(server, photoId)).toEqual([]);
  });
});
