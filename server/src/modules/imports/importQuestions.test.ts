import { describe, expect, it } from 'vitest';

import { buildWorkbook, IMPORT_CATALOG, uploadImportFile } from '../../testing/importFiles';
import { importTestCatalog } from '../../testing/testCatalog';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer();
await importTestCatalog(server, IMPORT_CATALOG);
const user = await server.signUp();

async function previewFile(content, answers = {}) {
  return (await uploadImportFile(user, 'collection', content, answers)).body;
}

describe.each([
  {
    field: 'dateOrder',
    content: 'Number,Date\n10312,01/02/2024',
    defaultOption: null,
    answer: 'month_first',
    expectedRows: [{ purchaseDate: '2024-01-02' }],
  },
  {
    field: 'decimalSeparator',
    content: 'Number,Paid\n10312,€1.299',
    defaultOption: null,
    answer: ',',
    expectedRows: [{ purchasePrice: '1299.00' }],
  },
  {
    field: 'currency',
    content: 'Number,Paid\n10312,12.50',
    defaultOption: null,
    answer: 'DKK',
    expectedRows: [{ purchasePrice: '12.50', purchaseCurrency: 'DKK' }],
  },
  {
    field: 'newCondition',
    content: 'Number,Subtheme,Qty owned,Qty owned new\n10312-1,,3,2',
    defaultOption: 'opened',
    answer: 'sealed',
    expectedRows: [
      { quantity: 2, sealed: true },
      { quantity: 1, sealed: false },
    ],
  },
  {
    field: 'numbering',
    content: 'Item No,Color,Qty\n970c11,2,1',
    defaultOption: 'rebrickable',
    answer: 'bricklink',
    expectedRows: [{ item: { number: '970c03' }, colorId: 19 }],
  },
  {
    field: 'priceBasis',
    content: 'Number,Qty,Paid\n10312,2,€100',
    defaultOption: 'per_item',
    answer: 'total',
    expectedRows: [{ quantity: 2, purchasePrice: '50.00' }],
  },
  {
    field: 'listedPrice',
    content: `<BrickStoreXML><Inventory Currency="USD"><Item><ItemID>10312-1</ItemID>
      <ItemTypeID>S</ItemTypeID><Qty>1</Qty><Price>99.000</Price></Item></Inventory></BrickStoreXML>`,
    defaultOption: 'asking',
    answer: 'paid',
    expectedRows: [{ purchasePrice: '99.00' }],
  },
  {
    field: 'worksheet',
    content: buildWorkbook({ Home: [['Number'], [10312]], Attic: [['Number'], [21348]] }),
    defaultOption: 'Home',
    answer: 'Attic',
    expectedRows: [{ item: { number: '21348-1' } }],
  },
])('the question $field', ({ field, content, defaultOption, answer, expectedRows }) => {
  it('is asked', async () => {
    const { questions } = await previewFile(content);

    expect(questions).toMatchObject([{ field, selectedOption: defaultOption }]);
  });

  it('decides the rows once it is answered', async () => {
    const { rows } = await previewFile(content, { [field]: answer });

    expect(rows).toMatchObject(expectedRows);
  });
});

it('does not guess a date while its order is unanswered', async () => {
  const { rows } = await previewFile('Number,Date\n10312,01/02/2024');

  expect(rows[0].purchaseDate).toBeUndefined();
});

it('offers only dollar currencies for a dollar sign', async () => {
  const { questions } = await previewFile('Number,Paid\n10312,$5');

  expect(questions).toMatchObject([{ options: ['USD', 'CAD', 'AUD', 'NZD'], exampleText: '$5' }]);
});

it('takes the currency of a dollar sign from the header', async () => {
  const { rows } = await previewFile('Number,Paid (CAD)\n10312,$5');

  expect(rows[0].purchaseCurrency).toBe('CAD');
});

it('reports a price whose sign contradicts the answered currency', async () => {
  const { rowErrors } = await previewFile('Number,Paid\n10312,5\n21348,$5', { currency: 'EUR' });

  expect(rowErrors).toMatchObject([{ lineNumber: 3, code: 'invalid_price', notes: 'Paid: $5' }]);
});
