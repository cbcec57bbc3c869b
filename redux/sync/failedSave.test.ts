import { buildItem } from '@/dev/testing/buildItem';
import { buildPickedPhoto } from '@/dev/testing/buildPickedPhoto';
import { launchStore, startTestApp } from '@/dev/testing/startTestApp';
import { buildPhotoChanges } from '@/dev/testing/sync/startSyncDevice';
import { selectCopies } from '@/redux/selectors/records';
import { endSession, signOut, startSession } from '@/redux/session/sessionThunks';

import { deleteCopies, saveCopies } from './saveRecords';
import { synchronize } from './synchronize';

const item = buildItem();
const BULK_DRAFTS = Array.from({ length: 1200 }, () => ({ item }));

async function startOfflineApp() {
  const app = await startTestApp({ isSignedIn: true });
  app.setOnline(false);
  await app.store.dispatch(synchronize());
  const photo = { ...buildPickedPhoto(app.services), id: 'photo' };
  return { ...app, photo, fileChanges: buildPhotoChanges({ addedFiles: [photo] }) };
}

function failWritesAfter({ keyValueStorage }, successCount: number) {
  const { multiSet } = keyValueStorage;
  let callCount = 0;
  keyValueStorage.multiSet = (entries) =>
    ++callCount > successCount ? Promise.reject(new Error('disk full')) : multiSet(entries);
}

async function listCopiesAfterRestart(services) {
  const store = await launchStore(services);
  await store.dispatch(synchronize());
  return selectCopies(store.getState());
}

describe('on full storage', () => {
  it('a save rejects and leaves the store unchanged', async () => {
    const { store, services } = await startOfflineApp();
    failWritesAfter(services, 0);

    await expect(store.dispatch(saveCopies([{ item }]))).rejects.toThrow('disk full');

    expect(selectCopies(store.getState())).toEqual([]);
  });

  it('a save leaves no copy of an added photo behind', async () => {
    const { store, services, photo, fileChanges } = await startOfflineApp();
    failWritesAfter(services, 0);

    await expect(store.dispatch(saveCopies([{ item }], { fileChanges }))).rejects.toThrow();

    expect([...services.files.keys()]).toEqual([photo.uri]);
  });

  it('a repeated save keeps the photo that the first one queued', async () => {
    const { store, services, fileChanges } = await startOfflineApp();
    const [copy] = await store.dispatch(saveCopies([{ item }], { fileChanges }));
    const expectedFiles = [...services.files.keys()];
    failWritesAfter(services, 0);

    await expect(store.dispatch(saveCopies([copy], { fileChanges }))).rejects.toThrow();

    expect([...services.files.keys()]).toEqual(expectedFiles);
  });

  it('a bulk save reverts its earlier batches', async () => {
    const { store, services } = await startOfflineApp();
    const [copy] = await store.dispatch(saveCopies([{ item }]));
    failWritesAfter(services, 2);

    await expect(store.dispatch(saveCopies([copy, ...BULK_DRAFTS]))).rejects.toThrow();

    expect(await listCopiesAfterRestart(services)).toMatchObject([{ id: copy.id }]);
  });
});

it('keeps a copy whose deletion failed after the tombstone was written', async () => {
  const { store, services, fileChanges } = await startOfflineApp();
  const [copy] = await store.dispatch(saveCopies([{ item }], { fileChanges }));
  jest.spyOn(services.keyValueStorage, 'multiRemove').mockRejectedValueOnce(new Error('locked'));

  await expect(store.dispatch(deleteCopies([copy.id]))).rejects.toThrow('locked');

  expect(await listCopiesAfterRestart(services)).toEqual([copy]);
});

it('reverts a bulk save that a 401 interrupts', async () => {
  const { store, services, account } = await startOfflineApp();
  const onProgress = () => store.dispatch(endSession('expired'));

  await expect(store.dispatch(saveCopies(BULK_DRAFTS, { onProgress }))).rejects.toThrow();
  await store.dispatch(startSession(account));

  expect(await listCopiesAfterRestart(services)).toHaveLength(0);
});

it('stores nothing of a bulk edit that a sign-out interrupts', async () => {
  const { store, services, account } = await startOfflineApp();
  const copies = await store.dispatch(saveCopies(BULK_DRAFTS));
  const onProgress = () => store.dispatch(signOut());

  await expect(store.dispatch(saveCopies(copies, { onProgress }))).rejects.toThrow();
  await store.dispatch(startSession(account));

  expect(await listCopiesAfterRestart(services)).toHaveLength(0);
});
