import { buildItem } from '@/dev/testing/buildItem';
import { startTestApp } from '@/dev/testing/startTestApp';
import { selectCopyById, selectOwnedCount } from '@/redux/selectors/records';

import { deleteCopies, saveCopies, saveMoc } from './saveRecords';
import { synchronize } from './synchronize';

const item = buildItem();
const buildDrafts = (count: number) => Array.from({ length: count }, () => ({ item }));

async function startOfflineApp() {
  const app = await startTestApp({ isSignedIn: true });
  app.setOnline(false);
  await app.store.dispatch(synchronize());
  return app;
}

it('keeps the stored value of a field that the draft omits', async () => {
  const { store } = await startOfflineApp();
  const [{ id }] = await store.dispatch(saveCopies([{ item, notes: 'Boxed' }]));

  await store.dispatch(saveCopies([{ id, item, location: 'Attic', notes: undefined }]));

  expect(selectCopyById(store.getState(), id)).toMatchObject({ notes: 'Boxed', location: 'Attic' });
});

it('keeps the creation time of an imported copy', async () => {
  const { store } = await startOfflineApp();
  const createdAt = '2019-05-04T10:00:00.000Z';

  const [copy] = await store.dispatch(saveCopies([{ item, createdAt }]));

  expect(copy.createdAt).toBe(createdAt);
});

it('gives two edits in one millisecond increasing timestamps', async () => {
  const { store, services } = await startOfflineApp();
  services.clock.getCurrentTime = () => 1_000_000;

  const [first] = await store.dispatch(saveCopies([{ item }]));
  const [second] = await store.dispatch(saveCopies([first]));

  expect(Date.parse(second.updatedAt)).toBe(Date.parse(first.updatedAt) + 1);
});

it('applies two concurrent edits of different fields', async () => {
  const { store } = await startOfflineApp();
  const [{ id }] = await store.dispatch(saveCopies([{ item }]));

  await Promise.all([
    store.dispatch(saveCopies([{ id, item, notes: 'Boxed' }])),
    store.dispatch(saveCopies([{ id, item, location: 'Attic' }])),
  ]);

  expect(selectCopyById(store.getState(), id)).toMatchObject({ notes: 'Boxed', location: 'Attic' });
});

it('moves visibilityUpdatedAt only when the visibility changes', async () => {
  const { store } = await startOfflineApp();
  const created = await store.dispatch(saveMoc({ title: 'Crane' }));

  const renamed = await store.dispatch(saveMoc({ ...created, title: 'Dockside Crane' }));
  const published = await store.dispatch(saveMoc({ ...renamed, visibility: 'published' }));

  expect(renamed.visibilityUpdatedAt).toBe(created.visibilityUpdatedAt);
  expect(published.visibilityUpdatedAt).toBe(published.updatedAt);
});

it('counts the quantity of unsold, undeleted copies as owned', async () => {
  const { store } = await startOfflineApp();
  const drafts = [{ item }, { item, quantity: 4 }, { item, soldAt: '2026-01-02' }];
  const [deletedCopy] = await store.dispatch(saveCopies(drafts));

  await store.dispatch(deleteCopies([deletedCopy.id]));

  expect(selectOwnedCount(store.getState(), item.id)).toBe(4);
});

describe('a large collection', () => {
  it('reports the progress of a bulk save', async () => {
    const { store } = await startOfflineApp();
    const onProgress = jest.fn();

    await store.dispatch(saveCopies(buildDrafts(1200), { onProgress }));

    expect(onProgress.mock.calls).toEqual([
      [500, 1200],
      [1000, 1200],
      [1200, 1200],
    ]);
  });

  it('writes one key for one edit', async () => {
    const { store, services } = await startOfflineApp();
    const [copy] = await store.dispatch(saveCopies(buildDrafts(50)));
    const multiSet = jest.spyOn(services.keyValueStorage, 'multiSet');

    await store.dispatch(saveCopies([{ ...copy, notes: 'Edited' }]));

    expect(multiSet.mock.calls.flatMap(([entries]) => entries)).toHaveLength(1);
  });

  it('keeps the identity of the other copies through an edit and its sync', async () => {
    const { store } = await startTestApp({
      isSignedIn: true,
      prepare: ({ server }) => server.addItems([item]),
    });
    const [edited, other] = await store.dispatch(saveCopies(buildDrafts(2)));
    await store.dispatch(synchronize());
    const otherBeforeEdit = selectCopyById(store.getState(), other.id);

    await store.dispatch(saveCopies([{ ...edited, notes: 'Edited' }]));
    await store.dispatch(synchronize());

    expect(selectCopyById(store.getState(), other.id)).toBe(otherBeforeEdit);
  });
});
