import type { ItemSummary } from '@/redux/api/generated/studshelfApi';

export interface PartQuantity {
  item: ItemSummary;
  colorId: number | null;
  quantity: number;
}

/** Identifies a row: a parts list has one for each part and color. */
export function getPartKey(itemId: string, colorId: number | null): string {
  return `${itemId}:${colorId}`;
}

/** Adds up the rows with the same key, at the index of the first one. */
export function mergeEqualParts<Row extends PartQuantity>(rows: Row[]): Row[] {
  const rowByKey = new Map<string, Row>();
  for (const row of rows) {
    const key = getPartKey(row.item.id, row.colorId);
    const earlierRow = rowByKey.get(key);
    rowByKey.set(
      key,
      earlierRow ? { ...earlierRow, quantity: earlierRow.quantity + row.quantity } : row,
    );
  }
  return [...rowByKey.values()];
}
