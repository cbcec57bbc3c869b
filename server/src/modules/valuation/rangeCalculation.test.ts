import { describe, expect, it } from 'vitest';

import { subtractDays } from './calendarDates';
import { calculateRanges, getSaleWindows } from './rangeCalculation';

const CURRENT_DATE = '2027-01-11';

function buildSale({ amount = 10, ageInDays = 1, grade = 'used', sellerId = null } = {}) {
  const source = sellerId === null ? 'auction' : 'community';
  return {
    amount,
    currency: 'USD',
    date: subtractDays(CURRENT_DATE, ageInDays),
    grade,
    source,
    sellerId,
  };
}

const buildSalesAt = (amounts) => amounts.map((amount) => buildSale({ amount }));
const buildSalesAged = (agesInDays) => agesInDays.map((ageInDays) => buildSale({ ageInDays }));
const buildSharedSalesAt = (amounts) =>
  amounts.map((amount, index) => buildSale({ amount, sellerId: `seller-${index}` }));

function calculateUsedRange(sales, currency = 'USD') {
  return calculateRanges(sales, getSaleWindows(CURRENT_DATE), currency)[0];
}

describe('range bounds', () => {
  it('interpolates the 10th and 90th percentiles between ranks', () => {
    const range = calculateUsedRange(buildSalesAt([50, 10, 40, 20, 30]));

    expect(range).toMatchObject({ low: '14.00', high: '46.00', sampleSize: 5, windowDays: 90 });
  });

  it('keeps four decimals in the unit bounds', () => {
    const range = calculateUsedRange(buildSalesAt([0.01, 0.02, 0.03, 0.04, 0.05]));

    expect(range).toMatchObject({
      low: '0.01',
      unitLow: '0.0140',
      high: '0.05',
      unitHigh: '0.0460',
    });
  });

  it('rounds half a cent up', () => {
    expect(calculateUsedRange(buildSalesAt(Array(5).fill(1.005))).low).toBe('1.01');
  });

  it('rounds yen to whole units', () => {
    expect(calculateUsedRange(buildSalesAt([101, 202, 303, 404, 505]), 'JPY').low).toBe('141');
  });

  it('counts a price of 0 as a sale', () => {
    expect(calculateUsedRange(buildSalesAt([0, 0, 10, 10, 10])).low).toBe('0.00');
  });

  it('keeps sealed and used sales apart', () => {
    const sales = [...buildSalesAt([1, 2, 3, 4, 5]), buildSale({ grade: 'new_sealed' })];

    expect(calculateRanges(sales, getSaleWindows(CURRENT_DATE), 'USD')).toMatchObject([
      { grade: 'used', sampleSize: 5 },
      { grade: 'new_sealed', sampleSize: 1 },
    ]);
  });
});

describe('sale window', () => {
  it('holds the sales that are 0 to 90 days old', () => {
    const range = calculateUsedRange(buildSalesAged([-1, 0, 1, 2, 3, 90, 91]));

    expect(range).toMatchObject({ sampleSize: 5, windowDays: 90 });
  });

  it('widens to 365 days when the last 90 days have 4 sales', () => {
    const range = calculateUsedRange(buildSalesAged([1, 2, 3, 4, 365, 366]));

    expect(range).toMatchObject({ low: '10.00', sampleSize: 5, windowDays: 365 });
  });

  it('reports the 365-day count and no bounds below 5 sales', () => {
    const range = calculateUsedRange(buildSalesAged([1, 2, 200]));

    expect(range).toMatchObject({ low: null, high: null, sampleSize: 3, windowDays: 365 });
  });
});

describe('shared sales', () => {
  const IMPORTED_SALES = buildSalesAt([10, 20, 30, 40, 50]);

  it('ignores them until three users have shared one', () => {
    const range = calculateUsedRange([...IMPORTED_SALES, ...buildSharedSalesAt([30, 30])]);

    expect(range).toMatchObject({ sampleSize: 5, sources: ['auction'] });
  });

  it('counts them once three users have shared one', () => {
    const range = calculateUsedRange([...IMPORTED_SALES, ...buildSharedSalesAt([30, 30, 30])]);

    expect(range).toMatchObject({ sampleSize: 8, sources: ['auction', 'community'] });
  });

  it('counts only the latest sale of each user', () => {
    const sales = [
      ...buildSharedSalesAt([30, 30, 30, 30, 30]),
      ...[5, 6, 7].map((ageInDays) => buildSale({ amount: 50, ageInDays, sellerId: 'seller-0' })),
    ];

    expect(calculateUsedRange(sales)).toMatchObject({ sampleSize: 5, high: '30.00' });
  });

  it.each([1_000_000, 0])('leaves the range alone when one user shares a price of %d', (amount) => {
    const expectedRange = calculateUsedRange([
      ...IMPORTED_SALES,
      ...buildSharedSalesAt([28, 30, 32]),
    ]);

    const range = calculateUsedRange([
      ...IMPORTED_SALES,
      ...buildSharedSalesAt([28, 30, 32, amount]),
    ]);

    expect(range).toEqual(expectedRange);
  });

  it('accepts exactly half and twice the median', () => {
    const range = calculateUsedRange([
      ...IMPORTED_SALES,
      ...buildSharedSalesAt([14.99, 15, 60, 60.01]),
    ]);

    expect(range.sampleSize).toBe(7);
  });
});
