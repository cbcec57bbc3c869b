import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { uploadImportFile } from '../../testing/importFiles';
import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import { startTestServer } from '../../testing/testServer';
import { copyFieldsSchema } from '../copies/schemas';

const UPDATED_AT = '2026-01-01T00:00:00.000Z';

const server = await startTestServer();
await importTestCatalog(server);

const generateNullable = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const colorId = generateNullable(fc.constantFrom(-1, 0, 4, 71));
const quantity = fc.integer({ min: 1, max: 999_999 });
const flag = generateNullable(fc.boolean());
const currency = fc.constantFrom('USD', 'EUR', 'JPY', 'HUF', 'XXX');
const price = generateNullable(fc.nat().map((cents) => (cents / 100).toFixed(2)));
const instant = fc
  .date({ min: new Date('1000-01-01'), max: new Date(UPDATED_AT), noInvalidDate: true })
  .map((date) => date.toISOString());
const date = generateNullable(instant.map((text) => text.slice(0, 10)));
const text = fc.string({
  minLength: 1,
  unit: fc.oneof(
    fc.constantFrom(
      '=',
      '+',
      '-',
      '@',
      "'",
      '"',
      ',',
      ';',
      ' ',
      '\t',
      '\n',
      '\r',
      'n/a',
      'e\u0301',
    ),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
});

const copy = fc
  .tuple(
    fc.oneof(
      fc.record({ itemId: fc.constantFrom(TEST_ITEMS.falcon, TEST_ITEMS.hanSolo) }),
      fc.record({ itemId: fc.constant(TEST_ITEMS.brick2x4), colorId, quantity }),
    ),
    fc.record({
      sealed: fc.boolean(),
      boxCondition: generateNullable(fc.constantFrom('none', 'poor', 'fair', 'good', 'mint')),
      instructionsPresent: flag,
      completeness: fc.constantFrom('complete', 'incomplete', 'unknown'),
      missingPartsNote: generateNullable(text),
      missingParts: fc.array(
        fc.record({
          itemId: fc.constantFrom(TEST_ITEMS.plate1x2, TEST_ITEMS.hanSolo),
          colorId,
          quantity,
        }),
        { maxLength: 3 },
      ),
      wearGrade: generateNullable(fc.integer({ min: 1, max: 5 })),
      yellowing: flag,
      stickersApplied: flag,
      isKeptBuilt: fc.boolean(),
      purchasePrice: price,
      purchaseCurrency: currency,
      purchaseDate: date,
      location: generateNullable(text),
      notes: fc.oneof(fc.constant(''), text),
      soldAt: date,
      salePrice: price,
      saleCurrency: currency,
      isSaleShared: fc.boolean(),
      createdAt: instant,
    }),
  )
  .map(([item, details]) => ({ ...item, ...details }));

/** Returns the stored fields of each copy, in an order that does not depend on ids. */
async function storeCopies(user, copies) {
  const records = copies.map((fields) => ({ ...fields, id: randomUUID(), updatedAt: UPDATED_AT }));
  const { body } = await user.put('/copies', { records });
  return body.results
    .map(({ record }) => JSON.stringify([copyFieldsSchema.parse(record), record.createdAt]))
    .sort();
}

it('restores every field of every copy when its export is imported', async () => {
  const importingUser = await server.signUp();

  await fc.assert(
    fc.asyncProperty(fc.array(copy, { minLength: 1, maxLength: 20 }), async (copies) => {
      const exportingUser = await server.signUp();
      const originalCopies = await storeCopies(exportingUser, copies);

      const { bytes } = await exportingUser.get('/exports/collection.csv');
      const { body } = await uploadImportFile(importingUser, 'collection', bytes);
      const importedCopies = body.rows.map((row) => ({ ...row, itemId: row.item.id }));

      expect(await storeCopies(importingUser, importedCopies)).toEqual(originalCopies);
    }),
    { seed: 20_270_111, numRuns: 40 },
  );
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=a\nb'])(
  'keeps the note %j as text',
  async (notes) => {
    const user = await server.signUp();
    await storeCopies(user, [{ itemId: TEST_ITEMS.falcon, notes }]);

    const response = await user.get('/exports/collection.csv');

    expect(response.text).toContain(`,"'${notes}",`);
  },
);

it('exports every copy of a collection that spans several pages', async () => {
  const user = await server.signUp();
  for (const itemId of Object.values(TEST_ITEMS).slice(0, 6)) {
    await storeCopies(user, Array(190).fill({ itemId }));
  }

  const response = await user.get('/exports/collection.csv');

  expect(response.text.trim().split('\r\n')).toHaveLength(1 + 6 * 190);
});

it('leaves out the copies of other users', async () => {
  await storeCopies(await server.signUp(), [{ itemId: TEST_ITEMS.falcon }]);
  const user = await server.signUp();

  const response = await user.get('/exports/collection.csv');

  expect(response.text).not.toContain('75192-1');
});
