import { eq, inArray } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../../db/database';
import { mocs } from '../mocs/tables';
import { incrementSyncVersion, setRecordSyncVersion } from '../sync/repository';
import { mocTakedowns } from './tables';

export async function listTakedownTimes(
  database: QueryExecutor,
  mocIds: string[],
): Promise<Map<string, Date>> {
  const rows = await database
    .select()
    .from(mocTakedowns)
    .where(inArray(mocTakedowns.mocId, mocIds));
  return new Map(rows.map(({ mocId, takenDownAt }) => [mocId, takenDownAt]));
}

/** Makes the MOC private for good, and raises its syncVersion so that its owner is told. */
export async function takeDownMoc(
  transaction: Transaction,
  { id, userId }: { id: string; userId: string },
  takenDownAt: Date,
): Promise<void> {
  const syncVersion = await incrementSyncVersion(transaction, userId);
  await transaction.insert(mocTakedowns).ignore().values({ mocId: id, userId, takenDownAt });
  await transaction.update(mocs).set({ visibility: 'private' }).where(eq(mocs.id, id));
  await setRecordSyncVersion(transaction, { recordType: 'moc', id, userId, syncVersion });
}
