import type { QueryExecutor } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { findSyncRecord } from '../sync/repository';
import { MAX_INSTRUCTION_COUNT, MAX_PHOTO_COUNT, MAX_STORAGE_BYTES_PER_USER } from './limits';
import { countOwnerFiles, type FileOwner } from './ownerFiles';
import { findMediaFile, isMediaFileDeleted, sumStoredBytes } from './repository';
import type { MediaRole } from './schemas';

export interface UploadTarget extends FileOwner {
  id: string;
  mediaRole: MediaRole;
}

const MAX_FILE_COUNTS = { photo: MAX_PHOTO_COUNT, instruction: MAX_INSTRUCTION_COUNT };

async function assertOwnerAcceptsFile(database: QueryExecutor, target: UploadTarget) {
  const { userId, ownerType, ownerId, mediaRole } = target;
  // The owner need not exist yet: a new MOC can wait on the device for its first photo.
  const owner = await findSyncRecord(database, ownerType, ownerId);
  if (owner && owner.userId !== userId) {
    throw new ApiError('forbidden', `${ownerType} ${ownerId} belongs to another user`);
  }
  if (owner?.deletedAt) {
    throw new ApiError('gone', `${ownerType} ${ownerId} is deleted`);
  }
  const maxFileCount = MAX_FILE_COUNTS[mediaRole];
  if ((await countOwnerFiles(database, target, mediaRole)) >= maxFileCount) {
    throw new ApiError(
      'file_limit_reached',
      `${ownerType} ${ownerId} already has ${maxFileCount} files with mediaRole ${mediaRole}`,
    );
  }
}

/** Tells a new upload from a repeated one, and throws if `target` cannot be stored. */
export async function checkUpload(
  database: QueryExecutor,
  target: UploadTarget,
): Promise<'new' | 'repeated'> {
  const storedFile = await findMediaFile(database, target.id);
  if (storedFile?.userId === target.userId) {
    return 'repeated';
  }
  if (storedFile) {
    throw new ApiError('forbidden', `file ${target.id} belongs to another user`);
  }
  if (await isMediaFileDeleted(database, target)) {
    throw new ApiError('gone', `file ${target.id} is deleted`);
  }
  await assertOwnerAcceptsFile(database, target);
  if ((await sumStoredBytes(database, target.userId)) >= MAX_STORAGE_BYTES_PER_USER) {
    throw new ApiError(
      'storage_limit_reached',
      `the user's files have reached MAX_STORAGE_BYTES_PER_USER (${MAX_STORAGE_BYTES_PER_USER})`,
    );
  }
  return 'new';
}
