import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import { TEST_CATALOG_FILES } from '../../testing/testCatalogFiles';
import { startTestServer } from '../../testing/testServer';
import { createItemId } from './itemId';

const server = await startTestServer();
const packIds = Array.from({ length: 55 }, (_, index) => 100 + index);
await importTestCatalog(server, {
  sets:
    TEST_CATALOG_FILES.sets +
    '8683-1,Tribal Hunter,2010,4,6,\n' +
    packIds.map((id) => `${id}-1,Plate Pack,${1860 + id},3,1,`).join('\n'),
  minifigs: `${TEST_CATALOG_FILES.minifigs}fig-000200,Tribal Hunter,4,`,
  inventories:
    TEST_CATALOG_FILES.inventories +
    '7,1,8683-1\n' +
    packIds.map((id) => `${id},1,${id}-1`).join('\n'),
  inventory_minifigs: `${TEST_CATALOG_FILES.inventory_minifigs}7,fig-000200,1`,
  inventory_parts:
    TEST_CATALOG_FILES.inventory_parts + packIds.map((id) => `${id},3710,4,1,False,`).join('\n'),
});

async function getItem(itemId: string) {
  return (await server.guest.get(`/catalog/${itemId}`)).body;
}

describe('GET /catalog/:id', () => {
  it("lists a set's minifigs, parts and spares", async () => {
    const { contents } = await getItem(TEST_ITEMS.falcon);

    expect(
      contents.map((row) => [row.item.number, row.colorId, row.quantity, row.isSpare]),
    ).toEqual([
      ['fig-000100', null, 2, false],
      ['3001', 71, 10, false],
      ['3001', 4, 4, false],
      ['3023', 0, 6, false],
      ['3023', 0, 1, true],
    ]);
  });

  it('shows each part in the color that the set holds', async () => {
    const { contents } = await getItem(TEST_ITEMS.falcon);

    const grayBrickRow = contents.find((row) => row.colorId === 71);
    expect(grayBrickRow.imageUrl).toBe('https://images.example/3001-71.jpg');
  });

  it('lists the sets inside a set', async () => {
    const { contents } = await getItem(TEST_ITEMS.completeSeries);

    expect(contents).toMatchObject([{ item: { id: TEST_ITEMS.detectiveBox }, quantity: 1 }]);
  });

  it('returns no contents for a set without an inventory', async () => {
    expect((await getItem(TEST_ITEMS.frenchCafe)).contents).toEqual([]);
  });

  it('lists the sets that hold a part, newest first, with the quantity across colors', async () => {
    const { appearances } = await getItem(TEST_ITEMS.brick2x4);

    expect(appearances.items.map(({ item, quantity }) => [item.number, quantity])).toEqual([
      ['75355-1', 2],
      ['75192-1', 14],
    ]);
  });

  it("lists a part's colors, most common first", async () => {
    const { colorVariants } = await getItem(TEST_ITEMS.brick2x4);

    expect(colorVariants.map(({ colorId }) => colorId)).toEqual([4, 71]);
  });

  it('has a value range for both grades in the requested currency', async () => {
    const { body } = await server.guest.get(`/catalog/${TEST_ITEMS.falcon}?currency=EUR`);

    expect(body.valueRanges).toMatchObject([
      { grade: 'used', currency: 'EUR' },
      { grade: 'new_sealed', currency: 'EUR' },
    ]);
  });

  it("lists a figure's bag codes and series", async () => {
    const item = await getItem(TEST_ITEMS.detective);

    expect(item.bagCodes).toContain('6472866');
    expect(item.series).toEqual({ number: '71045', name: 'Series 25' });
  });

  it.each([
    ['a figure to its boxed set', TEST_ITEMS.detective, ['71045-1']],
    ['a boxed set to its figure', TEST_ITEMS.detectiveBox, ['fig-014655']],
    ['a figure from before bag codes', createItemId('minifig', 'fig-000200'), ['8683-1']],
    ['nothing to an ordinary set with one figure', TEST_ITEMS.xWing, []],
    ['nothing to an ordinary figure', TEST_ITEMS.hanSolo, []],
  ])('links %s', async (_, itemId, expectedNumbers) => {
    const { counterparts } = await getItem(itemId);

    expect(counterparts.map(({ number }) => number)).toEqual(expectedNumbers);
  });

  it('answers 404 for an unknown id', async () => {
    expect((await server.guest.get(`/catalog/${randomUUID()}`)).status).toBe(404);
  });

  it('answers 400 for an id that is not a UUID', async () => {
    expect((await server.guest.get('/catalog/75192-1')).status).toBe(400);
  });
});

describe('GET /catalog/:id/appearances', () => {
  it("continues the detail's first page", async () => {
    const { appearances } = await getItem(TEST_ITEMS.plate1x4);

    const { body } = await server.guest.get(
      `/catalog/${TEST_ITEMS.plate1x4}/appearances?cursor=${appearances.nextCursor}`,
    );

    expect(body.items.map(({ item }) => item.year)).toEqual([1965, 1964, 1963, 1962, 1961, 1960]);
    expect(body).toMatchObject({ nextCursor: null, totalCount: 56 });
  });
});
