import { sortBy } from 'es-toolkit';

import { toApiError } from '@/lib/apiError';
import { getMediaSource } from '@/lib/getMediaSource';
import { uploadFile } from '@/lib/uploadFile';
import type { MediaFile, UploadResponse } from '@/redux/api/generated/studshelfApi';
import { selectToken } from '@/redux/slices/sessionSlice';
import { activeUploadChanged } from '@/redux/slices/syncSlice';
import type { RootState } from '@/redux/types';
import type { ChangeSet, FileOperation, FileUploadOperation, SyncErrorCode } from '@/types/sync';
import { FILE_FIELD_NAMES, getFileKind, getUploadedFiles } from '@/utils/recordFiles';
import { isTombstone } from '@/utils/tombstones';

import { commitChanges } from './commitChanges';
import type { SyncCycle } from './syncCycle';
import { isRefusal } from './syncErrors';
import { requestFileDeletion } from './syncRequests';
import { assertSessionIsActive, isSessionActive, type SyncSession } from './syncSession';

type FileOutcome =
  | { status: 'present'; file: MediaFile }
  | { status: 'absent' }
  | { status: 'failed'; errorCode: SyncErrorCode };

/**
 * An upload waits until the server has accepted its owner's latest change. Otherwise a photo that
 * was added while unpublishing a MOC would be public until the record arrived.
 */
function isReady(cycle: SyncCycle, operation: FileOperation): boolean {
  const owner = cycle.session.getState().records[operation.ownerType][operation.ownerId];
  return (
    operation.kind === 'deletion' ||
    !owner ||
    owner.status === 'synced' ||
    cycle.timestampsAwaitingPhoto.get(operation.ownerId) === owner.record.updatedAt
  );
}

/** The local file is deleted after the upload; the cached thumbnail keeps it visible offline. */
function prefetchThumbnail({ services, getState }: SyncSession, storageKey: string): void {
  const api = { apiBaseUrl: services.apiBaseUrl, token: selectToken(getState()) };
  const { uri, headers } = getMediaSource(api, storageKey, 'thumbnail');
  void services.imageCache.prefetchImages([uri], headers);
}

async function uploadQueuedFile(
  session: SyncSession,
  { id, ownerType, ownerId, mediaRole, path, mimeType, sizeBytes }: FileUploadOperation,
): Promise<FileOutcome> {
  const { fileStorage, fileUploader } = session.services;
  if (!(await fileStorage.hasFile(path))) {
    return { status: 'failed', errorCode: 'file_missing' };
  }
  assertSessionIsActive(session);
  const setProgress = (fraction: number | null) => {
    if (isSessionActive(session)) {
      session.dispatch(activeUploadChanged(fraction === null ? null : { fileId: id, fraction }));
    }
  };
  setProgress(0);
  try {
    const { storageKey } = await uploadFile<UploadResponse>(session.httpClient, fileUploader, {
      path: '/media',
      fileUri: fileStorage.getFileUri(path),
      mimeType,
      fields: { id, ownerType, ownerId, mediaRole },
      onProgress: setProgress,
    });
    // A proxy can answer 200 with its own page, and the local file is the only copy.
    if (storageKey !== id) {
      throw new Error(`the response to the upload of file ${id} lacks its storageKey`);
    }
  } finally {
    setProgress(null);
  }
  assertSessionIsActive(session);
  const kind = getFileKind(mimeType);
  if (kind === 'image') {
    prefetchThumbnail(session, id);
  }
  return {
    status: 'present',
    file: { id, storageKey: id, kind, sizeBytes, width: null, height: null },
  };
}

async function runOperation(session: SyncSession, operation: FileOperation): Promise<FileOutcome> {
  try {
    if (operation.kind === 'upload') {
      return await uploadQueuedFile(session, operation);
    }
    await requestFileDeletion(session, operation.id);
    return { status: 'absent' };
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    const errorCode = toApiError(error).code;
    return errorCode === 'gone' ? { status: 'absent' } : { status: 'failed', errorCode };
  }
}

function computeOutcomeChanges(
  state: RootState,
  operation: FileOperation,
  outcome: FileOutcome,
): ChangeSet {
  const { id, ownerType, ownerId, mediaRole } = operation;
  if (state.fileOperations[id] !== operation) {
    // The user removed the file or its owner during the request.
    return {};
  }
  if (outcome.status === 'failed') {
    return { fileOperations: { [id]: { ...operation, ...outcome } } };
  }
  const owner = state.records[ownerType][ownerId];
  if (!owner || isTombstone(owner.record)) {
    return { fileOperations: { [id]: null } };
  }
  // The owner's list is updated here, so that it is right even if the pull never arrives.
  const otherFiles = getUploadedFiles(owner.record, mediaRole).filter((file) => file.id !== id);
  const files = outcome.status === 'present' ? [...otherFiles, outcome.file] : otherFiles;
  const record = { ...owner.record, [FILE_FIELD_NAMES[mediaRole].files]: files };
  return {
    records: { [ownerType]: { [ownerId]: { ...owner, record } } },
    fileOperations: { [id]: null },
  };
}

/** Deletions go first, because they free the slots and the storage that uploads need. */
export async function processFileQueue(cycle: SyncCycle): Promise<void> {
  const { session } = cycle;
  const operations = sortBy(
    Object.values(session.getState().fileOperations).filter(({ status }) => status === 'pending'),
    [({ kind }) => (kind === 'deletion' ? 0 : 1), 'sequenceNumber'],
  );
  for (const operation of operations) {
    const isQueued = session.getState().fileOperations[operation.id] === operation;
    if (!isQueued || !isReady(cycle, operation)) {
      continue;
    }
    const outcome = await runOperation(session, operation);
    await commitChanges(session, (state) => computeOutcomeChanges(state, operation, outcome));
    if (outcome.status === 'failed') {
      const { errorCode } = outcome;
      session.services.crashReporter.reportSyncFailure({ recordType: 'mediaFile', errorCode });
    } else {
      cycle.changedRecordTypes.add(operation.ownerType);
    }
  }
}
