import { getTableColumns, sql } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';
import { memoize } from 'es-toolkit';

import type { QueryExecutor } from './database';
import { precompileSql } from './precompileSql';

const ROWS_PER_STATEMENT = 1_000;

const getUpsertClauses = memoize((table: MySqlTable) => {
  const columns = Object.values(getTableColumns(table));
  const assignments = columns.map((column) => sql`${column} = VALUES(${column})`);
  return {
    insertClause: precompileSql(sql`INSERT INTO ${table} ${columns}`),
    updateClause: precompileSql(sql`ON DUPLICATE KEY UPDATE ${sql.join(assignments, sql`, `)}`),
  };
});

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
  const { insertClause, updateClause } = getUpsertClauses(table);

  let batch: unknown[][] = [];
  async function writeBatch(): Promise<void> {
    await executor.execute(sql`${insertClause} VALUES ${sql.param(batch)} ${updateClause}`);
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
