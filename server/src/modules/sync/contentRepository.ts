import { and, eq, inArray } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database';
import type { ContentRow, ContentTable } from './recordDefinition';

function isOwnedRow(table: ContentTable<unknown>, userId: string, ids: string[]) {
  return and(eq(table.userId, userId), inArray(table.id, ids));
}

export async function listContentRows<Row extends ContentRow>(
  executor: QueryExecutor,
  table: ContentTable<Row>,
  userId: string,
  ids: string[],
): Promise<Row[]> {
  if (ids.length === 0) {
    return [];
  }
  const rows = await executor
    .select()
    .from(table)
    .where(isOwnedRow(table, userId, ids));
  return rows as Row[];
}

export async function deleteContentRows(
  executor: QueryExecutor,
  table: ContentTable<unknown>,
  userId: string,
  ids: string[],
): Promise<void> {
  await executor.delete(table).where(isOwnedRow(table, userId, ids));
}
