import { isEqual, omit } from 'es-toolkit';

import { buildItem } from '@/dev/testing/buildItem';
import { interruptNextWrite } from '@/dev/testing/memoryKeyValueStorage';
import { launchStore, startTestApp } from '@/dev/testing/startTestApp';
import { selectCopies, selectMocs } from '@/redux/selectors/records';
import { selectRecordsStatus } from '@/redux/selectors/syncStatus';
import { selectIsInitialized } from '@/redux/slices/appStatusSlice';

import { deleteMocs, saveCopies, saveMoc } from './saveRecords';
import { migrateValue } from './storageMigrations';
import { synchronize } from './synchronize';

const item = buildItem();

async function startWithSyncedCopy() {
  const app = await startTestApp({
    isSignedIn: true,
    prepare: ({ server }) => server.addItems([item]),
  });
  const [{ id }] = await app.store.dispatch(saveCopies([{ item, notes: 'Boxed' }]));
  await app.store.dispatch(synchronize());
  const storage = app.services.keyValueStorage;
  const [copyKey] = await listRecordKeys(storage, id);
  return { ...app, storage, copyKey, copies: selectCopies(app.store.getState()) };
}

async function listRecordKeys(storage, id) {
  return (await storage.getAllKeys()).filter((key) => key.includes(id));
}

async function restartApp(services) {
  const store = await launchStore(services);
  await store.dispatch(synchronize());
  return store;
}

it('opens with the whole collection while the server is unreachable', async () => {
  const { services, copies, setOnline } = await startWithSyncedCopy();
  setOnline(false);

  const store = await restartApp(services);

  expect(selectCopies(store.getState())).toEqual(copies);
});

it('finishes the launch before the records are read', async () => {
  const { services, storage } = await startWithSyncedCopy();
  storage.multiGet = () => new Promise(() => {});

  const store = await launchStore(services);

  expect(selectIsInitialized(store.getState())).toBe(true);
  expect(selectRecordsStatus(store.getState())).toBe('loading');
});

it('opens a copy that was stored before the selling and parts fields existed', async () => {
  const { services, storage, copyKey, copies, setOnline } = await startWithSyncedCopy();
  const stored = JSON.parse(await storage.getItem(copyKey));
  stored.value.record = omit(stored.value.record, ['soldAt', 'missingParts', 'isKeptBuilt']);
  await storage.setItem(copyKey, JSON.stringify(stored));
  setOnline(false);

  const store = await restartApp(services);

  expect(selectCopies(store.getState())).toEqual(copies);
});

it('pulls a record again when its stored value is corrupt', async () => {
  const { services, storage, copyKey, copies } = await startWithSyncedCopy();
  await storage.setItem(copyKey, '{"schemaVer');

  const store = await restartApp(services);

  expect(selectCopies(store.getState())).toEqual(copies);
});

it('reads the records on the next sync after storage was unreadable', async () => {
  const { services, storage, copies } = await startWithSyncedCopy();
  const multiGet = jest.spyOn(storage, 'multiGet').mockRejectedValue(new Error('database locked'));
  const store = await restartApp(services);
  expect(selectRecordsStatus(store.getState())).toBe('failed');

  multiGet.mockRestore();
  await store.dispatch(synchronize());

  expect(selectCopies(store.getState())).toEqual(copies);
});

it.each(['', 'x'])('stores a MOC above 2 MB, with emoji offset by "%s"', async (prefix) => {
  const { store, services, setOnline } = await startTestApp({ isSignedIn: true });
  setOnline(false);
  const description = prefix + '🧱'.repeat(700_000);
  await store.dispatch(saveMoc({ title: 'Crane', description }));

  const restartedStore = await restartApp(services);

  expect(selectMocs(restartedStore.getState())[0].description === description).toBe(true);
});

describe('a MOC that is stored in segments', () => {
  async function startWithLargeMoc() {
    const app = await startTestApp({ isSignedIn: true });
    app.setOnline(false);
    const description = 'a'.repeat(1_000_000);
    const moc = await app.store.dispatch(saveMoc({ title: 'Crane', description }));
    return { ...app, moc, storage: app.services.keyValueStorage };
  }

  it('stays whole when the app is killed during the next save', async () => {
    const { store, services, storage, moc } = await startWithLargeMoc();
    const interruption = interruptNextWrite(storage);
    void store.dispatch(saveMoc({ ...moc, description: 'b'.repeat(900_000) }));
    await interruption;

    const restartedStore = await restartApp(services);

    expect(isEqual(selectMocs(restartedStore.getState()), [moc])).toBe(true);
  });

  it('leaves no replaced segment after a save', async () => {
    const { store, storage, moc } = await startWithLargeMoc();
    const expectedKeyCount = (await listRecordKeys(storage, moc.id)).length;

    await store.dispatch(saveMoc({ ...moc, title: 'Dockside Crane' }));

    expect(await listRecordKeys(storage, moc.id)).toHaveLength(expectedKeyCount);
  });

  it('leaves only its tombstone after a deletion and a restart', async () => {
    const { store, services, storage, moc } = await startWithLargeMoc();
    await store.dispatch(deleteMocs([moc.id]));

    await restartApp(services);

    expect(await listRecordKeys(storage, moc.id)).toHaveLength(1);
  });
});

it('runs only the migrations after the stored schema version, in order', () => {
  const migrations = ['to 2', 'to 3', 'to 4'].map((step) => (steps) => [...steps, step]);

  expect(migrateValue({ schemaVersion: 2, value: [] }, 'copy', migrations)).toEqual([
    'to 3',
    'to 4',
  ]);
});
