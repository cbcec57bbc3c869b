import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';

import type { QueryExecutor } from './database';

/** Reads complete rows. Drizzle's select() inspects every cell, which takes three times as long. */
export async function selectRows<Table extends MySqlTable>(
  executor: QueryExecutor,
  table: Table,
  condition: SQL | undefined,
): Promise<Table['$inferSelect'][]> {
  const columnEntries = Object.entries(getTableColumns<MySqlTable>(table));
  const selection = sql.join(
    columnEntries.map(([key, column]) => sql`${column} AS ${sql.identifier(key)}`),
    sql`, `,
  );
  const [result] = await executor.execute(
    sql`SELECT ${selection} FROM ${table} WHERE ${condition}`,
  );
  const rows: Record<string, unknown>[] = Array.isArray(result) ? result : [];
  for (const row of rows) {
    for (const [key, column] of columnEntries) {
      if (row[key] !== null) {
        row[key] = column.mapFromDriverValue(row[key]);
      }
    }
  }
  return rows;
}
