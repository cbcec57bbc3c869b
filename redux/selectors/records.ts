import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { RootState } from '@/redux/types';
import type { Copy, Moc, RecordsByType, RecordType, WishlistEntry } from '@/types/records';
import type { RecordEntry } from '@/types/sync';
import { getLiveRecord } from '@/utils/tombstones';

function haveSameElements<E>(first: E[], second: E[]): boolean {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}

/** The array keeps its identity when only a sync status or a tombstone changes. */
function createLiveRecordsSelector<T extends RecordType>(recordType: T) {
  return createSelector(
    [(state: RootState): Record<string, RecordEntry<T>> => state.records[recordType]],
    (entries) =>
      Object.values(entries)
        .map(getLiveRecord<RecordsByType[T]>)
        .filter((record) => record !== undefined),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: haveSameElements } },
  );
}

/** Includes sold copies. */
export const selectCopies = createLiveRecordsSelector('copy');
export const selectMocs = createLiveRecordsSelector('moc');
export const selectWishlistEntries = createLiveRecordsSelector('wishlistEntry');

export const selectUnsoldCopies = createSelector([selectCopies], (copies) =>
  copies.filter((copy) => copy.soldAt === null),
);

export function selectCopyById(state: RootState, id: string): Copy | undefined {
  return getLiveRecord<Copy>(state.records.copy[id]);
}

export function selectMocById(state: RootState, id: string): Moc | undefined {
  return getLiveRecord<Moc>(state.records.moc[id]);
}

const selectWishlistEntriesByItemId = createSelector(
  [selectWishlistEntries],
  (entries) => new Map(entries.map((entry) => [entry.itemId, entry])),
);

export function selectWishlistEntryByItemId(
  state: RootState,
  itemId: string,
): WishlistEntry | undefined {
  return selectWishlistEntriesByItemId(state).get(itemId);
}

/** By item id, the summed quantity of unsold copies. */
export const selectOwnedCounts = createSelector(
  [selectUnsoldCopies],
  (copies): ReadonlyMap<string, number> => {
    const ownedCounts = new Map<string, number>();
    for (const { itemId, quantity } of copies) {
      ownedCounts.set(itemId, (ownedCounts.get(itemId) ?? 0) + quantity);
    }
    return ownedCounts;
  },
);

export function selectOwnedCount(state: RootState, itemId: string): number {
  return selectOwnedCounts(state).get(itemId) ?? 0;
}
