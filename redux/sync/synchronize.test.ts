import { waitFor } from '@testing-library/react-native';

import { startTestApp } from '@/dev/testing/startTestApp';
import { selectSyncErrorCode, selectUnsyncedCount } from '@/redux/selectors/syncStatus';
import { appForegrounded } from '@/redux/slices/appStatusSlice';

import { getRetryDelay } from './getRetryDelay';
import { saveMoc } from './saveRecords';
import { splitIntoBatches } from './splitIntoBatches';
import { synchronize } from './synchronize';

/** Timers never fire by themselves, so that only the trigger under test can start a cycle. */
async function startWithPendingMoc() {
  const timers = new Set<() => void>();
  const app = await startTestApp({
    isSignedIn: true,
    prepare: ({ services }) => {
      services.clock.setTimer = (callback) => {
        timers.add(callback);
        return () => void timers.delete(callback);
      };
    },
  });
  app.setOnline(false);
  await app.store.dispatch(saveMoc({ title: 'Crane' }));
  await app.store.dispatch(synchronize());
  app.server.setReachable(true);
  return { ...app, timers };
}

const waitUntilSynced = (store) =>
  waitFor(() => expect(selectUnsyncedCount(store.getState())).toBe(0));

describe('a cycle starts', () => {
  it('after a save', async () => {
    const { store, server } = await startTestApp({ isSignedIn: true });
    await store.dispatch(synchronize());

    await store.dispatch(saveMoc({ title: 'Crane' }));
    await waitUntilSynced(store);

    expect(server.requests).toContainEqual(expect.objectContaining({ route: 'PUT /mocs' }));
  });

  it.each([
    ['on reconnecting', ({ setOnline }) => setOnline(true)],
    ['on returning to the foreground', ({ store }) => store.dispatch(appForegrounded())],
    ['when the retry timer fires', ({ timers }) => [...timers].forEach((callback) => callback())],
  ])('%s', async (_name, trigger) => {
    const app = await startWithPendingMoc();
    expect(selectUnsyncedCount(app.store.getState())).toBe(1);

    trigger(app);

    await waitUntilSynced(app.store);
  });
});

it('runs one cycle for all the requests that arrive together', async () => {
  const { store, server } = await startWithPendingMoc();
  server.requests.length = 0;

  await Promise.all([1, 2, 3].map(() => store.dispatch(synchronize())));

  expect(server.requests.filter(({ route }) => route === 'GET /copies')).toHaveLength(1);
});

it('clears the error and the retry timer after a successful cycle', async () => {
  const { store, timers } = await startWithPendingMoc();

  await store.dispatch(synchronize());

  expect(selectSyncErrorCode(store.getState())).toBeNull();
  expect(timers.size).toBe(0);
});

it('doubles the retry delay up to five minutes', () => {
  const delays = [1, 2, 3, 50].map((failureCount) => getRetryDelay(failureCount, 0));

  expect(delays).toEqual([2000, 4000, 8000, 300_000]);
});

it('ends a batch at 1 MB and sends a larger record alone', () => {
  const records = [400_000, 400_000, 400_000, 1_500_000].map((length) => ({
    text: 'x'.repeat(length),
  }));

  const batches = [...splitIntoBatches(records, (record) => record)];

  expect(batches.map((batch) => batch.length)).toEqual([2, 1, 1]);
});
