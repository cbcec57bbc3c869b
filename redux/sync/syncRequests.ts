import type { PullCopiesResponse, PushCopiesResponse } from '@/redux/api/generated/studshelfApi';
import type { RecordsByType, RecordType, Tombstone } from '@/types/records';

import { RECORD_DEFINITIONS } from './recordDefinitions';
import { assertSessionIsActive, type SyncSession } from './syncSession';

// The responses of the three record types differ only in the type of their records.
export interface PushResult<T extends RecordType> extends Omit<
  PushCopiesResponse['results'][number],
  'record'
> {
  record?: RecordsByType[T] | Tombstone;
}

interface PushResponse<T extends RecordType> extends Omit<PushCopiesResponse, 'results'> {
  results: PushResult<T>[];
}

interface PullResponse<T extends RecordType> extends Omit<PullCopiesResponse, 'records'> {
  records: (RecordsByType[T] | Tombstone)[];
}

// A batch or a page can be 1 MB, which takes longer than the default timeout on a weak signal.
const SYNC_TIMEOUT_MS = 60_000;

function getRequestConfig(session: SyncSession) {
  // The HTTP client sends the current token, which may be another user's after this session.
  assertSessionIsActive(session);
  return { signal: session.abortController.signal, timeout: SYNC_TIMEOUT_MS };
}

export async function requestPush<T extends RecordType>(
  session: SyncSession,
  recordType: T,
  inputs: object[],
): Promise<PushResponse<T>> {
  const response = await session.httpClient.put<PushResponse<T>>(
    RECORD_DEFINITIONS[recordType].path,
    { records: inputs },
    getRequestConfig(session),
  );
  return response.data;
}

export async function requestPull<T extends RecordType>(
  session: SyncSession,
  recordType: T,
): Promise<PullResponse<T>> {
  const cursor = session.getState().sync.metadata.cursors[recordType];
  const response = await session.httpClient.get<PullResponse<T>>(
    RECORD_DEFINITIONS[recordType].path,
    { ...getRequestConfig(session), params: { cursor } },
  );
  return response.data;
}

export async function requestFileDeletion(session: SyncSession, fileId: string): Promise<void> {
  await session.httpClient.delete(`/media/${fileId}`, getRequestConfig(session));
}
