import { sumBy } from 'es-toolkit';

import type { CatalogSnapshot } from '../catalog/catalogSnapshot';
import type { ItemSummary } from '../catalog/schemas';
import { requireItem } from '../sync/fieldChecks';
import { forEachPart, UNKNOWN_COLOR_ID, type ItemQuantity } from './forEachPart';
import { PartStock } from './PartStock';
import type { AvailableCopy } from './repository';
import type { ColorMatch, PartCoverage, PartCoverageRow } from './schemas';

/** The catalog's "[No Color/Any Color]". */
const ANY_COLOR_ID = 9999;

interface CoverageRequest {
  requiredItems: ItemQuantity[];
  availableCopies: AvailableCopy[];
  colorMatch: ColorMatch;
}

function getRowKey(part: ItemSummary, colorId: number): string {
  return `${part.id}:${colorId}`;
}

/** Returns one row for each part and color in `items`, with nothing owned yet. */
function listPartRows(
  catalog: CatalogSnapshot,
  items: ItemQuantity[],
): Map<string, PartCoverageRow> {
  const rowByKey = new Map<string, PartCoverageRow>();
  for (const root of items) {
    forEachPart(catalog, root, (item, colorId, quantity) => {
      const key = getRowKey(item, colorId);
      const requiredQuantity = (rowByKey.get(key)?.requiredQuantity ?? 0) + quantity;
      rowByKey.set(key, {
        item,
        colorId,
        requiredQuantity,
        ownedQuantity: 0,
        missingQuantity: requiredQuantity,
      });
    });
  }
  return rowByKey;
}

function addCopyToStock(catalog: CatalogSnapshot, stock: PartStock, copy: AvailableCopy): void {
  const item = requireItem(catalog, copy.itemId);
  if (item.type === 'part') {
    stock.addPart(item, copy.colorId ?? UNKNOWN_COLOR_ID, copy.quantity);
    return;
  }
  if (copy.sealed) {
    return;
  }
  if (copy.missingParts.length === 0) {
    stock.addInventory(item);
    return;
  }

  // Subtracted within the copy, so that its missing parts never cancel another copy's.
  const missingItems = copy.missingParts.map((row) => ({
    ...row,
    item: requireItem(catalog, row.itemId),
  }));
  const missingRowByKey = listPartRows(catalog, missingItems);
  for (const [key, row] of listPartRows(catalog, [{ item, colorId: null, quantity: 1 }])) {
    const missingQuantity = missingRowByKey.get(key)?.requiredQuantity ?? 0;
    stock.addPart(row.item, row.colorId, Math.max(row.requiredQuantity - missingQuantity, 0));
  }
}

function addOwnedQuantity(row: PartCoverageRow, quantity: number): void {
  row.ownedQuantity += quantity;
  row.missingQuantity -= quantity;
}

export function calculatePartCoverage(
  catalog: CatalogSnapshot,
  { requiredItems, availableCopies, colorMatch }: CoverageRequest,
): PartCoverage {
  const parts = [...listPartRows(catalog, requiredItems).values()];
  const stock = new PartStock(
    catalog,
    parts.map((row) => row.item),
  );
  for (const copy of availableCopies) {
    addCopyToStock(catalog, stock, copy);
  }

  // Exact colors go first, so that a substitute never takes a piece that another row needs.
  for (const row of parts) {
    addOwnedQuantity(row, stock.takeColor(row.item, row.colorId, row.missingQuantity));
  }
  for (const row of parts) {
    if (colorMatch === 'any' || row.colorId === ANY_COLOR_ID) {
      addOwnedQuantity(row, stock.takeAnyColor(row.item, row.missingQuantity));
    }
  }

  return {
    requiredQuantity: sumBy(parts, (row) => row.requiredQuantity),
    ownedQuantity: sumBy(parts, (row) => row.ownedQuantity),
    parts,
  };
}
