import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Database, QueryExecutor } from '../../../db/database';
import { upsertRows } from '../../../db/upsertRows';
import { CONTENT_ROW_LENGTH } from '../packedContents';
import type { Color, ColorVariant } from '../schemas';
import {
  CATALOG_STATE_ID,
  catalogBagCodes,
  catalogColorMappings,
  catalogColors,
  catalogElements,
  catalogItemMappings,
  catalogItems,
  catalogState,
} from '../tables';
import type { ParsedItem } from './parsedItem';
import type { ParsedBagCode } from './readBagCodes';
import type { ParsedMappings } from './readMappings';

export interface ParsedCatalog extends ParsedMappings {
  items: ParsedItem[];
  colors: Color[];
  bagCodes: ParsedBagCode[];
}

/** Replaces the stored catalog in one transaction, and returns how many items are now unlisted. */
export async function storeCatalog(database: Database, catalog: ParsedCatalog): Promise<number> {
  return database.transaction(async (transaction) => {
    // This write comes first because its row lock makes concurrent imports run one after another.
    await upsertRows(transaction, catalogState, [{ id: CATALOG_STATE_ID, version: randomUUID() }]);
    await upsertRows(transaction, catalogColors, catalog.colors);
    const unlistedCount = await storeItems(transaction, catalog.items);

    const replacedTables = [
      catalogBagCodes,
      catalogItemMappings,
      catalogColorMappings,
      catalogElements,
    ];
    for (const table of replacedTables) {
      await transaction.delete(table);
    }
    await upsertRows(transaction, catalogBagCodes, catalog.bagCodes);
    await upsertRows(transaction, catalogItemMappings, catalog.itemMappings);
    await upsertRows(transaction, catalogColorMappings, catalog.colorMappings);
    await upsertRows(transaction, catalogElements, catalog.elements);
    return unlistedCount;
  });
}

async function storeItems(executor: QueryExecutor, items: ParsedItem[]): Promise<number> {
  const storedItems = await executor
    .select({ id: catalogItems.id, itemKey: catalogItems.itemKey })
    .from(catalogItems);
  const keyById = new Map(storedItems.map(({ id, itemKey }) => [id, itemKey]));
  const keyByIndex = items.map(({ id }) => {
    const itemKey = keyById.get(id) ?? keyById.size;
    keyById.set(id, itemKey);
    return itemKey;
  });

  await executor
    .update(catalogItems)
    .set({ isListed: false })
    .where(eq(catalogItems.isListed, true));
  await upsertRows(executor, catalogItems, generateItemRows(items, keyByIndex));
  return keyById.size - items.length;
}

function* generateItemRows(
  items: ParsedItem[],
  keyByIndex: number[],
): Generator<typeof catalogItems.$inferSelect> {
  const getKey = (index: number) => keyByIndex[index] ?? index;
  for (const item of items) {
    yield {
      ...item,
      itemKey: getKey(item.index),
      isListed: true,
      moldGroupKey: item.moldGroupIndex === null ? null : getKey(item.moldGroupIndex),
      contents:
        item.contents?.map((value, offset) =>
          offset % CONTENT_ROW_LENGTH === 0 ? getKey(value) : value,
        ) ?? null,
      colorVariants: listColorVariants(item),
    };
  }
}

function listColorVariants({ usageByColorId }: ParsedItem): ColorVariant[] | null {
  return (
    usageByColorId &&
    [...usageByColorId]
      .sort(([, left], [, right]) => right.rowCount - left.rowCount)
      .map(([colorId, { imageUrl }]) => ({ colorId, imageUrl }))
  );
}
