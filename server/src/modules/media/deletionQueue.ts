import { eq, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';

import type { Transaction } from '../../db/database';
import type { Dependencies } from '../../dependencies';
import { getThumbnailKey } from './mediaStorage';
import { belongsToOwners, type FileOwners } from './ownerFiles';
import { deletedMediaFiles, mediaDeletionQueue, mediaFiles } from './tables';

const BATCH_SIZE = 50;
/** Keeps a request short while a very large account is being deleted. */
const MAX_FILE_COUNT_PER_REQUEST = 2000;

/** Deletes the rows of the files that match `condition`, and queues their objects. */
export async function queueFilesForDeletion(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<void> {
  const { id, userId, objectKey } = mediaFiles;
  const [{ affectedRows }] = await transaction.insert(mediaDeletionQueue).select(
    transaction
      .select({ objectKey, deleteAfter: sql`null`.as('delete_after') })
      .from(mediaFiles)
      .where(condition),
  );
  if (affectedRows > 0) {
    await transaction
      .insert(deletedMediaFiles)
      .select(transaction.select({ userId, id }).from(mediaFiles).where(condition));
    await transaction.delete(mediaFiles).where(condition);
  }
}

/** The caller holds the lock on the user's row, and calls deleteQueuedFiles after the commit. */
export function queueOwnerFilesForDeletion(transaction: Transaction, owners: FileOwners) {
  return queueFilesForDeletion(transaction, belongsToOwners(owners));
}

/** The caller holds the lock on the user's row, and calls deleteQueuedFiles after the commit. */
export function queueUserFilesForDeletion(transaction: Transaction, userId: string) {
  return queueFilesForDeletion(transaction, eq(mediaFiles.userId, userId));
}

async function deleteNextBatch({ database, mediaStorage, clock }: Dependencies): Promise<number> {
  const { objectKey, deleteAfter } = mediaDeletionQueue;
  const entries = await database
    .select({ objectKey })
    .from(mediaDeletionQueue)
    .where(or(isNull(deleteAfter), lte(deleteAfter, clock.now())))
    .limit(BATCH_SIZE);
  const objectKeys = entries.map((entry) => entry.objectKey);
  if (objectKeys.length > 0) {
    const thumbnailKeys = objectKeys.map(getThumbnailKey);
    await Promise.all([...objectKeys, ...thumbnailKeys].map(mediaStorage.deleteObject));
    await database.delete(mediaDeletionQueue).where(inArray(objectKey, objectKeys));
  }
  return objectKeys.length;
}

/**
 * Removes due objects from storage. It never rejects: the caller's transaction is already
 * committed, and the scheduled job removes whatever stays in the queue.
 */
export async function deleteQueuedFiles(
  dependencies: Dependencies,
  maxFileCount = MAX_FILE_COUNT_PER_REQUEST,
): Promise<void> {
  try {
    for (let fileCount = 0; fileCount < maxFileCount; fileCount += BATCH_SIZE) {
      if ((await deleteNextBatch(dependencies)) < BATCH_SIZE) {
        return;
      }
    }
  } catch (error) {
    dependencies.logger.error({ err: error }, 'deleting queued media objects failed');
  }
}
