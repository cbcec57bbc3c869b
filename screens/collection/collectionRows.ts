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

function createItemGroup({ item, itemId, createdAt }: Copy): ItemGroup {
  return {
    kind: 'item',
    key: itemId,
    item,
    copies: [],
    value: null,
    valuedCopyCount: 0,
    date: createdAt,
    amount: null,
  };
}

function groupCopiesByItem(copies: readonly Copy[], valuation: ValuationIndex): ItemGroup[] {
  const groupsByItemId = new Map<string, ItemGroup>();
  for (const copy of copies) {
    let group = groupsByItemId.get(copy.itemId);
    if (!group) {
      group = createItemGroup(copy);
      groupsByItemId.set(copy.itemId, group);
    }
    group.copies.push(copy);
    group.date = copy.createdAt > group.date ? copy.createdAt : group.date;
    const value = getCopyValue(copy, valuation);
    if (value) {
      group.value = addBounds(group.value, value);
      group.valuedCopyCount += 1;
      group.amount = (group.amount ?? 0) + value.high;
    }
  }
  return Array.from(groupsByItemId.values());
}

function compareByCreation(first: Copy, second: Copy): number {
  return compareKeys(first.createdAt, second.createdAt) || compareKeys(first.id, second.id);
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
    const lastCopy = group.copies.sort(compareByCreation)[group.copies.length - 1];
    for (const copy of group.copies) {
      rows.push({ kind: 'copy', key: copy.id, copy, isLast: copy === lastCopy });
    }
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
