import { expect, it } from 'vitest';

import { IMPORT_CATALOG, readFixture, uploadImportFile } from '../../testing/importFiles';
import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer();
await importTestCatalog(server, IMPORT_CATALOG);

function exportParts(format, parts) {
  return server.guest.post(`/exports/parts?format=${format}`, { parts });
}

function listTagValues(xml, tag) {
  return [...xml.matchAll(new RegExp(`<${tag}>(.*?)</${tag}>`, 'g'))].map(([, value]) => value);
}

it('writes a Rebrickable list in the numbers of the catalog', async () => {
  const parts = [{ partItemId: TEST_ITEMS.brick2x4, colorId: 4, quantity: 15 }];

  const response = await exportParts('rebrickable-csv', parts);

  expect(response.text).toBe('Part,Color,Quantity\r\n3001,4,15\r\n');
});

it('gives an imported wanted list its BrickLink numbers back', async () => {
  const wantedList = readFixture('bricklink-wanted-list.xml');
  const { body } = await uploadImportFile(await server.signUp(), 'parts', wantedList);
  const parts = body.rows.map(({ item, colorId, quantity }) => ({
    partItemId: item.id,
    colorId,
    quantity,
  }));

  const { text } = await exportParts('bricklink-xml', parts);

  expect(listTagValues(text, 'ITEMID')).toEqual(['25269', '3001', '3068', '4073']);
  expect(listTagValues(text, 'COLOR')).toEqual(['150', '5', '86', '11']);
});

it('merges parts that share a BrickLink number', async () => {
  const { text } = await exportParts('bricklink-xml', [
    { partItemId: TEST_ITEMS.brick2x4MoldVariant, colorId: 4, quantity: 2 },
    { partItemId: TEST_ITEMS.minifigHead, colorId: 4, quantity: 3 },
  ]);

  expect(listTagValues(text, 'MINQTY')).toEqual(['5']);
});

it('names a color that BrickLink has no number for in the remarks', async () => {
  const parts = [{ partItemId: TEST_ITEMS.brick2x4, colorId: 47, quantity: 1 }];

  const { text } = await exportParts('bricklink-xml', parts);

  expect(listTagValues(text, 'REMARKS')).toEqual(['Trans-Clear']);
});

it('writes a missing minifig with its BrickLink type', async () => {
  const parts = [{ partItemId: TEST_ITEMS.detective, colorId: null, quantity: 1 }];

  const { text } = await exportParts('bricklink-xml', parts);

  expect(text).toMatch(/<ITEMTYPE>M<\/ITEMTYPE>\s*<ITEMID>col424</);
});

it('refuses a part that is not in the catalog', async () => {
  const parts = [{ partItemId: crypto.randomUUID(), colorId: 4, quantity: 1 }];

  const response = await exportParts('rebrickable-csv', parts);

  expect(response.body.error.code).toBe('unknown_item');
});
