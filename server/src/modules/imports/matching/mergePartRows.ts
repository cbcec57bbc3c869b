import { forEachInSlices } from '../../catalog/forEachInSlices';
import type { ImportRow } from '../schemas';

/** Adds up rows of the same part and color. The merged row keeps the first line number. */
export async function mergePartRows(rows: readonly ImportRow[]): Promise<ImportRow[]> {
  const rowsByKey = new Map<string, ImportRow>();
  await forEachInSlices(rows, (row) => {
    const key = `${row.colorId} ${row.item.number}`;
    const firstRow = rowsByKey.get(key);
    rowsByKey.set(
      key,
      firstRow ? { ...firstRow, quantity: firstRow.quantity + row.quantity } : row,
    );
  });
  return [...rowsByKey.values()];
}
