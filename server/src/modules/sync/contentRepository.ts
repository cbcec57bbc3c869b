import { and, eq } from 'drizzle-orm';

import { isUuidIn } from '../../db/columns';
import type { QueryExecutor } from '../../db/database';
import { selectRows } from '../../db/selectRows';
import type { ContentRow, ContentTable } from './recordDefinition';

function isOwnedRow(table: ContentTable<unknown>, userId: string, ids: string[]) {
  return and(eq(table.userId, userId), isUuidIn(table.id, ids));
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
  return selectRows(executor, table, isOwnedRow(table, userId, ids));
}

export async function deleteContentRows(
  executor: QueryExecutor,
  table: ContentTable<unknown>,
  userId: string,
  ids: string[],
): Promise<void> {
  await executor.delete(table).where(isOwnedRow(table, userId, ids));
}
