import { useMemo } from 'react';

import { useAppSelector } from '@/hooks/useAppSelector';
import { selectCopies, selectWishlistEntries } from '@/redux/selectors/records';
import type { Copy, WishlistEntry } from '@/types/records';
import type { ValuationIndex } from '@/utils/valuation';

import { filterByItem, filterCopies, type CollectionFilter } from './collectionFilter';
import {
  buildOwnedRows,
  buildSoldRows,
  buildWishlistRows,
  type CollectionRow,
} from './collectionRows';
import type { SortOrder } from './collectionSort';
import {
  summarizeOwnedCopies,
  summarizeSoldCopies,
  summarizeWishlist,
  type SegmentSummary,
} from './segmentSummary';

export type Segment = 'owned' | 'wishlist' | 'sold';

export interface SegmentContent {
  /** All of the segment's records, before the filter. */
  records: readonly (Copy | WishlistEntry)[];
  matchCount: number;
  /** The matching copies; none in the wishlist. */
  visibleCopies: Copy[];
  rows: CollectionRow[];
  summary: SegmentSummary;
}

export function useSegmentContent(
  segment: Segment,
  filter: CollectionFilter,
  sortOrder: SortOrder,
  valuation: ValuationIndex,
): SegmentContent {
  const copies = useAppSelector(selectCopies);
  const wishlistEntries = useAppSelector(selectWishlistEntries);

  // The rows have their own memo, so that sorting repeats neither the filter nor the totals.
  const { buildRows, ...content } = useMemo(() => {
    if (segment === 'wishlist') {
      const entries = filterByItem(wishlistEntries, filter);
      return {
        records: wishlistEntries,
        matchCount: entries.length,
        visibleCopies: [],
        summary: summarizeWishlist(entries, valuation),
        buildRows: (order: SortOrder) => buildWishlistRows(entries, valuation, order),
      };
    }
    const isSold = segment === 'sold';
    const records = copies.filter((copy) => (copy.soldAt !== null) === isSold);
    const visibleCopies = filterCopies(records, filter);
    return {
      records,
      matchCount: visibleCopies.length,
      visibleCopies,
      summary: (isSold ? summarizeSoldCopies : summarizeOwnedCopies)(visibleCopies, valuation),
      buildRows: (order: SortOrder) =>
        (isSold ? buildSoldRows : buildOwnedRows)(visibleCopies, valuation, order),
    };
  }, [segment, filter, valuation, copies, wishlistEntries]);
  const rows = useMemo(() => buildRows(sortOrder), [buildRows, sortOrder]);

  return { ...content, rows };
}
