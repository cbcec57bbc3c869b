import { gte } from 'drizzle-orm';
import { memoize } from 'es-toolkit';

import type { Database, QueryExecutor } from '../../db/database';
import { CatalogSnapshot } from './catalogSnapshot';
import type { CatalogData, CatalogEntry } from './catalogSnapshot';
import { ITEM_TYPES, type BagCode, type ItemSummary } from './schemas';
import { catalogBagCodes, catalogColors, catalogItems, catalogState } from './tables';

// Each batch is converted without yielding, so its size bounds the delay of other requests.
const ITEM_BATCH_SIZE = 500;

const numberCollator = new Intl.Collator('en', { numeric: true });

export async function getCatalogVersion(executor: QueryExecutor): Promise<string | null> {
  const [state] = await executor.select().from(catalogState);
  return state?.version ?? null;
}

export async function loadCatalogSnapshot(database: Database): Promise<CatalogSnapshot> {
  // One repeatable-read transaction sees one import, even if another commits meanwhile.
  const data = await database.transaction(selectCatalogData, { isolationLevel: 'repeatable read' });
  return CatalogSnapshot.build(data);
}

async function selectCatalogData(executor: QueryExecutor): Promise<CatalogData> {
  const version = await getCatalogVersion(executor);
  const entries = await selectEntries(executor);
  const colors = await executor.select().from(catalogColors).orderBy(catalogColors.id);
  return { version, entries, colors, bagCodes: await selectBagCodes(executor, entries) };
}

async function selectEntries(executor: QueryExecutor): Promise<CatalogEntry[]> {
  const internString = memoize((text: string) => text);
  const entries: CatalogEntry[] = [];
  for (;;) {
    const rows = await executor
      .select()
      .from(catalogItems)
      .where(gte(catalogItems.itemKey, entries.length))
      .orderBy(catalogItems.itemKey)
      .limit(ITEM_BATCH_SIZE);
    entries.push(...rows.map((row) => toCatalogEntry(row, internString)));
    if (rows.length < ITEM_BATCH_SIZE) {
      return entries;
    }
  }
}

/** Repeated texts share one string, which saves about 15 MB on the full catalog. */
function toCatalogEntry(
  row: typeof catalogItems.$inferSelect,
  internString: (text: string) => string,
): CatalogEntry {
  const { id, number, name, year, pieces, colorVariants } = row;
  const type = ITEM_TYPES.find((itemType) => itemType === row.type) ?? row.type;
  const theme = row.theme && internString(row.theme);
  const imageUrl =
    row.imageUrl ?? colorVariants?.find((variant) => variant.imageUrl)?.imageUrl ?? null;
  return {
    key: row.itemKey,
    item: { id, type, number, name, theme, year, pieces, imageUrl },
    isListed: row.isListed,
    subthemes: row.subthemes && internString(row.subthemes),
    moldGroupKey: row.moldGroupKey ?? row.itemKey,
    colorVariants,
    contents: row.contents && Int32Array.from(row.contents),
  };
}

/** Returns the codes by series, and within a series in the order of its checklist. */
async function selectBagCodes(
  executor: QueryExecutor,
  entries: CatalogEntry[],
): Promise<BagCode[]> {
  const rows = await executor.select().from(catalogBagCodes).orderBy(catalogBagCodes.code);
  const itemIds = new Set(rows.flatMap(({ itemId, boxedSetId }) => [itemId, boxedSetId]));
  const itemById = new Map<string | null, ItemSummary>(
    entries.filter(({ item }) => itemIds.has(item.id)).map(({ item }) => [item.id, item]),
  );
  const bagCodes = rows.flatMap((row) => {
    const { code, isConfirmed } = row;
    const item = itemById.get(row.itemId);
    const boxedSet = itemById.get(row.boxedSetId) ?? null;
    const series = { number: row.seriesNumber, name: row.seriesName };
    return item ? [{ code, item, boxedSet, series, isConfirmed }] : [];
  });
  return bagCodes.sort(
    (left, right) =>
      numberCollator.compare(left.series.number, right.series.number) ||
      numberCollator.compare(
        (left.boxedSet ?? left.item).number,
        (right.boxedSet ?? right.item).number,
      ),
  );
}
