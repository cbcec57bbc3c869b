import { getTableColumns, sql } from 'drizzle-orm';
import type { MySqlInsertValue, MySqlTable, MySqlUpdateSetSource } from 'drizzle-orm/mysql-core';

import type { QueryExecutor } from '../../db/database';

/** Inserts `rows`, replacing each row that has the same primary key. */
export async function upsertRows<Table extends MySqlTable>(
  executor: QueryExecutor,
  table: Table,
  rows: MySqlInsertValue<Table>[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const assignments = Object.entries(getTableColumns(table)).map(([name, column]) => [
    name,
    sql`values(${column})`,
  ]);
  await executor
    .insert(table)
    .values(rows)
    .onDuplicateKeyUpdate({ set: Object.fromEntries(assignments) as MySqlUpdateSetSource<Table> });
}
