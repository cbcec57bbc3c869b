import { eq, sql } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { mocs } from '../mocs/tables';
import { isPublicMoc } from './publicMocCondition';

interface MocAccess {
  userId: string;
  isPublic: boolean;
}

export const MOC_ACCESS_COLUMNS = {
  userId: mocs.userId,
  isPublic: sql`${isPublicMoc}`.mapWith(Boolean),
};

export async function findMocAccess(
  database: QueryExecutor,
  mocId: string,
): Promise<MocAccess | undefined> {
  const [access] = await database.select(MOC_ACCESS_COLUMNS).from(mocs).where(eq(mocs.id, mocId));
  return access;
}

/** Throws unless the MOC exists and is public or belongs to `viewerId`, which is null for a guest. */
export function assertReadAccess(
  moc: MocAccess | undefined,
  viewerId: string | null,
): asserts moc is MocAccess {
  if (!moc) {
    throw new ApiError('not_found', 'the MOC does not exist');
  }
  if (!moc.isPublic && moc.userId !== viewerId) {
    throw new ApiError('forbidden', 'the MOC is not public');
  }
}

export async function assertMocIsReadable(
  database: QueryExecutor,
  mocId: string,
  viewerId: string | null,
): Promise<void> {
  assertReadAccess(await findMocAccess(database, mocId), viewerId);
}
