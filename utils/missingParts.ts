import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import type { Copy } from '@/types/records';

export interface MissingPartRow {
  item: ItemSummary;
  colorId: number | null;
  quantity: number;
}

export function getPartKey(itemId: string, colorId: number | null): string {
  return `${itemId}:${colorId}`;
}

export function listMissingParts({ missingParts, missingPartItems }: Copy): MissingPartRow[] {
  const itemById = new Map(missingPartItems.map((item) => [item.id, item]));
  return missingParts.flatMap(({ itemId, colorId, quantity }) => {
    const item = itemById.get(itemId);
    return item ? [{ item, colorId, quantity }] : [];
  });
}

/** Adds up the rows that have the same part and color, and keeps the order of their first use. */
export function mergeEqualParts<Row extends MissingPartRow>(rows: Row[]): Row[] {
  const rowByKey = new Map<string, Row>();
  for (const row of rows) {
    const key = getPartKey(row.item.id, row.colorId);
    rowByKey.set(key, { ...row, quantity: row.quantity + (rowByKey.get(key)?.quantity ?? 0) });
  }
  return [...rowByKey.values()];
}
