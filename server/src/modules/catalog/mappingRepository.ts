import { and, eq, inArray } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { Database } from '../../db/database';
import { appendToGroup } from './appendToGroup';
import type { ItemType } from './schemas';
import { catalogColorMappings, catalogElements, catalogItemMappings } from './tables';
import type { ExternalSystem } from './tables';

const LOOKUP_BATCH_SIZE = 2_000;

export interface MappedItem {
  itemId: string;
  type: ItemType;
}

export type ColorMapping = typeof catalogColorMappings.$inferSelect;

/** Returns the items that another site's numbers stand for, by lowercased number. */
export async function findImportMappings(
  database: Database,
  { system, externalNumbers }: { system: ExternalSystem; externalNumbers: Iterable<string> },
): Promise<Map<string, MappedItem[]>> {
  const { externalSystem, externalId, isImportId } = catalogItemMappings;
  const rows = await selectInBatches(externalNumbers, (batch) =>
    database
      .select()
      .from(catalogItemMappings)
      .where(and(eq(externalSystem, system), inArray(externalId, batch), eq(isImportId, true))),
  );
  const itemsByNumber = new Map<string, MappedItem[]>();
  for (const { externalId: number, itemId, itemType } of rows) {
    appendToGroup(itemsByNumber, number.toLowerCase(), { itemId, type: itemType });
  }
  return itemsByNumber;
}

/** Returns another site's number for each item that has one, by item id. */
export async function findExportNumbers(
  database: Database,
  { system, itemIds }: { system: ExternalSystem; itemIds: Iterable<string> },
): Promise<Map<string, string>> {
  const { externalSystem, itemId, isExportId } = catalogItemMappings;
  const rows = await selectInBatches(itemIds, (batch) =>
    database
      .select()
      .from(catalogItemMappings)
      .where(and(inArray(itemId, batch), eq(externalSystem, system), eq(isExportId, true))),
  );
  return new Map(rows.map((row) => [row.itemId, row.externalId]));
}

export async function findElements(
  database: Database,
  elementIds: Iterable<string>,
): Promise<Map<string, { itemId: string; colorId: number }>> {
  const rows = await selectInBatches(elementIds, (batch) =>
    database.select().from(catalogElements).where(inArray(catalogElements.elementId, batch)),
  );
  return new Map(rows.map(({ elementId, itemId, colorId }) => [elementId, { itemId, colorId }]));
}

export async function findPartIdsByDesignIds(
  database: Database,
  designIds: Iterable<string>,
): Promise<Map<string, string[]>> {
  const { designId, itemId } = catalogElements;
  const rows = await selectInBatches(designIds, (batch) =>
    database
      .selectDistinct({ designId, itemId })
      .from(catalogElements)
      .where(inArray(designId, batch)),
  );
  const partIdsByDesignId = new Map<string, string[]>();
  for (const row of rows) {
    appendToGroup(partIdsByDesignId, row.designId?.toLowerCase() ?? '', row.itemId);
  }
  return partIdsByDesignId;
}

export async function listColorMappings(
  database: Database,
  system: ExternalSystem,
): Promise<ColorMapping[]> {
  return database
    .select()
    .from(catalogColorMappings)
    .where(eq(catalogColorMappings.externalSystem, system));
}

async function selectInBatches<Row>(
  values: Iterable<string>,
  selectBatch: (batch: string[]) => Promise<Row[]>,
): Promise<Row[]> {
  const distinctValues = [...new Set([...values].map((value) => value.toLowerCase()))];
  const batches: Row[][] = [];
  for (const batch of chunk(distinctValues, LOOKUP_BATCH_SIZE)) {
    batches.push(await selectBatch(batch));
  }
  return batches.flat();
}
