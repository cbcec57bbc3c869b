import type { CatalogSnapshot } from '../catalog/catalogSnapshot';
import type { ItemSummary } from '../catalog/schemas';

export const UNKNOWN_COLOR_ID = -1;

/** Real sets nest three deep. The limit ends the recursion if a catalog has a set inside itself. */
const MAX_NESTING_DEPTH = 6;

export interface ItemQuantity {
  item: ItemSummary;
  colorId: number | null;
  quantity: number;
}

type PartVisitor = (part: ItemSummary, colorId: number, quantity: number) => void;

/**
 * Visits the parts of an item, through its minifigs and its sets. Spares are left out: a set does
 * not need them, and a copy counts as complete without them.
 */
export function forEachPart(
  catalog: CatalogSnapshot,
  root: ItemQuantity,
  visitPart: PartVisitor,
): void {
  function visitRow({ item, colorId, quantity }: ItemQuantity, multiplier: number, depth: number) {
    if (item.type === 'part') {
      visitPart(item, colorId ?? UNKNOWN_COLOR_ID, quantity * multiplier);
    } else if (depth < MAX_NESTING_DEPTH) {
      for (const row of catalog.getContents(item.id)) {
        if (!row.isSpare) {
          visitRow(row, quantity * multiplier, depth + 1);
        }
      }
    }
  }
  visitRow(root, 1, 0);
}
