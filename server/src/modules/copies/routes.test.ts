import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import { createTimestamp, pullAllRecords, pushRecord } from '../../testing/testRecords';
import { startTestServer } from '../../testing/testServer';
import { COPY_DEFAULTS } from './copyRules';

const server = await startTestServer();
await importTestCatalog(server);
const user = await server.signUp();

const MISSING_BRICK = { itemId: TEST_ITEMS.brick2x4, colorId: 4, quantity: 2 };
const SHARED_SALE = {
  soldAt: '2026-01-01',
  salePrice: '80.00',
  saleCurrency: 'USD',
  isSaleShared: true,
};

function pushCopy(fields: object) {
  return pushRecord(user, '/copies', { itemId: TEST_ITEMS.falcon, ...fields });
}

async function pullCopy(id: string) {
  const { records } = await pullAllRecords(user, '/copies');
  return records.find((record) => record.id === id);
}

it('stores every field', async () => {
  const fields = {
    boxCondition: 'good',
    instructionsPresent: true,
    completeness: 'incomplete',
    missingPartsNote: '2 red bricks',
    missingParts: [MISSING_BRICK],
    wearGrade: 3,
    yellowing: false,
    stickersApplied: true,
    isKeptBuilt: true,
    purchasePrice: '1299.95',
    purchaseCurrency: 'DKK',
    purchaseDate: '2025-03-14',
    location: 'Study, top shelf',
    notes: 'Small crease',
    photoIds: [randomUUID()],
    ...SHARED_SALE,
  };

  const { id } = await pushCopy(fields);

  expect(await pullCopy(id)).toMatchObject(fields);
});

it('invents no condition for omitted fields', async () => {
  const { id } = await pushCopy({});

  expect(await pullCopy(id)).toMatchObject({
    ...COPY_DEFAULTS,
    wearGrade: null,
    boxCondition: null,
  });
});

it('adds the catalog items of the copy and of its missing parts', async () => {
  const { record } = await pushCopy({
    missingParts: [MISSING_BRICK, { ...MISSING_BRICK, colorId: 71 }],
  });

  expect(record).toMatchObject({
    item: { number: '75192-1' },
    missingPartItems: [{ number: '3001' }],
  });
});

it('stores the color and quantity of a lot of parts', async () => {
  const { id } = await pushCopy({ itemId: TEST_ITEMS.brick2x4, colorId: 0, quantity: 250 });

  expect(await pullCopy(id)).toMatchObject({ colorId: 0, quantity: 250 });
});

it('applies the sealed rule whatever the client sends', async () => {
  const { id } = await pushCopy({
    sealed: true,
    completeness: 'incomplete',
    missingParts: [MISSING_BRICK],
    wearGrade: 4,
    stickersApplied: true,
  });

  expect(await pullCopy(id)).toMatchObject({
    completeness: 'complete',
    missingParts: [],
    wearGrade: null,
    stickersApplied: null,
  });
});

it('applies the sealed rule to stored fields that the write omits', async () => {
  const { id } = await pushCopy({ wearGrade: 4 });

  const { record } = await pushCopy({ id, updatedAt: createTimestamp(1), sealed: true });

  expect(record.wearGrade).toBeNull();
});

it('clears a field that is sent as null', async () => {
  const { id } = await pushCopy({ location: 'Loft' });

  await pushCopy({ id, updatedAt: createTimestamp(1), location: null });

  expect((await pullCopy(id)).location).toBeNull();
});

it('keeps a price of 0 as a price, with two decimals', async () => {
  const { record } = await pushCopy({ purchasePrice: '0', purchaseCurrency: 'EUR' });

  expect(record.purchasePrice).toBe('0.00');
});

it('stops sharing a sale that is undone', async () => {
  const { id } = await pushCopy(SHARED_SALE);

  const { record } = await pushCopy({ id, updatedAt: createTimestamp(1), soldAt: null });

  expect(record.isSaleShared).toBe(false);
});

it.each([
  ['wearGrade', { wearGrade: 6 }],
  ['boxCondition', { boxCondition: 'torn' }],
  ['notes', { notes: 'x'.repeat(2001) }],
  ['purchasePrice', { purchasePrice: '-1', purchaseCurrency: 'USD' }],
  ['purchaseCurrency', { purchasePrice: '10' }],
  ['saleCurrency', { salePrice: '10' }],
  ['purchaseDate', { purchaseDate: '2025-02-30' }],
  ['quantity', { quantity: 2 }],
  ['colorId', { colorId: 4 }],
])('names an invalid %s', async (fieldName, fields) => {
  const { error } = await pushCopy(fields);

  expect(error).toMatchObject({
    code: 'invalid_request',
    fields: { [fieldName]: expect.any(String) },
  });
});

it.each([
  ['unknown_item', { itemId: randomUUID() }],
  ['unknown_item', { missingParts: [{ ...MISSING_BRICK, itemId: randomUUID() }] }],
  ['unknown_color', { itemId: TEST_ITEMS.brick2x4, colorId: 12345 }],
])('gives %s for a reference outside the catalog', async (code, fields) => {
  expect((await pushCopy(fields)).error.code).toBe(code);
});
