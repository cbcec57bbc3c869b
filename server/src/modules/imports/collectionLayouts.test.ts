import { describe, expect, it } from 'vitest';

import { IMPORT_CATALOG, uploadImportFile } from '../../testing/importFiles';
import { importTestCatalog } from '../../testing/testCatalog';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer();
await importTestCatalog(server, IMPORT_CATALOG);
const user = await server.signUp();

async function previewFile(content) {
  return (await uploadImportFile(user, 'collection', content)).body;
}

describe('rows without a header', () => {
  it('keeps a name, year and price as notes instead of reading them as sets', async () => {
    const preview = await previewFile('10312\tJazz Club\t2023\t229.99\n21348\tDragon\t2024\t');

    expect(preview).toMatchObject({
      rows: [{ notes: 'Jazz Club, 2023, 229.99' }, { notes: 'Dragon, 2024' }],
      rowErrors: [],
    });
  });

  it('reads a second column of small numbers as quantities', async () => {
    const { rows } = await previewFile('10312,2\n21348,1');

    expect(rows).toMatchObject([{ quantity: 2 }, { quantity: 1 }]);
  });

  it('reads every cell of a grid of set numbers', async () => {
    const { rows } = await previewFile('10312, 21348\n10294, 10311');

    expect(rows).toHaveLength(4);
  });

  it.each([
    ['10312 (2)', 2],
    ['10312 Jazz Club (2023)', 1],
  ])('reads "%s" as quantity %i', async (text, quantity) => {
    expect((await previewFile(text)).rows).toMatchObject([{ quantity }]);
  });
});

describe('a Status column', () => {
  it('states the condition', async () => {
    const { rows } = await previewFile('Number,Status\n10312,Sealed');

    expect(rows).toMatchObject([{ sealed: true }]);
  });

  it('keeps any other text in the notes', async () => {
    const { rows } = await previewFile('Number,Status\n10312,Lent to Sam');

    expect(rows).toMatchObject([{ notes: 'Status: Lent to Sam' }]);
  });
});

it.each(['Yes', '12 March'])('does not count a copy as owned when Sold is "%s"', async (text) => {
  const preview = await previewFile(`Number,Sold\n10312,${text}\n21348,No`);

  expect(preview).toMatchObject({
    rows: [{ lineNumber: 3 }],
    rowErrors: [{ lineNumber: 2, code: 'missing_sale_date' }],
  });
});

it("does not read a marketplace's cost of 0 as a price", async () => {
  const item = '<ITEMTYPE>S</ITEMTYPE><ITEMID>10312-1</ITEMID><QTY>1</QTY><MYCOST>0.000</MYCOST>';

  const { rows } = await previewFile(`<INVENTORY><ITEM>${item}</ITEM></INVENTORY>`);

  expect(rows[0]).not.toHaveProperty('purchasePrice');
});

it('returns every row of a file that spans several batches, in order', async () => {
  const rowCount = 2_100;

  const { rows } = await previewFile(`Number\n${'10312-1\n'.repeat(rowCount)}`);

  expect(rows.map((row) => row.lineNumber)).toEqual(
    Array.from({ length: rowCount }, (_, index) => index + 2),
  );
});
