import type { RowDataPacket } from 'mysql2/promise';

import { decodeUuid, encodeUuid } from '../../db/columns';
import type { Database, QueryExecutor } from '../../db/database';
import type { DisplayCurrency } from '../../http/schemas';
import { RANGES_WITHOUT_SALES } from './rangeCalculation';
import type { GradeRange, Valuation, ValueRange } from './schemas';
import { valueComputations } from './tables';

interface StoredRangeRow extends RowDataPacket {
  computed_at: Date;
  item_id: Buffer | null;
  grade_ranges: string | null;
}

type StoredRanges = Pick<Valuation, 'computedAt' | 'items'>;

/**
 * Reads the ranges and their time in one statement, so that both come from one computation.
 * Uses the driver directly, because Drizzle's row mapping costs more than the query.
 */
export async function readStoredRanges(
  database: Database,
  itemIds: readonly string[],
  currency: DisplayCurrency,
): Promise<StoredRanges> {
  const [rows] = await database.$client.query<StoredRangeRow[]>(
    `SELECT computed_at, item_id, grade_ranges FROM value_computations
     LEFT JOIN value_ranges ON currency = ? AND item_id IN (?)`,
    [currency, itemIds.length > 0 ? itemIds.map(encodeUuid) : null],
  );
  return {
    computedAt: rows[0]?.computed_at.toISOString() ?? null,
    items: rows.flatMap((row) =>
      row.item_id === null || row.grade_ranges === null
        ? []
        : {
            itemId: decodeUuid(row.item_id),
            valueRanges: JSON.parse(row.grade_ranges) as GradeRange[],
          },
    ),
  };
}

/** Returns both grades' ranges for every id in `itemIds`, whether or not the item has sales. */
export async function listValueRanges(
  database: Database,
  itemIds: readonly string[],
  currency: DisplayCurrency,
): Promise<Map<string, ValueRange[]>> {
  const { computedAt, items } = await readStoredRanges(database, itemIds, currency);
  const rangesByItemId = new Map(items.map((item) => [item.itemId, item.valueRanges]));
  return new Map(
    itemIds.map((itemId) => [
      itemId,
      (rangesByItemId.get(itemId) ?? RANGES_WITHOUT_SALES).map((range) => ({
        ...range,
        currency,
        computedAt,
      })),
    ]),
  );
}

export async function getValueRanges(
  database: Database,
  itemId: string,
  currency: DisplayCurrency,
): Promise<ValueRange[]> {
  const rangesByItemId = await listValueRanges(database, [itemId], currency);
  return [...rangesByItemId.values()].flat();
}

export async function getLastComputationTime(executor: QueryExecutor): Promise<Date | null> {
  const [computation] = await executor.select().from(valueComputations);
  return computation?.computedAt ?? null;
}
