import type { CatalogSnapshot } from '../catalog/catalogSnapshot';
import type { ItemSummary } from '../catalog/schemas';

export const UNKNOWN_COLOR_ID = -1;

export interface ItemQuantity {
  item: ItemSummary;
  colorId: number | null;
  quantity: number;
}

/** Visits the item if it is a part, and otherwise the parts that it contains. */
export function forEachPart(
  catalog: CatalogSnapshot,
  { item, colorId, quantity }: ItemQuantity,
  visitPart: (part: ItemSummary, colorId: number, quantity: number) => void,
): void {
  if (item.type === 'part') {
    visitPart(item, colorId ?? UNKNOWN_COLOR_ID, quantity);
    return;
  }
  catalog.forEachContainedPart(item.id, (part, partColorId, partQuantity) =>
    visitPart(part, partColorId, partQuantity * quantity),
  );
}
