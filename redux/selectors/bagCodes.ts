import { createSelector } from '@reduxjs/toolkit';

import type { BagCodeEntry } from '@/redux/api/generated/studshelfApi';
import { selectOwnedCounts } from '@/redux/selectors/records';
import { selectBagCodeEntries } from '@/redux/slices/bagCodesSlice';
import { selectBoxes } from '@/redux/slices/scanSessionSlice';
import type { RootState } from '@/redux/types';
import { getLookupCodes } from '@/utils/bagCodes';
import { addOwnership, buildSeriesProgress } from '@/utils/seriesProgress';

const selectEntriesByCode = createSelector(
  [selectBagCodeEntries],
  (entries) => new Map(entries?.map((entry) => [entry.code, entry])),
);

export function selectBagCodeEntry(state: RootState, text: string): BagCodeEntry | undefined {
  const entriesByCode = selectEntriesByCode(state);
  return getLookupCodes(text)
    .map((code) => entriesByCode.get(code))
    .find(Boolean);
}

/** Null until the bag code table has loaded. */
export const selectAllSeriesProgress = createSelector(
  [selectBagCodeEntries, selectOwnedCounts],
  (entries, ownedCounts) => entries && buildSeriesProgress(entries, ownedCounts),
);

export function selectSeriesProgress(state: RootState, seriesNumber: string) {
  return selectAllSeriesProgress(state)?.find(({ series }) => series.number === seriesNumber);
}

/** Entries come from the current table where possible, so values follow the display currency. */
export const selectScannedBoxes = createSelector(
  [selectBoxes, selectEntriesByCode, selectOwnedCounts],
  (boxes, entriesByCode, ownedCounts) =>
    addOwnership(
      boxes.map((box) => ({ ...box, entry: entriesByCode.get(box.entry.code) ?? box.entry })),
      ownedCounts,
    ),
);
