import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import {
  createTimestamp,
  pullAllRecords,
  pushRecord,
  pushRecords,
} from '../../testing/testRecords';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer();
await importTestCatalog(server);

const itemId = TEST_ITEMS.falcon;

async function pushWishlistEntries(user, batchSizes: number[], notes = '') {
  for (const batchSize of batchSizes) {
    await pushRecords(user, '/wishlist', Array(batchSize).fill({ itemId, notes }));
  }
}

it("returns none of another user's records", async () => {
  await pushRecord(await server.signUp(), '/copies', { itemId });

  const { body } = await (await server.signUp()).get('/copies');

  expect(body).toMatchObject({ records: [], hasMore: false });
});

it('returns only the changes after the cursor, whatever their updatedAt', async () => {
  const user = await server.signUp();
  await pushRecord(user, '/copies', { itemId, updatedAt: createTimestamp(100) });
  const { cursor } = await pullAllRecords(user, '/copies');
  const { record } = await pushRecord(user, '/copies', { itemId, updatedAt: createTimestamp(1) });

  expect((await pullAllRecords(user, '/copies', cursor)).records).toEqual([record]);
});

it('keeps the cursor when nothing has changed', async () => {
  const user = await server.signUp();
  await pushRecord(user, '/copies', { itemId });
  const { cursor } = await pullAllRecords(user, '/copies');

  expect(await pullAllRecords(user, '/copies', cursor)).toEqual({ records: [], cursor });
});

it('ends a page at 1,000 records and continues within the same batch', async () => {
  const user = await server.signUp();
  await pushWishlistEntries(user, [100, 200, 200, 200, 200, 200]);

  const { body: firstPage } = await user.get('/wishlist');
  const { records: otherRecords } = await pullAllRecords(user, '/wishlist', firstPage.cursor);

  expect(firstPage.records).toHaveLength(1000);
  expect(new Set([...firstPage.records, ...otherRecords].map((record) => record.id)).size).toBe(
    1100,
  );
});

it('ends a page at 1 MB', async () => {
  const user = await server.signUp();
  await pushWishlistEntries(user, [150, 150], '€'.repeat(2000));

  const { body, bytes } = await user.get('/wishlist');

  expect(body.hasMore).toBe(true);
  expect(bytes.length).toBeLessThan(1024 * 1024);
  expect((await pullAllRecords(user, '/wishlist')).records).toHaveLength(300);
});

it('gives a record above 1 MB a page of its own', async () => {
  const user = await server.signUp();
  const parts = Array(5000).fill({ partItemId: TEST_ITEMS.brick2x4, colorId: 4, quantity: 1 });
  await pushRecords(user, '/mocs', [
    { title: 'First', parts },
    { title: 'Second', parts },
  ]);

  const { body } = await user.get('/mocs');

  expect([body.records.length, body.hasMore]).toEqual([1, true]);
});

it('refuses a cursor that it did not return', async () => {
  const { status, body } = await (await server.signUp()).get('/copies?cursor=abc');

  expect([status, body.error.code]).toEqual([400, 'invalid_cursor']);
});

it('skips no change while writers commit concurrently', async () => {
  const user = await server.signUp();
  const pulledUpdatedAtById = new Map();
  const pushedUpdatedAtById = new Map();
  let cursor = '';
  let isWriting = true;

  async function pullChanges() {
    const page = await pullAllRecords(user, '/copies', cursor);
    page.records.forEach((record) => pulledUpdatedAtById.set(record.id, record.updatedAt));
    cursor = page.cursor;
  }
  // Large and small batches take different times, so they would commit out of order without a lock.
  async function writeBatches(batchSize: number) {
    let previousId = randomUUID();
    for (const seconds of range(12)) {
      const updatedAt = createTimestamp(seconds);
      const ids = [previousId, ...range(batchSize).map(() => randomUUID())];
      await pushRecords(
        user,
        '/copies',
        ids.map((id) => ({ id, itemId, updatedAt })),
      );
      ids.forEach((id) => pushedUpdatedAtById.set(id, updatedAt));
      previousId = ids.at(-1);
    }
  }

  const writers = Promise.all([1, 1, 1, 5, 40, 100].map(writeBatches)).finally(() => {
    isWriting = false;
  });
  while (isWriting) {
    await pullChanges();
  }
  await writers;
  await pullChanges();

  expect(pulledUpdatedAtById).toEqual(pushedUpdatedAtById);
});

it('refuses an older cursor after db reset-sync-epoch', async () => {
  const user = await server.signUp();
  const { cursor } = await pullAllRecords(user, '/copies');

  await server.runCommand('db', 'reset-sync-epoch');

  const { status, body } = await user.get(`/copies?cursor=${cursor}`);
  expect([status, body.error.code]).toEqual([409, 'sync_epoch_changed']);
});

it('returns every record to a pull from the start after db reset-sync-epoch', async () => {
  const user = await server.signUp();
  const { record } = await pushRecord(user, '/copies', { itemId });

  await server.runCommand('db', 'reset-sync-epoch');

  expect((await pullAllRecords(user, '/copies')).records).toEqual([record]);
});
