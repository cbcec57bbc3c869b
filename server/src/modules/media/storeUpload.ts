import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns';
import { eq } from 'drizzle-orm';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { incrementSyncVersion, setRecordSyncVersion } from '../sync/repository';
import { checkUpload, type UploadTarget } from './checkUpload';
import { deleteQueuedFiles } from './deletionQueue';
import { MAX_UPLOAD_BYTES } from './limits';
import { getThumbnailKey, type MediaStorage } from './mediaStorage';
import { processUpload, type ProcessedUpload } from './processUpload';
import { mediaDeletionQueue, mediaFiles } from './tables';

const ABANDONED_UPLOAD_HOURS = 1;

async function writeObjects(storage: MediaStorage, objectKey: string, upload: ProcessedUpload) {
  await storage.putObject(objectKey, upload.content);
  if (upload.thumbnail) {
    await storage.putObject(getThumbnailKey(objectKey), upload.thumbnail);
  }
}

/** Inserts the file's row and takes `objectKey` off the deletion queue, unless it is a repeat. */
async function commitUpload(
  { database, clock }: Dependencies,
  target: UploadTarget,
  objectKey: string,
  { kind, content, width, height }: ProcessedUpload,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const { userId, ownerType, ownerId } = target;
    const syncVersion = await incrementSyncVersion(transaction, userId);
    // Only this second check holds the user's lock, so only it is safe from concurrent requests.
    if ((await checkUpload(transaction, target)) === 'repeated') {
      return;
    }
    await transaction.insert(mediaFiles).values({
      ...target,
      syncVersion,
      objectKey,
      kind,
      sizeBytes: content.length,
      width,
      height,
      createdAt: clock.now(),
    });
    await transaction.delete(mediaDeletionQueue).where(eq(mediaDeletionQueue.objectKey, objectKey));
    await setRecordSyncVersion(transaction, {
      userId,
      recordType: ownerType,
      id: ownerId,
      syncVersion,
    });
  });
}

export async function storeUpload(dependencies: Dependencies, target: UploadTarget, file: File) {
  const { database, mediaStorage, clock } = dependencies;
  if (file.size > MAX_UPLOAD_BYTES) {
    throw new ApiError(
      'file_too_large',
      `file size ${file.size} exceeds MAX_UPLOAD_BYTES (${MAX_UPLOAD_BYTES})`,
    );
  }
  if ((await checkUpload(database, target)) === 'repeated') {
    return;
  }
  const upload = await processUpload(new Uint8Array(await file.arrayBuffer()), target.mediaRole);

  // Each attempt has its own key, so that a failed one never removes a concurrent one's objects.
  const objectKey = `${target.id}.${randomUUID().slice(0, 8)}`;
  // The key is queued before the write, so that a crash before the commit leaves nothing behind.
  const deleteAfter = addHours(clock.now(), ABANDONED_UPLOAD_HOURS);
  await database.insert(mediaDeletionQueue).values({ objectKey, deleteAfter });
  try {
    await writeObjects(mediaStorage, objectKey, upload);
    await commitUpload(dependencies, target, objectKey, upload);
  } finally {
    const [{ affectedRows: uncommittedCount }] = await database
      .update(mediaDeletionQueue)
      .set({ deleteAfter: null })
      .where(eq(mediaDeletionQueue.objectKey, objectKey));
    if (uncommittedCount > 0) {
      await deleteQueuedFiles(dependencies);
    }
  }
}
