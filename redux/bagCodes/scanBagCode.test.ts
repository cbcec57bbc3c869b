import { waitFor } from '@testing-library/react-native';

import { buildBagCodeEntry } from '@/dev/testing/buildBagCodeEntry';
import { launchStore, startTestApp } from '@/dev/testing/startTestApp';
import { selectBagCodeEntries } from '@/redux/slices/bagCodesSlice';
import { preferencesChanged } from '@/redux/slices/preferencesSlice';
import { selectBoxes, selectScanResult } from '@/redux/slices/scanSessionSlice';

import { scanBagCode } from './scanBagCode';

const DETECTIVE = buildBagCodeEntry('6472866', 'Film Noir Detective');
const NEW_FIGURE = buildBagCodeEntry('6900001', 'New Figure');
const BOX_TEXT = '6472866 249S3 13960369 025303';

async function startWithTable(items = [DETECTIVE]) {
  const app = await startTestApp({
    prepare: ({ server }) => server.setResponse('GET /catalog/bag-codes', { items }),
  });
  await waitFor(() => expect(selectBagCodeEntries(app.store.getState())).not.toBeNull());
  const getLookupRoutes = () =>
    app.server.requests.map(({ route }) => route).filter((route) => route.includes('/bag/'));
  return { ...app, getLookupRoutes };
}

it('matches a cached code synchronously, with no request', async () => {
  const { store, getLookupRoutes } = await startWithTable();

  const scan = store.dispatch(scanBagCode(BOX_TEXT));

  expect(selectScanResult(store.getState())).toMatchObject({ entry: DETECTIVE });
  await scan;
  expect(getLookupRoutes()).toEqual([]);
});

it('prefers an entry for the whole text to one for its first field', async () => {
  const wholeTextEntry = buildBagCodeEntry(BOX_TEXT, 'Promotional Figure');
  const { store } = await startWithTable([DETECTIVE, wholeTextEntry]);

  expect(await store.dispatch(scanBagCode(BOX_TEXT))).toMatchObject({ entry: wholeTextEntry });
});

it('asks the server for a code that is not in the cached table', async () => {
  const { store, server } = await startWithTable();
  server.setResponse('GET /catalog/bag/6900001', NEW_FIGURE);

  expect(await store.dispatch(scanBagCode('6900001 101R1'))).toMatchObject({ entry: NEW_FIGURE });
});

it('reports a code that the server does not have as unknown', async () => {
  const { store } = await startWithTable();

  expect(await store.dispatch(scanBagCode('6900001'))).toMatchObject({ status: 'unknown' });
});

it('reports an uncached code as unchecked when the server fails', async () => {
  const { store, server } = await startWithTable();
  server.setReachable(false);

  expect(await store.dispatch(scanBagCode('6900001'))).toMatchObject({ status: 'unchecked' });
});

it('keeps a later scan on screen when an earlier lookup finishes', async () => {
  const { store } = await startWithTable();

  await Promise.all([
    store.dispatch(scanBagCode('6900001')),
    store.dispatch(scanBagCode(BOX_TEXT)),
  ]);

  expect(selectScanResult(store.getState())).toMatchObject({ entry: DETECTIVE });
});

it('keeps one tray entry for a box that is scanned twice', async () => {
  const { store } = await startWithTable();

  await store.dispatch(scanBagCode(BOX_TEXT));
  await store.dispatch(scanBagCode(BOX_TEXT));

  expect(selectBoxes(store.getState())).toHaveLength(1);
});

it('matches a code after an offline restart', async () => {
  const { services, setOnline } = await startWithTable();
  setOnline(false);

  const store = await launchStore(services);

  expect(await store.dispatch(scanBagCode(BOX_TEXT))).toMatchObject({ status: 'matched' });
});

it('matches a code after the currency was changed offline and the app restarted', async () => {
  const app = await startWithTable();
  app.setOnline(false);
  app.store.dispatch(preferencesChanged({ chosenCurrency: 'DKK' }));

  const store = await launchStore(app.services);

  expect(await store.dispatch(scanBagCode(BOX_TEXT))).toMatchObject({ status: 'matched' });
});

it("prefetches each figure's image once at launch", async () => {
  const imageUrl = 'https://images.example/detective.jpg';
  const entry = { ...DETECTIVE, item: { ...DETECTIVE.item, imageUrl } };

  const { services } = await startWithTable([entry, { ...entry, code: '6471965' }, NEW_FIGURE]);

  expect(services.imageCache.prefetchImages).toHaveBeenCalledWith([imageUrl]);
});
