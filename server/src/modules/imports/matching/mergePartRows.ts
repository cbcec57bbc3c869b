import type { ImportRow } from '../schemas';

/** Adds up rows of the same part and color. The merged row keeps the first line number. */
export function mergePartRows(rows: readonly ImportRow[]): ImportRow[] {
  const rowsByKey = new Map<string, ImportRow>();
  for (const row of rows) {
    const key = `${row.colorId} ${row.item.number}`;
    const firstRow = rowsByKey.get(key);
    rowsByKey.set(
      key,
      firstRow ? { ...firstRow, quantity: firstRow.quantity + row.quantity } : row,
    );
  }
  return [...rowsByKey.values()];
}
