import { getTableColumns, sql } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';

import type { QueryExecutor } from './database';

const ROWS_PER_STATEMENT = 1_000;

/**
 * Inserts complete rows, or overwrites the stored rows with the same key. Each batch is one nested
 * array parameter, which is several times faster than Drizzle's parameter per value.
 */
export async function upsertRows<Table extends MySqlTable>(
  executor: QueryExecutor,
  table: Table,
  rows: Iterable<Table['$inferSelect']>,
): Promise<void> {
  const columnEntries = Object.entries(getTableColumns<MySqlTable>(table));
  const columns = columnEntries.map(([, column]) => column);
  const assignments = sql.join(
    columns.map((column) => sql`${column} = VALUES(${column})`),
    sql`, `,
  );

  let batch: unknown[][] = [];
  async function writeBatch(): Promise<void> {
    await executor.execute(
      sql`INSERT INTO ${table} ${columns} VALUES ${sql.param(batch)} ON DUPLICATE KEY UPDATE ${assignments}`,
    );
    batch = [];
  }

  for (const row of rows) {
    batch.push(
      columnEntries.map(([key, column]) =>
        row[key] === null ? null : column.mapToDriverValue(row[key]),
      ),
    );
    if (batch.length === ROWS_PER_STATEMENT) {
      await writeBatch();
    }
  }
  if (batch.length > 0) {
    await writeBatch();
  }
}
