import { eq, getTableColumns } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database';
import { users } from '../auth/tables';
import { listOwnerFiles, sortFilesByIds } from '../media/ownerFiles';
import { mocs } from '../mocs/tables';
import { mocTakedowns } from '../moderation/tables';
import { MOC_ACCESS_COLUMNS } from './readableMoc';

export type MocOverview = NonNullable<Awaited<ReturnType<typeof findMocOverview>>>;

/** Returns any user's MOC with its builder's name and ordered files. The caller checks access. */
export async function findMocOverview(database: QueryExecutor, mocId: string) {
  const [moc] = await database
    .select({
      ...getTableColumns(mocs),
      ...MOC_ACCESS_COLUMNS,
      builderName: users.displayName,
      takenDownAt: mocTakedowns.takenDownAt,
    })
    .from(mocs)
    .innerJoin(users, eq(users.id, mocs.userId))
    .leftJoin(mocTakedowns, eq(mocTakedowns.mocId, mocs.id))
    .where(eq(mocs.id, mocId));
  if (!moc) {
    return undefined;
  }
  const filesByOwnerId = await listOwnerFiles(database, {
    userId: moc.userId,
    ownerType: 'moc',
    ownerIds: [mocId],
  });
  const files = filesByOwnerId.get(mocId);
  return {
    ...moc,
    photos: sortFilesByIds(files?.photos ?? [], moc.photoIds),
    instructions: sortFilesByIds(files?.instructions ?? [], moc.instructionIds),
  };
}
