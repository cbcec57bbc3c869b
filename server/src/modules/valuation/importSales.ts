import { sortBy } from 'es-toolkit';
import { v5 as createUuidV5 } from 'uuid';

import type { Transaction } from '../../db/database';
import { upsertRows } from '../../db/upsertRows';
import { appendToGroup } from '../catalog/appendToGroup';
import type { CatalogSnapshot } from '../catalog/catalogSnapshot';
import type { SaleRow } from './parseSales';
import { countSaleObservations } from './saleRepository';
import { saleObservations } from './tables';

export interface SaleImportSummary {
  addedCount: number;
  alreadyStoredCount: number;
  unmatchedRows: SaleRow[];
}

/** A set number without its suffix matches only if the set has one variant. */
function findItemId(catalog: CatalogSnapshot, { type, number }: SaleRow): string | undefined {
  const item = catalog.findItemByNumber(type, number);
  if (item || type !== 'set') {
    return item?.id;
  }
  const variants = catalog.findSetVariants(number);
  return variants.length === 1 ? variants[0]?.id : undefined;
}

/**
 * An id derives from the row's content and from how many equal rows precede it. The same file
 * therefore gives the same ids again, while equal rows within it stay separate sales.
 */
function* buildObservations(rowsByItemId: Map<string, SaleRow[]>) {
  // MySQL inserts fastest in key order.
  for (const itemId of [...rowsByItemId.keys()].sort()) {
    const countsByContent = new Map<string, number>();
    const itemRows = sortBy(rowsByItemId.get(itemId) ?? [], ['soldAt']);
    for (const { grade, price, currency, soldAt, source } of itemRows) {
      const content = [grade, price, currency, soldAt, source].join();
      const equalRowCount = countsByContent.get(content) ?? 0;
      countsByContent.set(content, equalRowCount + 1);
      const id = createUuidV5(Buffer.from(`${equalRowCount},${content}`), itemId);
      yield { id, itemId, grade, price: String(price), currency, soldAt, source };
    }
  }
}

export async function importSales(
  transaction: Transaction,
  catalog: CatalogSnapshot,
  saleRows: SaleRow[],
): Promise<SaleImportSummary> {
  const rowsByItemId = new Map<string, SaleRow[]>();
  const unmatchedRows: SaleRow[] = [];
  for (const saleRow of saleRows) {
    const itemId = findItemId(catalog, saleRow);
    if (itemId === undefined) {
      unmatchedRows.push(saleRow);
    } else {
      appendToGroup(rowsByItemId, itemId, saleRow);
    }
  }

  const previousCount = await countSaleObservations(transaction);
  await upsertRows(transaction, saleObservations, buildObservations(rowsByItemId));
  const addedCount = (await countSaleObservations(transaction)) - previousCount;
  return {
    addedCount,
    alreadyStoredCount: saleRows.length - unmatchedRows.length - addedCount,
    unmatchedRows,
  };
}
