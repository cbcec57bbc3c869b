import { buildCopy } from '@/dev/testing/buildCopy';
import { buildItem } from '@/dev/testing/buildItem';
import { buildValuation } from '@/dev/testing/buildValuation';

import {
  calculateCollectionTotals,
  calculatePaidTotal,
  calculateSalesTotals,
} from './collectionTotals';
import { indexValuation } from './valuation';

const SET = buildItem();
const MINIFIG = buildItem({ type: 'minifig' });
const PART = buildItem({ type: 'part' });
const KRONE_PURCHASE = {
  purchasePrice: '300',
  purchaseCurrency: 'DKK',
  purchaseDate: '2025-03-01',
};
const VALUATION = indexValuation(
  buildValuation(
    [
      { item: SET, used: [40, 65], sealed: [72, 95] },
      { item: MINIFIG, used: [5, 8] },
      { item: PART, used: [0.0125, 0.0375] },
    ],
    {
      convertedPrices: [
        { amount: '300.00', currency: 'DKK', date: '2025-03-01', convertedAmount: '42.00' },
      ],
    },
  ),
);

const calculateTotals = (...copies) => calculateCollectionTotals(copies.map(buildCopy), VALUATION);

describe('value', () => {
  it("sums the lows and the highs of each copy's grade", () => {
    expect(calculateTotals({ item: SET }, { item: SET, sealed: true }).value).toEqual({
      low: 112,
      high: 160,
    });
  });

  it('multiplies the unrounded range by the quantity of a lot', () => {
    expect(calculateTotals({ item: PART, quantity: 400 }).value).toEqual({ low: 5, high: 15 });
  });

  it('counts a copy without a range but adds nothing for it', () => {
    expect(calculateTotals({ item: MINIFIG }, { item: MINIFIG, sealed: true })).toMatchObject({
      value: { low: 5, high: 8 },
      valuedCopyCount: 1,
      copyCount: 2,
    });
  });

  it('leaves out sold copies', () => {
    expect(calculateTotals({ item: SET, soldAt: '2026-01-01' })).toMatchObject({
      value: null,
      copyCount: 0,
    });
  });

  it('counts a figure that is owned loose and inside a set once, beside the set', () => {
    expect(calculateTotals({ item: SET }, { item: MINIFIG })).toMatchObject({
      value: { low: 45, high: 73 },
      quantitiesByType: { set: 1, minifig: 1 },
    });
  });
});

describe('paid', () => {
  const calculatePaid = (copy) => calculatePaidTotal([buildCopy(copy)], VALUATION);

  it('uses the converted amount of a price in another currency', () => {
    expect(calculatePaid(KRONE_PURCHASE)).toEqual({ amount: 42, copyCount: 1 });
  });

  it('leaves out a foreign price that was edited after its conversion', () => {
    expect(calculatePaid({ ...KRONE_PURCHASE, purchasePrice: '900' }).copyCount).toBe(0);
  });

  it('counts a price of 0', () => {
    expect(calculatePaid({ purchasePrice: '0.00', purchaseCurrency: 'USD' })).toEqual({
      amount: 0,
      copyCount: 1,
    });
  });
});

it('takes the realized gain only from sold copies with both prices', () => {
  const sale = { soldAt: '2026-01-01', salePrice: '100.00', saleCurrency: 'USD' };
  const copies = [
    buildCopy({ ...sale, ...KRONE_PURCHASE }),
    buildCopy(sale),
    buildCopy(KRONE_PURCHASE),
  ];

  expect(calculateSalesTotals(copies, VALUATION)).toEqual({
    copyCount: 2,
    proceeds: { amount: 200, copyCount: 2 },
    gain: { amount: 58, copyCount: 1 },
  });
});
