import { createSelector } from '@reduxjs/toolkit';
import { groupBy, sortBy } from 'es-toolkit';

import type { RootState } from '@/redux/types';
import type { FileOperation, FileOwnerType, MediaRole, RecordFile } from '@/types/sync';
import { getFileKind, getFileOrder, getUploadedFiles, sortFilesByIds } from '@/utils/recordFiles';

export const selectFileOperationsByOwnerId = createSelector(
  [(state: RootState) => state.fileOperations],
  (operations): Partial<Record<string, FileOperation[]>> =>
    groupBy(sortBy(Object.values(operations), ['sequenceNumber']), ({ ownerId }) => ownerId),
);

function toQueuedFiles(operations: FileOperation[], mediaRole: MediaRole): RecordFile[] {
  return operations.flatMap((operation) =>
    operation.kind === 'upload' && operation.mediaRole === mediaRole
      ? {
          storageKey: operation.id,
          kind: getFileKind(operation.mimeType),
          sizeBytes: operation.sizeBytes,
          status: operation.status,
          errorCode: operation.errorCode,
        }
      : [],
  );
}

/** A record's files in display order: with queued uploads, and without queued deletions. */
export const selectRecordFiles = createSelector(
  [
    (state: RootState, ownerType: FileOwnerType, ownerId: string) =>
      state.records[ownerType][ownerId]?.record,
    (state: RootState, _ownerType: FileOwnerType, ownerId: string) =>
      selectFileOperationsByOwnerId(state)[ownerId],
    (_state: RootState, _ownerType: FileOwnerType, _ownerId: string, role: MediaRole) => role,
  ],
  (record, operations, mediaRole): RecordFile[] => {
    const uploadedFiles = getUploadedFiles(record, mediaRole)
      .filter(({ storageKey }) => !operations?.some(({ id }) => id === storageKey))
      .map(({ storageKey, kind, sizeBytes }): RecordFile => ({
        storageKey,
        kind,
        sizeBytes,
        status: 'uploaded',
      }));
    const files = [...uploadedFiles, ...toQueuedFiles(operations ?? [], mediaRole)];
    return sortFilesByIds(files, getFileOrder(record, mediaRole));
  },
);

/** The document path of a file that has not been uploaded yet. */
export function selectQueuedFilePath(state: RootState, storageKey: string): string | undefined {
  const operation = state.fileOperations[storageKey];
  return operation?.kind === 'upload' ? operation.path : undefined;
}

/** The sent fraction while `storageKey` is uploading, else null. */
export function selectUploadProgress(state: RootState, storageKey: string): number | null {
  const { activeUpload } = state.sync;
  return activeUpload?.fileId === storageKey ? activeUpload.fraction : null;
}
