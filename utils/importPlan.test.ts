import {
  buildImportPreview,
  buildImportRow,
  buildImportRowError,
} from '@/dev/testing/buildImportPreview';
import { buildItem } from '@/dev/testing/buildItem';

import {
  createImportPlan,
  createOwnershipPredicate,
  getSuggestedFix,
  NO_IMPORT_CHOICES,
} from './importPlan';

const item = buildItem();
const part = buildItem({ type: 'part' });
const isNeverExisting = () => false;

function fixFirstError(preview) {
  const [{ key }] = createImportPlan(preview, NO_IMPORT_CHOICES, isNeverExisting).unresolved;
  return { ...NO_IMPORT_CHOICES, fixes: { [key]: { item, colorId: null, quantity: 1 } } };
}

describe('createImportPlan', () => {
  it('keeps a fix when an answer changes the other values of its row', () => {
    const choices = fixFirstError(buildImportPreview({ rowErrors: [buildImportRowError()] }));
    const rowErrors = [buildImportRowError({ purchaseDate: '2024-02-01' })];

    const plan = createImportPlan(buildImportPreview({ rowErrors }), choices, isNeverExisting);

    expect(plan.selectedRows).toMatchObject([{ item, purchaseDate: '2024-02-01' }]);
  });

  it('tells equal rows of one pasted line apart', () => {
    const preview = buildImportPreview({
      rowErrors: [buildImportRowError(), buildImportRowError()],
    });

    const plan = createImportPlan(preview, fixFirstError(preview), isNeverExisting);

    expect(plan.unresolved).toHaveLength(1);
  });

  it('skips a fixed row whose item is already owned', () => {
    const preview = buildImportPreview({ rowErrors: [buildImportRowError()] });

    const plan = createImportPlan(preview, fixFirstError(preview), () => true);

    expect(plan).toMatchObject({ existing: [{ isSelected: false }], selectedRows: [] });
  });
});

describe('getSuggestedFix', () => {
  it.each([
    ['one of several variants', { code: 'ambiguous_item', suggestions: [item, buildItem()] }],
    ['a spare part', { code: 'spare_part', suggestions: [part], colorId: 4 }],
    ['a part without a color', { suggestions: [part] }],
    ['a row without a quantity', { suggestions: [item], quantity: null }],
  ])('leaves %s to the user', (_description, overrides) => {
    expect(getSuggestedFix(buildImportRowError(overrides))).toBeNull();
  });
});

describe('createOwnershipPredicate', () => {
  it('does not count a part in another color as owned', () => {
    const isOwned = createOwnershipPredicate([{ itemId: part.id, colorId: 4 }], []);

    expect(isOwned(buildImportRow({ item: part, colorId: 1 }))).toBe(false);
  });

  it('compares a wanted row with the wishlist and not with the copies', () => {
    const isOwned = createOwnershipPredicate([{ itemId: item.id, colorId: null }], []);

    expect(isOwned(buildImportRow({ item, isWishlist: true }))).toBe(false);
  });
});
