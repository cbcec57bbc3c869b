import { waitFor } from '@testing-library/react-native';

import { startTestApp } from '@/dev/testing/startTestApp';
import { studshelfApi } from '@/redux/api/generated/studshelfApi';
import { deleteCopies, saveCopies } from '@/redux/sync/saveRecords';

const SET = { id: 'set-1', type: 'set', number: '10497-1', name: 'Galaxy Explorer' };

function listOwnedSetKeys(store) {
  return store.dispatch((_dispatch, _getState, extra) => extra.responseCache.listKeys('ownedSets'));
}

async function startAppWithOwnedSet() {
  const app = await startTestApp({ isSignedIn: true });
  app.server.addItems([SET]);
  app.server.setResponse(`GET /catalog/${SET.id}`, { ...SET, contents: [] });
  const [copy] = await app.store.dispatch(saveCopies([{ item: SET }]));
  await waitFor(async () => expect(await listOwnedSetKeys(app.store)).toHaveLength(1));
  return { ...app, copy };
}

it('serves an owned set offline that was never opened', async () => {
  const { store, setOnline } = await startAppWithOwnedSet();
  setOnline(false);

  const { data } = await store.dispatch(
    studshelfApi.endpoints.getCatalogItem.initiate({ id: SET.id, currency: 'USD' }),
  );

  expect(data).toMatchObject({ name: SET.name, contents: [] });
});

it('serves an owned set offline after a currency change', async () => {
  const { store, setOnline } = await startAppWithOwnedSet();
  setOnline(false);

  const { data } = await store.dispatch(
    studshelfApi.endpoints.getCatalogItem.initiate({ id: SET.id, currency: 'EUR' }),
  );

  expect(data).toMatchObject({ name: SET.name, contents: [] });
});

it('releases a set whose last copy is deleted', async () => {
  const { store, copy } = await startAppWithOwnedSet();

  await store.dispatch(deleteCopies([copy.id]));

  await waitFor(async () => expect(await listOwnedSetKeys(store)).toEqual([]));
});
