import type { GradeRange, ItemSummary } from '@/redux/api/generated/studshelfApi';
import type { Copy, WishlistEntry } from '@/types/records';
import {
  getCopyValue,
  getRealizedGain,
  getSaleAmount,
  type ValuationIndex,
} from '@/utils/valuation';
import { addBounds, type Bounds } from '@/utils/valueRanges';

import { compareKeys, sortEntries, type SortFields, type SortOrder } from './collectionSort';

export type CollectionRow = { key: string } & (
  | {
      kind: 'item';
      item: ItemSummary;
      copies: Copy[];
      value: Bounds | null;
      valuedCopyCount: number;
    }
  | { kind: 'copy'; copy: Copy; isLast: boolean }
  | { kind: 'wishlist'; entry: WishlistEntry; valueRanges: GradeRange[] | undefined }
  | { kind: 'sold'; copy: Copy; gain: number | null }
);

type ItemGroup = Extract<CollectionRow, { kind: 'item' }> & SortFields;

function groupCopiesByItem(copies: readonly Copy[], valuation: ValuationIndex): ItemGroup[] {
  const groupsByItemId = new Map<string, ItemGroup>();
  for (const copy of copies) {
    const { item, itemId, createdAt } = copy;
    const group = groupsByItemId.get(itemId) ?? {
      kind: 'item',
      key: itemId,
      item,
      copies: [],
      value: null,
      valuedCopyCount: 0,
      date: createdAt,
      amount: null,
    };
    const value = getCopyValue(copy, valuation);
    group.copies.push(copy);
    group.value = addBounds(group.value, value);
    group.valuedCopyCount += value ? 1 : 0;
    group.amount = group.value?.high ?? null;
    group.date = createdAt > group.date ? createdAt : group.date;
    groupsByItemId.set(itemId, group);
  }
  return [...groupsByItemId.values()];
}

/** An item and each of its copies are separate rows, so that a group of any size is virtualized. */
export function buildOwnedRows(
  copies: readonly Copy[],
  valuation: ValuationIndex,
  sortOrder: SortOrder,
): CollectionRow[] {
  const rows: CollectionRow[] = [];
  for (const group of sortEntries(groupCopiesByItem(copies, valuation), sortOrder)) {
    rows.push(group);
    group.copies.sort(
      (first, second) =>
        compareKeys(first.createdAt, second.createdAt) || compareKeys(first.id, second.id),
    );
    group.copies.forEach((copy, index) => {
      rows.push({ kind: 'copy', key: copy.id, copy, isLast: index === group.copies.length - 1 });
    });
  }
  return rows;
}

/** Returns the used range, or the sealed one for an item that has no used range. */
export function getWishlistValue(
  { itemId }: WishlistEntry,
  valuation: ValuationIndex,
): Bounds | null {
  const unitBounds = valuation.unitBoundsByItemId.get(itemId);
  return unitBounds?.used ?? unitBounds?.new_sealed ?? null;
}

export function buildWishlistRows(
  entries: readonly WishlistEntry[],
  valuation: ValuationIndex,
  sortOrder: SortOrder,
): CollectionRow[] {
  const rows = entries.map((entry) => ({
    kind: 'wishlist' as const,
    key: entry.id,
    entry,
    valueRanges: valuation.rangesByItemId.get(entry.itemId),
    item: entry.item,
    date: entry.createdAt,
    amount: getWishlistValue(entry, valuation)?.high ?? null,
  }));
  return sortEntries(rows, sortOrder);
}

export function buildSoldRows(
  copies: readonly Copy[],
  valuation: ValuationIndex,
  sortOrder: SortOrder,
): CollectionRow[] {
  const rows = copies.map((copy) => ({
    kind: 'sold' as const,
    key: copy.id,
    copy,
    gain: getRealizedGain(copy, valuation),
    item: copy.item,
    date: copy.soldAt ?? copy.createdAt,
    amount: getSaleAmount(copy, valuation),
  }));
  return sortEntries(rows, sortOrder);
}
