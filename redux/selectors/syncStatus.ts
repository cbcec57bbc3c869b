import { createSelector } from '@reduxjs/toolkit';

import { RECORD_TYPES } from '@/redux/sync/recordDefinitions';
import type { RootState } from '@/redux/types';
import type { RecordType, SyncRecord, SyncStatus, Tombstone } from '@/types/records';
import type { FileOperation, RecordEntry, SyncErrorCode } from '@/types/sync';

import { selectFileOperationsByOwnerId } from './recordFiles';

/** A record whose content or files have not all reached the server. */
export interface UnsyncedChange {
  recordType: RecordType;
  record: SyncRecord | Tombstone;
  status: SyncStatus;
  errorCode: SyncErrorCode | undefined;
  uploadCount: number;
}

function combineStatuses(entry: RecordEntry | undefined, operations: FileOperation[] = []) {
  const statuses = [entry?.status, ...operations.map(({ status }) => status)];
  if (statuses.includes('failed')) {
    return 'failed';
  }
  return statuses.includes('pending') ? 'pending' : 'synced';
}

/** A file's failure comes first, because it is the cause of its MOC's `photo_required`. */
function findErrorCode(entry: RecordEntry | undefined, operations: FileOperation[] = []) {
  return operations.find(({ status }) => status === 'failed')?.errorCode ?? entry?.errorCode;
}

export function selectSyncStatus(state: RootState, recordType: RecordType, id: string): SyncStatus {
  return combineStatuses(state.records[recordType][id], selectFileOperationsByOwnerId(state)[id]);
}

export function selectRecordErrorCode(
  state: RootState,
  recordType: RecordType,
  id: string,
): SyncErrorCode | undefined {
  return findErrorCode(state.records[recordType][id], selectFileOperationsByOwnerId(state)[id]);
}

export const selectUnsyncedChanges = createSelector(
  [(state: RootState) => state.records, selectFileOperationsByOwnerId],
  (records, operationsByOwnerId) =>
    RECORD_TYPES.flatMap((recordType) =>
      Object.values<RecordEntry>(records[recordType])
        .filter(({ status, record }) => status !== 'synced' || record.id in operationsByOwnerId)
        .map((entry): UnsyncedChange => {
          const operations = operationsByOwnerId[entry.record.id] ?? [];
          return {
            recordType,
            record: entry.record,
            status: combineStatuses(entry, operations),
            errorCode: findErrorCode(entry, operations),
            uploadCount: operations.filter(({ kind }) => kind === 'upload').length,
          };
        }),
    ),
);

export function selectUnsyncedCount(state: RootState): number {
  return selectUnsyncedChanges(state).length;
}

export const selectFailedCount = createSelector(
  [selectUnsyncedChanges],
  (changes) => changes.filter(({ status }) => status === 'failed').length,
);

const selectHasRecords = createSelector([(state: RootState) => state.records], (records) =>
  RECORD_TYPES.some((recordType) => Object.keys(records[recordType]).length > 0),
);

/** On a new device the records are `loading` until the first pull delivers some or ends. */
export function selectRecordsStatus(state: RootState): 'loading' | 'ready' | 'failed' {
  const { loadStatus, metadata, errorCode } = state.sync;
  if (loadStatus !== 'loaded') {
    return loadStatus;
  }
  const isAwaitingFirstPull = metadata.lastSyncedAt === null && errorCode === null;
  return isAwaitingFirstPull && !selectHasRecords(state) ? 'loading' : 'ready';
}

export function selectSyncErrorCode(state: RootState): SyncErrorCode | null {
  return state.sync.errorCode;
}

export function selectIsSyncing(state: RootState): boolean {
  return state.sync.isRunning;
}

export function selectLastSyncedAt(state: RootState): string | null {
  return state.sync.metadata.lastSyncedAt;
}
