import type { RecordsByType, RecordType, Tombstone } from '@/types/records';
import type * as Api from '@/redux/api/generated/studshelfApi';

import { RECORD_DEFINITIONS } from './recordDefinitions';
import { assertSessionIsActive, type SyncSession } from './syncSession';

type WithRecord<Body, Key extends keyof Body, Value> = Omit<Body, Key> &
  Pick<Record<Key, Value>, Key>;

export type PushResult<T extends RecordType> = Omit<
  Api.PushCopiesApiResponse['results'][number],
  'record'
> & { record?: RecordsByType[T] | Tombstone };

type PushResponse<T extends RecordType> = WithRecord<
  Api.PushCopiesApiResponse,
  'results',
  PushResult<T>[]
>;

export type PullResponse<T extends RecordType> = WithRecord<
  Api.PullCopiesApiResponse,
  'records',
  (RecordsByType[T] | Tombstone)[]
>;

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
