import { omit } from 'es-toolkit';

import type { ImportRow } from '@/types/imports';
import type { CopyDraft, MocPart, WishlistEntry, WishlistEntryDraft } from '@/types/records';
import { applySealedRule } from '@/utils/copyCondition';
import { joinDetails } from '@/utils/joinDetails';

export function getItemColorKey(itemId: string, colorId: number | null): string {
  return `${itemId} ${colorId}`;
}

/** Merges equal rows, which arise when the user corrects a row to a part that is listed already. */
export function createMocParts(rows: readonly ImportRow[]): MocPart[] {
  const partsByKey = new Map<string, MocPart>();
  for (const { item, colorId, quantity } of rows) {
    if (colorId !== null) {
      const key = getItemColorKey(item.id, colorId);
      const totalQuantity = (partsByKey.get(key)?.quantity ?? 0) + quantity;
      partsByKey.set(key, { item, partItemId: item.id, colorId, quantity: totalQuantity });
    }
  }
  return [...partsByKey.values()];
}

/** A lot of parts becomes one copy; three of a set become three copies. */
export function createCopyDrafts(rows: readonly ImportRow[]): CopyDraft[] {
  return rows
    .filter((row) => !row.isWishlist)
    .flatMap((row): CopyDraft[] => {
      const draft = applySealedRule(omit(row, ['lineNumber', 'isWishlist']));
      return row.item.type === 'part'
        ? [draft]
        : Array.from({ length: row.quantity }, () => ({ ...draft, colorId: null, quantity: 1 }));
    });
}

interface WishlistContext {
  wishlistEntries: readonly WishlistEntry[];
  getColorName: (colorId: number) => string | undefined;
  maxNotesLength: number;
}

/** The wishlist has one entry for an item, so its colors and quantities are kept in the notes. */
export function createWishlistDrafts(
  rows: readonly ImportRow[],
  { wishlistEntries, getColorName, maxNotesLength }: WishlistContext,
): WishlistEntryDraft[] {
  const listedItemIds = new Set(wishlistEntries.map(({ itemId }) => itemId));
  const newRows = rows.filter((row) => row.isWishlist && !listedItemIds.has(row.item.id));
  const draftsByItemId = new Map<string, WishlistEntryDraft>();
  for (const { item, colorId, quantity, notes } of newRows) {
    const line = joinDetails([
      quantity > 1 ? `×${quantity}` : undefined,
      colorId === null ? undefined : getColorName(colorId),
      notes,
    ]);
    const lines = [draftsByItemId.get(item.id)?.notes, line].filter(Boolean);
    draftsByItemId.set(item.id, { item, notes: lines.join('\n').slice(0, maxNotesLength) });
  }
  return [...draftsByItemId.values()];
}
