import { getUserDirectory } from '@/lib/storage/userData';
import type { RootState } from '@/redux/types';
import type { AddedFile, FileChanges, FileOperation, FileOwnerType } from '@/types/sync';

import type { SyncSession } from './syncSession';

// The platforms' image decoders and upload APIs look at the extension.
const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'application/pdf': 'pdf',
  'image/heic': 'heic',
  'image/png': 'png',
};

function getFilePath(session: SyncSession, { id, mimeType }: AddedFile): string {
  const extension = EXTENSIONS_BY_MIME_TYPE[mimeType] ?? 'jpg';
  return `${getUserDirectory(session.userId)}/${id}.${extension}`;
}

/**
 * Runs `save` after copying the added files out of the cache directory, which the system may
 * empty at any time. The copies are deleted if the save fails.
 */
export async function saveWithAddedFiles<Result>(
  session: SyncSession,
  fileChanges: FileChanges[],
  save: () => Promise<Result>,
): Promise<Result> {
  const { fileStorage } = session.services;
  // A repeated save must not delete the only copy of a file that the first one queued.
  const addedFiles = fileChanges
    .flatMap((changes) => changes.addedFiles)
    .filter(({ id }) => !session.getState().fileOperations[id]);
  try {
    for (const file of addedFiles) {
      await fileStorage.importFile(file.uri, getFilePath(session, file));
    }
    return await save();
  } catch (error) {
    await Promise.all(addedFiles.map((file) => fileStorage.deleteFile(getFilePath(session, file))));
    throw error;
  }
}

export function createFileOperations(
  session: SyncSession,
  owner: { ownerType: FileOwnerType; ownerId: string },
  fileChanges: FileChanges[],
): Record<string, FileOperation> {
  const queuedOperations = Object.values(session.getState().fileOperations);
  let sequenceNumber = Math.max(0, ...queuedOperations.map((queued) => queued.sequenceNumber));
  const operations: Record<string, FileOperation> = {};
  for (const { mediaRole, addedFiles, removedIds } of fileChanges) {
    const common = { ...owner, mediaRole, status: 'pending' } as const;
    // A file that is still queued is deleted on the server too: its upload may have arrived.
    for (const id of removedIds) {
      sequenceNumber += 1;
      operations[id] = { ...common, kind: 'deletion', id, sequenceNumber };
    }
    for (const file of addedFiles) {
      const { id, mimeType, sizeBytes } = file;
      const path = getFilePath(session, file);
      sequenceNumber += 1;
      operations[id] = { ...common, kind: 'upload', id, sequenceNumber, path, mimeType, sizeBytes };
    }
  }
  return operations;
}

/** The server removes a deleted record's files, so its uploads only need to leave the queue. */
export function cancelUploads(state: RootState, ownerIds: string[]): Record<string, null> {
  const deletedIds = new Set(ownerIds);
  return Object.fromEntries(
    Object.values(state.fileOperations)
      .filter(({ kind, ownerId }) => kind === 'upload' && deletedIds.has(ownerId))
      .map(({ id }) => [id, null]),
  );
}
