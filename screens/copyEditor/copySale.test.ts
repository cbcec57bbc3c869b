import { buildCopy } from '@/dev/testing/buildCopy';

import { buildSaleDrafts } from './copySale';

const SALE = { soldAt: '2026-01-05', salePrice: '4.00', saleCurrency: 'USD', isSaleShared: false };

it('marks the copy itself when the whole lot is sold', () => {
  const lot = buildCopy({ quantity: 3 });

  expect(buildSaleDrafts(lot, SALE, 3)).toEqual([{ ...lot, ...SALE }]);
});

it('leaves the id and the photos with the unsold part of a lot', () => {
  const lot = buildCopy({ quantity: 3, photoIds: ['photo'] });

  expect(buildSaleDrafts(lot, SALE, 1)).toMatchObject([
    { id: lot.id, quantity: 2, soldAt: null, photoIds: ['photo'] },
    { id: undefined, quantity: 1, ...SALE, photoIds: [] },
  ]);
});

it.each([
  ['10.00', ['6.67', '3.33']],
  ['0.00', ['0.00', '0.00']],
  [null, [null, null]],
])('splits a purchase price of %s without losing a cent', (purchasePrice, expectedPrices) => {
  const drafts = buildSaleDrafts(buildCopy({ quantity: 3, purchasePrice }), SALE, 1);

  expect(drafts.map((draft) => draft.purchasePrice)).toEqual(expectedPrices);
});
