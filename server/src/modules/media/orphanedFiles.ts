import { subDays } from 'date-fns';
import { and, eq, lte, notExists } from 'drizzle-orm';

import type { Dependencies } from '../../dependencies';
import { incrementSyncVersion } from '../sync/repository';
import { syncRecords } from '../sync/tables';
import { deleteQueuedFiles, queueFilesForDeletion } from './deletionQueue';
import { mediaFiles } from './tables';

const ORPHAN_RETENTION_DAYS = 30;

/** Deletes the files whose owner has not arrived within ORPHAN_RETENTION_DAYS of their upload. */
export async function deleteOrphanedFiles(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const owner = database
    .select({ id: syncRecords.id })
    .from(syncRecords)
    .where(
      and(
        eq(syncRecords.recordType, mediaFiles.ownerType),
        eq(syncRecords.id, mediaFiles.ownerId),
        eq(syncRecords.userId, mediaFiles.userId),
      ),
    );
  const isOrphaned = and(
    lte(mediaFiles.createdAt, subDays(clock.now(), ORPHAN_RETENTION_DAYS)),
    notExists(owner),
  );

  const uploaders = await database
    .selectDistinct({ userId: mediaFiles.userId })
    .from(mediaFiles)
    .where(isOrphaned);
  for (const { userId } of uploaders) {
    await database.transaction(async (transaction) => {
      // The user's lock keeps an owner from arriving between the check and the deletion.
      await incrementSyncVersion(transaction, userId);
      await queueFilesForDeletion(transaction, and(eq(mediaFiles.userId, userId), isOrphaned));
    });
  }
  await deleteQueuedFiles(dependencies);
}
