import { groupBy, uniqBy } from 'es-toolkit';

import type { BagCodeEntry } from '@/redux/api/generated/studshelfApi';
import type { ScannedBox, ScannedBoxWithOwnership, SeriesProgress } from '@/types/scanner';

type OwnedCounts = ReadonlyMap<string, number>;

/** The catalog lists a figure twice, as a minifig and as its boxed set; copies of both count. */
export function countOwnedCopies({ item, boxedSet }: BagCodeEntry, ownedCounts: OwnedCounts) {
  const boxedCount = boxedSet ? (ownedCounts.get(boxedSet.id) ?? 0) : 0;
  return (ownedCounts.get(item.id) ?? 0) + boxedCount;
}

/** Returns one checklist per series, newest first. An item with several codes appears once. */
export function buildSeriesProgress(
  entries: BagCodeEntry[],
  ownedCounts: OwnedCounts,
): SeriesProgress[] {
  const entriesBySeries = groupBy(entries, (entry) => entry.series.number);
  return uniqBy(entries, (entry) => entry.series.number)
    .map(({ series }) => {
      const checklist = uniqBy(entriesBySeries[series.number] ?? [], (entry) => entry.item.id).map(
        (entry) => ({ entry, ownedCount: countOwnedCopies(entry, ownedCounts) }),
      );
      const collectedCount = checklist.filter(({ ownedCount }) => ownedCount > 0).length;
      return { series, checklist, collectedCount };
    })
    .sort((first, second) => second.series.number.localeCompare(first.series.number));
}

/** Only the first box of an item that the user does not own is needed. */
export function addOwnership(
  boxes: ScannedBox[],
  ownedCounts: OwnedCounts,
): ScannedBoxWithOwnership[] {
  const firstBoxes = new Set(uniqBy(boxes, (box) => box.entry.item.id));
  return boxes.map((box) => {
    const ownedCount = countOwnedCopies(box.entry, ownedCounts);
    const isDuplicate = !firstBoxes.has(box);
    return { ...box, ownedCount, isDuplicate, isNeeded: ownedCount === 0 && !isDuplicate };
  });
}
