import { sortBy, sumBy, uniqBy } from 'es-toolkit';

import type { ContentRow } from '@/redux/api/generated/studshelfApi';
import type { Copy } from '@/types/records';
import { getPartKey, mergeEqualParts } from '@/utils/partQuantities';

export interface CheckRow extends ContentRow {
  key: string;
}

/** A row without an entry has not been checked. 0 means that all its pieces are there. */
export type MissingQuantityByKey = Record<string, number | undefined>;

/** Leaves out spares. Minifigs and sets come first, then parts by color and name. */
export function listCheckRows(contents: ContentRow[]): CheckRow[] {
  const rows = mergeEqualParts(contents.filter((row) => !row.isSpare)).map((row) => ({
    ...row,
    key: getPartKey(row.item.id, row.colorId),
  }));
  return sortBy(rows, [(row) => row.colorId ?? -Infinity, (row) => row.item.name]);
}

/** A copy with recorded missing parts starts from that result, so that only changes need a tap. */
export function getRecordedQuantities(
  { missingParts }: Copy,
  rows: CheckRow[],
): MissingQuantityByKey {
  if (missingParts.length === 0) {
    return {};
  }
  return Object.fromEntries([
    ...rows.map((row) => [row.key, 0]),
    ...missingParts.map((part) => [getPartKey(part.itemId, part.colorId), part.quantity]),
  ]);
}

export function calculateProgress(rows: CheckRow[], missingQuantities: MissingQuantityByKey) {
  const checkedRows = rows.filter((row) => missingQuantities[row.key] !== undefined);
  return {
    totalCount: sumBy(rows, (row) => row.quantity),
    checkedCount: sumBy(checkedRows, (row) => row.quantity),
    missingCount: sumBy(checkedRows, (row) => missingQuantities[row.key] ?? 0),
  };
}

export type CheckProgress = ReturnType<typeof calculateProgress>;
export type UncheckedRowState = 'present' | 'missing';

export function buildCheckResult(
  rows: CheckRow[],
  missingQuantities: MissingQuantityByKey,
  uncheckedRowState: UncheckedRowState,
): Pick<Copy, 'completeness' | 'missingParts' | 'missingPartItems'> {
  const missingRows = rows
    .map((row) => ({
      ...row,
      quantity: missingQuantities[row.key] ?? (uncheckedRowState === 'missing' ? row.quantity : 0),
    }))
    .filter((row) => row.quantity > 0);
  return {
    completeness: missingRows.length > 0 ? 'incomplete' : 'complete',
    missingParts: missingRows.map(({ item, colorId, quantity }) => ({
      itemId: item.id,
      colorId,
      quantity,
    })),
    missingPartItems: uniqBy(
      missingRows.map((row) => row.item),
      (item) => item.id,
    ),
  };
}
