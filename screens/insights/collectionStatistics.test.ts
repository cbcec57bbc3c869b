import { buildCopy } from '@/dev/testing/buildCopy';
import { buildItem } from '@/dev/testing/buildItem';
import { buildValuation } from '@/dev/testing/buildValuation';
import { indexValuation } from '@/utils/valuation';

import { calculateCollectionStatistics } from './collectionStatistics';

const ITEMS = [10, 20, 30, 40, 50, 60, 70].map((amount) =>
  buildItem({ theme: `Theme ${amount}`, pieces: amount }),
);
const VALUATION = indexValuation(
  buildValuation(ITEMS.map((item) => ({ item, used: [item.pieces, item.pieces * 2] }))),
);

const calculateStatistics = (copies) =>
  calculateCollectionStatistics(copies.map(buildCopy), VALUATION);

it('compares paid and value over only the copies that have both', () => {
  const purchase = { purchasePrice: '15.00', purchaseCurrency: 'USD' };

  const { paidComparison } = calculateStatistics([
    { item: ITEMS[0], ...purchase },
    { item: ITEMS[1] },
    purchase,
  ]);

  expect(paidComparison).toEqual({ paidAmount: 15, value: { low: 10, high: 20 }, copyCount: 1 });
});

it('compares a gift, whose price is 0', () => {
  const { paidComparison } = calculateStatistics([
    { item: ITEMS[0], purchasePrice: '0', purchaseCurrency: 'USD' },
  ]);

  expect(paidComparison).toMatchObject({ paidAmount: 0, copyCount: 1 });
});

it('merges the least valuable themes into one row', () => {
  const { themeValues } = calculateStatistics(ITEMS.map((item) => ({ item })));

  expect(themeValues.slice(4)).toEqual([
    { label: 'Theme 30', value: { low: 30, high: 60 }, copyCount: 1 },
    { label: '2 other themes', value: { low: 30, high: 60 }, copyCount: 2 },
  ]);
});

it('lists the most valuable unsold copy first', () => {
  const { mostValuableCopies } = calculateStatistics([
    { item: ITEMS[0] },
    { item: ITEMS[2] },
    { item: ITEMS[6], soldAt: '2026-01-01' },
  ]);

  expect(mostValuableCopies.map(({ value }) => value.low)).toEqual([30, 10]);
});

it('keeps the 20 most valuable copies', () => {
  const copies = Array.from({ length: 30 }, (_, index) => ({
    item: ITEMS[0],
    quantity: index + 1,
  }));

  const { mostValuableCopies } = calculateStatistics(copies);

  expect(mostValuableCopies.map(({ copy }) => copy.quantity)).toEqual(
    Array.from({ length: 20 }, (_, index) => 30 - index),
  );
});

it('counts the pieces of sets and lots, less missing parts', () => {
  const { pieces } = calculateStatistics([
    { item: ITEMS[6], missingParts: [{ itemId: 'part', colorId: 0, quantity: 3 }] },
    { item: buildItem({ type: 'part', pieces: null }), quantity: 100 },
    { item: buildItem({ pieces: null }) },
  ]);

  expect(pieces).toEqual({ amount: 167, copyCount: 2 });
});
