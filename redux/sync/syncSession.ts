import { Mutex } from 'async-mutex';

import type { AppDispatch, RootState, ThunkExtra } from '@/redux/types';

/** Lasts from sign-in to sign-out. Work that outlives its session must change nothing. */
export interface SyncSession extends Pick<ThunkExtra, 'services' | 'httpClient'> {
  userId: string;
  dispatch: AppDispatch;
  getState(): RootState;
  abortController: AbortController;
  /** Held while stored data is loaded, and from reading a record until its change is stored. */
  writeLock: Mutex;
  /** Held for the duration of a cycle. */
  cycleLock: Mutex;
}

export interface SyncSessionRef {
  current: SyncSession | null;
}

interface StoreApi {
  dispatch: AppDispatch;
  getState(): RootState;
  extra: ThunkExtra;
}

export function createSyncSession(userId: string, storeApi: StoreApi): SyncSession {
  return {
    userId,
    dispatch: storeApi.dispatch,
    getState: storeApi.getState,
    services: storeApi.extra.services,
    httpClient: storeApi.extra.httpClient,
    abortController: new AbortController(),
    writeLock: new Mutex(),
    cycleLock: new Mutex(),
  };
}

export function getSyncSession({ syncSessionRef }: ThunkExtra): SyncSession {
  if (!syncSessionRef.current) {
    throw new Error('syncSessionRef.current is null: no user is signed in');
  }
  return syncSessionRef.current;
}

export function isSessionActive(session: SyncSession): boolean {
  return !session.abortController.signal.aborted;
}

export function assertSessionIsActive(session: SyncSession): void {
  if (!isSessionActive(session)) {
    throw new Error(`the sync session of user ${session.userId} has ended`);
  }
}
