import { eq } from 'drizzle-orm';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { incrementSyncVersion, setRecordSyncVersion } from '../sync/repository';
import { deleteQueuedFiles, queueFilesForDeletion } from './deletionQueue';
import { findMediaFile } from './repository';
import { deletedMediaFiles, mediaFiles } from './tables';

export async function deleteMediaFile(dependencies: Dependencies, userId: string, id: string) {
  await dependencies.database.transaction(async (transaction) => {
    const syncVersion = await incrementSyncVersion(transaction, userId);
    const file = await findMediaFile(transaction, id);
    if (!file) {
      // The upload may still be in transit, and must be refused when it arrives.
      await transaction.insert(deletedMediaFiles).ignore().values({ userId, id });
      return;
    }
    if (file.userId !== userId) {
      throw new ApiError('forbidden', `file ${id} belongs to another user`);
    }
    await queueFilesForDeletion(transaction, eq(mediaFiles.id, id));
    await setRecordSyncVersion(transaction, {
      userId,
      recordType: file.ownerType,
      id: file.ownerId,
      syncVersion,
    });
  });
  await deleteQueuedFiles(dependencies);
}
