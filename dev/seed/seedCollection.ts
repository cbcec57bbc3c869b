import type { CopyInput } from '@/redux/api/generated/studshelfApi';

import { pushRecords, SEED_TIMESTAMP, type SeedAccount } from './seedAccount';
import { getSampleItem, type SampleItems } from './seedCatalog';
import { getStableFraction } from './seedContext';
import { getTypicalPrice } from './seedSales';

type CopyFields = Partial<CopyInput>;

const SEALED: CopyFields = { sealed: true, boxCondition: 'mint', location: 'Loft, box 2' };
const DISPLAYED: CopyFields = {
  wearGrade: 1,
  boxCondition: 'good',
  completeness: 'complete',
  instructionsPresent: true,
  stickersApplied: true,
  yellowing: false,
  location: 'Study, top shelf',
};
const VINTAGE: CopyFields = {
  wearGrade: 4,
  boxCondition: 'none',
  completeness: 'unknown',
  instructionsPresent: false,
  yellowing: true,
  location: 'Basement',
};
const LOOSE: CopyFields = { wearGrade: 2, completeness: 'complete', location: 'Sorting drawers' };

const COPIES: [itemNumber: string, fields: CopyFields][] = [
  ['40567-1', SEALED],
  [
    '40567-1',
    {
      ...DISPLAYED,
      wearGrade: 3,
      completeness: 'incomplete',
      missingPartsNote: '1 green leaf, 1 quiver',
      notes: 'Found at a car boot sale. Small crease on the back of the box.',
    },
  ],
  ['10497-1', DISPLAYED],
  ['10305-1', SEALED],
  ['10326-1', SEALED],
  ['75192-1', { ...DISPLAYED, isKeptBuilt: true, location: 'Living room' }],
  ['21318-1', { ...DISPLAYED, wearGrade: 2 }],
  ['21325-1', DISPLAYED],
  ['21335-1', { ...SEALED, boxCondition: 'good' }],
  ['10270-1', DISPLAYED],
  ['10255-1', { ...DISPLAYED, wearGrade: 2, boxCondition: 'fair' }],
  ['10182-1', { ...VINTAGE, wearGrade: 3, instructionsPresent: true }],
  ['10281-1', { ...DISPLAYED, location: 'Kitchen window' }],
  ['10311-1', { ...DISPLAYED, purchasePrice: '0.00', notes: 'Birthday present' }],
  ['31120-1', { ...DISPLAYED, purchasePrice: '649.00', purchaseCurrency: 'DKK' }],
  ['42115-1', { ...DISPLAYED, purchaseCurrency: 'EUR' }],
  ['71741-1', DISPLAYED],
  ['21058-1', SEALED],
  ['60337-1', { ...DISPLAYED, wearGrade: 3, boxCondition: 'poor', location: 'Playroom' }],
  ['6990-1', VINTAGE],
  ['6285-1', { ...VINTAGE, wearGrade: 5, notes: 'Childhood set. Sails are faded.' }],
  ['6080-1', VINTAGE],
  ['71045-2', SEALED],
  ['fig-014655', LOOSE],
  ['fig-014652', SEALED],
  ['fig-014651', LOOSE],
  ['fig-014651', SEALED],
  ['fig-014649', LOOSE],
  ['fig-014647', LOOSE],
  ['fig-014645', LOOSE],
  ['fig-000020', VINTAGE],
  ['fig-001127', VINTAGE],
  ['fig-006861', { ...LOOSE, wearGrade: 3 }],
  ['3001', { ...LOOSE, colorId: 4, quantity: 120 }],
  ['3004', { ...LOOSE, colorId: 84, quantity: 60 }],
  ['3010', { ...LOOSE, colorId: 19, quantity: 12 }],
  ['3023', { ...LOOSE, colorId: 0, quantity: 250 }],
  ['3069b', { ...LOOSE, colorId: 15, quantity: 80 }],
  ['21309-1', { ...DISPLAYED, soldAt: '2026-09-12', salePrice: '210.00', saleCurrency: 'USD' }],
  ['10260-1', { ...SEALED, soldAt: '2026-11-03', salePrice: '385.00', saleCurrency: 'USD' }],
];

const WISHLIST_ITEM_NUMBERS = ['10294-1', '10316-1', '21348-1', '10312-1', 'fig-014650'];

export async function seedCollection(account: SeedAccount, items: SampleItems): Promise<void> {
  const copies = COPIES.map(([itemNumber, fields], index): CopyInput => {
    const item = getSampleItem(items, itemNumber);
    const discount = 0.55 + 0.4 * getStableFraction(`copy ${index}`);
    return {
      id: account.getRecordId(`copy ${index}`),
      itemId: item.id,
      updatedAt: SEED_TIMESTAMP,
      createdAt: new Date(Date.parse(SEED_TIMESTAMP) - index * 1000).toISOString(),
      purchasePrice: (getTypicalPrice(item) * discount * (fields.quantity ?? 1)).toFixed(2),
      purchaseCurrency: 'USD',
      purchaseDate: `2025-0${1 + (index % 9)}-${10 + (index % 18)}`,
      ...fields,
    };
  });
  await pushRecords(account, '/copies', copies);

  const wishlistEntries = WISHLIST_ITEM_NUMBERS.map((itemNumber) => ({
    id: account.getRecordId(`wishlist ${itemNumber}`),
    itemId: getSampleItem(items, itemNumber).id,
    updatedAt: SEED_TIMESTAMP,
  }));
  await pushRecords(account, '/wishlist', wishlistEntries);
}
