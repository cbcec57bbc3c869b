import { buildImportRow } from '@/dev/testing/buildImportPreview';
import { buildItem } from '@/dev/testing/buildItem';

import { createCopyDrafts, createMocParts, createWishlistDrafts } from './importDrafts';

const part = buildItem({ type: 'part' });
const wishlistContext = {
  wishlistEntries: [],
  getColorName: (colorId) => ({ 1: 'Blue', 4: 'Red' })[colorId],
  maxNotesLength: 2000,
};

it('makes one copy of each set in a row', () => {
  const drafts = createCopyDrafts([buildImportRow({ quantity: 2, location: 'Attic' })]);

  expect(drafts).toMatchObject([
    { quantity: 1, location: 'Attic' },
    { quantity: 1, location: 'Attic' },
  ]);
});

it('makes one lot of a row of parts', () => {
  const drafts = createCopyDrafts([buildImportRow({ item: part, colorId: 4, quantity: 250 })]);

  expect(drafts).toMatchObject([{ colorId: 4, quantity: 250 }]);
});

it('makes a sealed copy complete', () => {
  const [draft] = createCopyDrafts([buildImportRow({ sealed: true })]);

  expect(draft.completeness).toBe('complete');
});

it('keeps the colors of a wanted part in the notes of one wishlist entry', () => {
  const rows = [
    buildImportRow({ item: part, colorId: 4, quantity: 8, isWishlist: true }),
    buildImportRow({ item: part, colorId: 1, notes: 'roof', isWishlist: true }),
  ];

  const drafts = createWishlistDrafts(rows, wishlistContext);

  expect(drafts).toEqual([{ item: part, notes: '×8 · Red\nBlue · roof' }]);
});

it('makes no second wishlist entry for an item', () => {
  const rows = [buildImportRow({ item: part, isWishlist: true })];

  const drafts = createWishlistDrafts(rows, {
    ...wishlistContext,
    wishlistEntries: [{ itemId: part.id }],
  });

  expect(drafts).toEqual([]);
});

it('merges rows of the same part and color', () => {
  const row = buildImportRow({ item: part, colorId: 4, quantity: 3 });

  expect(createMocParts([row, row])).toMatchObject([{ partItemId: part.id, quantity: 6 }]);
});
