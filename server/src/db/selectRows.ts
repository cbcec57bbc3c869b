import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';
import { memoize } from 'es-toolkit';

import type { QueryExecutor } from './database';
import { precompileSql } from './precompileSql';

const getSelectClause = memoize((table: MySqlTable) => {
  const selection = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${column} AS ${sql.identifier(key)}`,
  );
  return precompileSql(sql`SELECT ${sql.join(selection, sql`, `)} FROM ${table}`);
});

/** Reads complete rows. Drizzle's select() inspects every cell, which takes three times as long. */
export async function selectRows<Table extends MySqlTable>(
  executor: QueryExecutor,
  table: Table,
  condition: SQL | undefined,
  orderAndLimit: SQL = sql``,
): Promise<Table['$inferSelect'][]> {
  const columnEntries = Object.entries(getTableColumns<MySqlTable>(table));
  const [result] = await executor.execute(
    sql`${getSelectClause(table)} WHERE ${condition} ${orderAndLimit}`,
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
