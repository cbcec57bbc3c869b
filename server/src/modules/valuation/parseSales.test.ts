import { expect, it } from 'vitest';

import { parseSales } from './parseSales';

const HEADER = 'type,number,grade,price,currency,sold_at,source';

it.each([
  ['a clean file', `${HEADER}\nset,10497-1,new_sealed,1234.50,EUR,2026-12-31,auction`],
  [
    'a spreadsheet with a title, reordered columns and decimal commas',
    'Sales\n\nSource;Sold at;Currency;Price;Grade;Number;Type\nauction;31.12.2026;eur;1.234,50 €;New sealed;10497-1;SET',
  ],
])('reads %s', (_description, text) => {
  expect(parseSales(text)).toMatchObject([
    {
      type: 'set',
      number: '10497-1',
      grade: 'new_sealed',
      price: 1234.5,
      currency: 'EUR',
      soldAt: '2026-12-31',
      source: 'auction',
    },
  ]);
});

it('names a missing column', () => {
  expect(() => parseSales('type,number,grade,price,currency,source\n')).toThrow(
    'line 1: header has no column sold_at',
  );
});

it.each([
  ['box,1-1,used,10,USD,2026-12-31,shop', 'type "box" is not one of'],
  ['set,,used,10,USD,2026-12-31,shop', 'number "" is empty'],
  ['set,1-1,mint,10,USD,2026-12-31,shop', 'grade "mint" is not one of'],
  ['set,1-1,used,-10,USD,2026-12-31,shop', 'price "-10" is invalid'],
  ['set,1-1,used,1.234,USD,2026-12-31,shop', 'price "1.234" has two readings'],
  ['set,1-1,used,€10,USD,2026-12-31,shop', `price "€10" is not in the row's currency`],
  ['set,1-1,used,9999999999,USD,2026-12-31,shop', 'price "9999999999" exceeds'],
  ['set,1-1,used,10,50,USD,2026-12-31,shop', 'row has 8 cells'],
  ['set,1-1,used,10,$,2026-12-31,shop', 'currency "$" is not an ISO 4217 code'],
  ['set,1-1,used,10,USD,01/02/2026,shop', 'sold_at "01/02/2026" has two readings'],
  ['set,1-1,used,10,USD,2026-12-31', 'source "" must have'],
  ['set,1-1,used,10,USD,2026-12-31,Community', 'source "Community" is reserved'],
])('rejects the row %s', (line, expectedMessage) => {
  expect(() => parseSales(`${HEADER}\n${line}`)).toThrow(`line 2: ${expectedMessage}`);
});
