import { and, eq } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { mocs } from '../mocs/tables';
import { isPublicMoc } from './publicMocCondition';

/** Returns the builder's user id if anyone may read the MOC, else null. */
export async function findPublicMocBuilderId(
  database: QueryExecutor,
  mocId: string,
): Promise<string | null> {
  const [moc] = await database
    .select({ userId: mocs.userId })
    .from(mocs)
    .where(and(eq(mocs.id, mocId), isPublicMoc));
  return moc?.userId ?? null;
}

/** Throws unless the MOC is public or belongs to `viewerId`, which is null for a guest. */
export async function assertMocIsReadable(
  database: QueryExecutor,
  mocId: string,
  viewerId: string | null,
): Promise<void> {
  if (await findPublicMocBuilderId(database, mocId)) {
    return;
  }
  const [moc] = await database.select({ userId: mocs.userId }).from(mocs).where(eq(mocs.id, mocId));
  if (!moc) {
    throw new ApiError('not_found', `MOC ${mocId} does not exist`);
  }
  if (moc.userId !== viewerId) {
    throw new ApiError('forbidden', `MOC ${mocId} is not public`);
  }
}
