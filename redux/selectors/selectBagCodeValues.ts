import { createSelector } from '@reduxjs/toolkit';
import { uniqBy } from 'es-toolkit';

import type { Valuation } from '@/redux/api/generated/studshelfApi';
import { selectOwnedCounts } from '@/redux/selectors/records';
import { selectBagCodeEntries } from '@/redux/slices/bagCodesSlice';
import type { RootState } from '@/redux/types';

const selectUnvaluedEntries = createSelector(
  [selectBagCodeEntries, (_state: RootState, valuation: Valuation) => valuation],
  (entries, { currency, items }) => {
    const valuedItemIds = new Set(items.map(({ itemId }) => itemId));
    return uniqBy(entries ?? [], ({ item }) => item.id).filter(
      ({ item, valueRanges }) =>
        !valuedItemIds.has(item.id) && valueRanges.every((range) => range.currency === currency),
    );
  },
);

/** The ranges of the owned figures that `valuation` lacks, such as those scanned while offline. */
export const selectBagCodeValues = createSelector(
  [selectUnvaluedEntries, selectOwnedCounts],
  (entries, ownedCounts): Valuation['items'] =>
    entries
      .filter(({ item }) => ownedCounts.has(item.id))
      .map(({ item, valueRanges }) => ({ itemId: item.id, valueRanges })),
);
