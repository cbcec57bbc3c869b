import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';

import type { ResponseCache } from '@/lib/storage/responseCache';
import type { rootReducer } from '@/redux/rootReducer';
import type { SyncSessionRef } from '@/redux/sync/syncSession';
import type { Services } from '@/types/services';

export interface ThunkExtra {
  services: Services;
  httpClient: AxiosInstance;
  responseCache: ResponseCache;
  /** Held while the stored session is read, written or erased. */
  sessionLock: Mutex;
  syncSessionRef: SyncSessionRef;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
