import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import { startTestServer } from '../../testing/testServer';
import { getDateDaysAgo } from '../../testing/testValues';
import { users } from '../auth/tables';
import { recomputeValues } from './recomputeValues';
import { getValueRanges } from './valueRangeRepository';

const server = await startTestServer();
const { database } = server.dependencies;
await importTestCatalog(server);
beforeEach(async () => {
  await database.delete(users);
});

/** Signs up a user who shares the sale of one used copy for $100. */
async function shareSale(fields = {}) {
  const user = await server.signUp();
  const copy = {
    id: randomUUID(),
    itemId: TEST_ITEMS.falcon,
    updatedAt: '2026-01-01T00:00:00.000Z',
    completeness: 'complete',
    soldAt: getDateDaysAgo(1),
    salePrice: '100.00',
    saleCurrency: 'USD',
    isSaleShared: true,
    ...fields,
  };
  const { body } = await user.put('/copies', { records: [copy] });
  expect(body.results[0].status).toBe('applied');
  const updateCopy = (changes) =>
    user.put('/copies', {
      records: [{ id: copy.id, updatedAt: new Date().toISOString(), ...changes }],
    });
  return { user, updateCopy };
}

const shareSales = (userCount, fields = {}) =>
  Promise.all(Array.from({ length: userCount }, () => shareSale(fields)));

async function recomputeRanges(itemId = TEST_ITEMS.falcon) {
  await database.transaction((transaction) => recomputeValues(transaction, new Date()));
  const [used, sealed] = await getValueRanges(database, itemId, 'USD');
  return { used, sealed };
}

it('gives a range with the source "community"', async () => {
  await shareSales(5);

  expect((await recomputeRanges()).used).toMatchObject({
    low: '100.00',
    sampleSize: 5,
    sources: ['community'],
  });
});

it('counts a sealed copy under new_sealed', async () => {
  await shareSales(3, { sealed: true });

  expect(await recomputeRanges()).toMatchObject({
    used: { sampleSize: 0 },
    sealed: { sampleSize: 3 },
  });
});

it('divides the price of a lot by its quantity', async () => {
  await shareSales(5, { itemId: TEST_ITEMS.brick2x4, colorId: 0, quantity: 800 });

  expect((await recomputeRanges(TEST_ITEMS.brick2x4)).used.unitLow).toBe('0.1250');
});

it.each([
  ['is not shared', { isSaleShared: false }],
  ['is of an incomplete copy', { completeness: 'incomplete' }],
  ['has an absurd price', { salePrice: '9999999.00' }],
])('ignores a sale that %s', async (_description, fields) => {
  await shareSales(5);

  await shareSale(fields);

  expect((await recomputeRanges()).used).toMatchObject({ high: '100.00', sampleSize: 5 });
});

it.each([
  [
    'the sale is undone',
    ({ updateCopy }) => updateCopy({ soldAt: null, salePrice: null, saleCurrency: null }),
  ],
  ['its copy is deleted', ({ updateCopy }) => updateCopy({ deletedAt: new Date().toISOString() })],
  ['its account is deleted', ({ user }) => user.delete('/me')],
])('withdraws a shared sale when %s', async (_description, withdrawSale) => {
  const [seller] = await shareSales(5);
  await recomputeRanges();

  await withdrawSale(seller);

  expect((await recomputeRanges()).used).toMatchObject({ low: null, sampleSize: 4 });
});
