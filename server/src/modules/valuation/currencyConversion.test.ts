import { expect, it } from 'vitest';

import { convertPrice } from './currencyConversion';

const RATE_TABLE = new Map([
  [
    'USD',
    [
      { date: '2026-01-02', unitsPerEuro: 1.25 },
      { date: '2026-01-05', unitsPerEuro: 1.5 },
    ],
  ],
  ['DKK', [{ date: '2026-01-02', unitsPerEuro: 7.5 }]],
]);

function convertToDollars(amount, currency, date) {
  return convertPrice({ amount, currency, date }, 'USD', RATE_TABLE);
}

it('uses the rate of the same date', () => {
  expect(convertToDollars(100, 'EUR', '2026-01-05')).toBe(150);
});

it('uses the latest earlier rate on a weekend', () => {
  expect(convertToDollars(100, 'EUR', '2026-01-04')).toBe(125);
});

it('converts between two currencies through the euro', () => {
  expect(convertToDollars(750, 'DKK', '2026-01-02')).toBe(125);
});

it('needs no rate for a price in the target currency', () => {
  expect(convertToDollars(100, 'USD', '1990-01-01')).toBe(100);
});

it('returns null before the first rate', () => {
  expect(convertToDollars(100, 'EUR', '2026-01-01')).toBeNull();
});

it('returns null for a currency without rates', () => {
  expect(convertToDollars(100, 'ARS', '2026-01-05')).toBeNull();
});
