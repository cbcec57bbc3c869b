import { describe, expect, it } from 'vitest';

import {
  buildWorkbook,
  IMPORT_CATALOG,
  readFixture,
  uploadImportFile,
} from '../../testing/importFiles';
import { importTestCatalog } from '../../testing/testCatalog';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer();
await importTestCatalog(server, IMPORT_CATALOG);
const user = await server.signUp();

async function previewFile(content, answers = {}) {
  return (await uploadImportFile(user, 'collection', content, answers)).body;
}

function listQuantities({ rows }) {
  return rows.map((row) => [row.item.number, row.quantity]);
}

describe('Brickset', () => {
  it('reads an old export and leaves out a set with quantity 0', async () => {
    const preview = await previewFile(readFixture('brickset-2017.csv'));

    expect(preview).toMatchObject({
      format: 'brickset_sets',
      rows: [
        { lineNumber: 2, item: { number: '620-3' }, quantity: 2 },
        { lineNumber: 4, item: { number: '10182-1' }, quantity: 1, notes: 'Gift, box in the loft' },
      ],
      rowErrors: [],
      ignoredRowCount: 1,
    });
  });

  it('counts only loose minifigs, and widens an old minifig number', async () => {
    const preview = await previewFile(readFixture('brickset-minifigs.csv'));

    expect(listQuantities(preview)).toEqual([['fig-003983', 1]]);
  });

  it('suggests a minifig by name when its number is unknown', async () => {
    const { rowErrors } = await previewFile(readFixture('brickset-minifigs.csv'));

    expect(rowErrors).toMatchObject([
      { code: 'unknown_item', quantity: 2, suggestions: [{ number: 'fig-014655' }] },
    ]);
  });

  it('joins a number and its variant column', async () => {
    const preview = await previewFile('Number,Variant,Subtheme,QtyOwned\n620,3,,1');

    expect(listQuantities(preview)).toEqual([['620-3', 1]]);
  });

  it('lists a set that is both owned and wanted twice', async () => {
    const { rows } = await previewFile('Number,Subtheme,Qty owned,Qty wanted\n10312-1,,2,1');

    expect(rows).toMatchObject([
      { quantity: 2, isWishlist: false },
      { quantity: 1, isWishlist: true },
    ]);
  });
});

it('reads a Rebrickable set list and reports its unknown set', async () => {
  const preview = await previewFile(readFixture('rebrickable-sets.csv'));

  expect(preview).toMatchObject({
    format: 'rebrickable_sets',
    rows: [{ quantity: 1 }, { quantity: 3 }, { item: { number: 'McDR6US-1' }, quantity: 1 }],
    rowErrors: [{ lineNumber: 5, code: 'unknown_item', rawText: '99999999-1,1,True,1' }],
  });
});

it('reads the condition, price and date of BrickEconomy copies without a question', async () => {
  const preview = await previewFile(readFixture('brickeconomy-copies.csv'));

  expect(preview).toMatchObject({
    rows: [
      { sealed: false, completeness: 'complete', purchasePrice: '38.50', purchaseCurrency: 'EUR' },
      { sealed: true, purchasePrice: '1049.00', purchaseDate: '2025-07-04' },
      { sealed: false, completeness: 'incomplete' },
    ],
    questions: [],
  });
});

describe('BrickLink and BrickStore', () => {
  it('marks the rows of a wanted list for the wishlist', async () => {
    const { rows } = await previewFile(readFixture('bricklink-wanted-list.xml'));

    expect(rows.map((row) => row.isWishlist)).toEqual([true, true, true, true]);
  });

  it('multiplies the cost of a piece by the size of its lot', async () => {
    const { rows } = await previewFile(`<BrickStockXML><Inventory Currency="EUR"><Item>
      <ItemID>3004</ItemID><ItemTypeID>P</ItemTypeID><Qty>200</Qty><Cost>0.035</Cost>
      </Item></Inventory></BrickStockXML>`);

    expect(rows).toMatchObject([{ quantity: 200, purchasePrice: '7.00', purchaseCurrency: 'EUR' }]);
  });

  it('does not mistake instructions for their set', async () => {
    const { rowErrors } = await previewFile(
      '<INVENTORY><ITEM><ITEMTYPE>I</ITEMTYPE><ITEMID>10312-1</ITEMID><QTY>1</QTY></ITEM></INVENTORY>',
    );

    expect(rowErrors).toMatchObject([{ code: 'unsupported_item_type', suggestions: [] }]);
  });
});

describe('a spreadsheet', () => {
  it('is read in Windows-1252 with a title, semicolons and decimal commas', async () => {
    const { rows } = await previewFile(readFixture('spreadsheet-windows-1252.csv'));

    expect(rows).toMatchObject([
      {
        purchasePrice: '1199.90',
        purchaseCurrency: 'EUR',
        purchaseDate: '2023-12-24',
        location: 'Küche',
      },
      { quantity: 2, purchasePrice: '0.00', purchaseDate: '2024-04-01', location: '=Attic' },
      { item: { number: '10362-1' }, quantity: 1, purchasePrice: '79.99', location: 'Büro' },
    ]);
  });

  it('is read from a workbook with numeric and date cells', async () => {
    const workbook = buildWorkbook({
      Sets: [['My sets'], ['Set #', 'Paid €', 'Date'], [10312, 1.234, { dateSerial: 45383 }]],
    });

    const { rows } = await previewFile(workbook);

    expect(rows).toMatchObject([
      { lineNumber: 3, purchasePrice: '1.23', purchaseDate: '2024-04-01' },
    ]);
  });

  it('is read with full-width characters and no-break spaces', async () => {
    const { rows } = await previewFile(
      'Number,Paid（ＥＵＲ）,Location\n１０３１２,5,Top\u00A0shelf',
    );

    expect(rows).toMatchObject([{ purchaseCurrency: 'EUR', location: 'Top shelf' }]);
  });

  it('never gains a condition that it does not state', async () => {
    const { rows } = await previewFile('Number,Qty\n10312,1');

    expect(Object.keys(rows[0])).not.toContain('wearGrade');
  });

  it('keeps an unrecognized condition in the notes', async () => {
    const { rows } = await previewFile('Number,Condition,Notes\n10312,On display,Gift');

    expect(rows[0].notes).toBe('Gift\nCondition: On display');
  });

  it('names the columns that were not used', async () => {
    const { unusedColumns } = await previewFile('Number,Qty,Rating,Empty\n10312,1,5,');

    expect(unusedColumns).toEqual(['Rating']);
  });

  it('does not report its total as a row', async () => {
    const preview = await previewFile('Number,Qty\n10312,2\nTotal,2');

    expect(preview).toMatchObject({ rowErrors: [], ignoredRowCount: 1 });
  });

  it('reads a column "Owned" that holds marks and counts', async () => {
    const preview = await previewFile('Number,Owned\n10312,✓\n10294,\n21348,3');

    expect(listQuantities(preview)).toEqual([
      ['10312-1', 1],
      ['21348-1', 3],
    ]);
  });

  it('does not take a set with a color for a part', async () => {
    const preview = await previewFile('Set number,Colour\n10312,Red');

    expect(preview.rows).toMatchObject([{ item: { type: 'set' }, colorId: null }]);
  });

  it('sends a row whose status is wanted only to the wishlist', async () => {
    const { rows } = await previewFile('Number,Qty,Status\n10312,1,Wanted');

    expect(rows).toMatchObject([{ isWishlist: true }]);
  });

  it.each([
    ['invalid_quantity', 'Qty', 'a few'],
    ['invalid_price', 'Price', 'gift'],
    ['invalid_date', 'Bought on', '31/02/2024'],
    ['extra_cells', 'Price', '79,99'],
    ['missing_sale_date', 'Status', 'Sold'],
    ['text_too_long', 'Notes', 'a'.repeat(2001)],
  ])('reports %s and suggests the matched set', async (code, header, cell) => {
    const { rowErrors } = await previewFile(`Number,${header}\n10312,${cell}`);

    expect(rowErrors).toMatchObject([{ code, suggestions: [{ number: '10312-1' }] }]);
  });
});

describe('a set number without its suffix', () => {
  it('offers the variants when there are several', async () => {
    const { rowErrors } = await previewFile('71045');

    expect(rowErrors).toMatchObject([{ code: 'ambiguous_item', suggestions: [{}, {}] }]);
  });

  it('takes the variant that has the name of the row', async () => {
    const preview = await previewFile('Number,Name\n71045,film noir detective');

    expect(listQuantities(preview)).toEqual([['71045-1', 1]]);
  });
});

it.each(['10312, 21348,', '10312 21348', '- #10312 Jazz Club\r\n- 21348-1\r\n', '10312;21348 x1'])(
  'reads the pasted numbers %j',
  async (text) => {
    expect(listQuantities(await previewFile(text))).toEqual([
      ['10312-1', 1],
      ['21348-1', 1],
    ]);
  },
);

it('reads the quantity before a pasted number', async () => {
  expect(listQuantities(await previewFile('3x 10312'))).toEqual([['10312-1', 3]]);
});

it('stores nothing', async () => {
  await previewFile('10312');

  expect((await user.get('/copies')).body.records).toEqual([]);
});
