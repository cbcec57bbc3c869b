import type { RowDataPacket } from 'mysql2/promise';

import { decodeUuid, encodeUuid } from '../../db/columns';
import type { Database, QueryExecutor } from '../../db/database';
import type { DisplayCurrency } from '../../http/schemas';
import { RANGES_WITHOUT_SALES } from './rangeCalculation';
import type { GradeRange, ValueRange } from './schemas';
import { valueComputations } from './tables';

// Ranges are read with the driver, because Drizzle's row mapping costs more than these queries.

interface RangeRow extends RowDataPacket {
  item_id: Buffer | null;
  grade_ranges: string | null;
}

interface StoredRanges {
  itemId: string;
  /** A GradeRange[] as JSON. */
  rangesJson: string;
}

function decodeRangeRows(rows: RangeRow[]): StoredRanges[] {
  return rows.flatMap((row) =>
    row.item_id === null || row.grade_ranges === null
      ? []
      : { itemId: decodeUuid(row.item_id), rangesJson: row.grade_ranges },
  );
}

/** Returns both grades' ranges for every id in `itemIds`, whether or not the item has sales. */
export async function listValueRanges(
  database: Database,
  itemIds: readonly string[],
  currency: DisplayCurrency,
): Promise<Map<string, ValueRange[]>> {
  const [rows] = await database.$client.query<(RangeRow & { computed_at: Date })[]>(
    `SELECT computed_at, item_id, grade_ranges FROM value_computations
     LEFT JOIN value_ranges ON currency = ? AND item_id IN (?)`,
    [currency, itemIds.length > 0 ? itemIds.map(encodeUuid) : null],
  );
  const computedAt = rows[0]?.computed_at.toISOString() ?? null;
  const rangesByItemId = new Map<string, GradeRange[]>(
    decodeRangeRows(rows).map(({ itemId, rangesJson }) => [itemId, JSON.parse(rangesJson)]),
  );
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

/** Returns the ranges of the items with sales among the user's copies and wishlist entries. */
export async function listUserItemRanges(
  database: Database,
  userId: string,
  currency: DisplayCurrency,
): Promise<StoredRanges[]> {
  // STRAIGHT_JOIN keeps MySQL from scanning a currency's ranges on stale table statistics.
  const [rows] = await database.$client.query<RangeRow[]>(
    `SELECT value_ranges.item_id, grade_ranges
     FROM (SELECT item_id FROM copies WHERE user_id = ?
           UNION SELECT item_id FROM wishlist_entries WHERE user_id = ?) AS user_items
     STRAIGHT_JOIN value_ranges ON currency = ? AND value_ranges.item_id = user_items.item_id`,
    [encodeUuid(userId), encodeUuid(userId), currency],
  );
  return decodeRangeRows(rows);
}

export async function getLastComputationTime(executor: QueryExecutor): Promise<Date | null> {
  const [computation] = await executor.select().from(valueComputations);
  return computation?.computedAt ?? null;
}
