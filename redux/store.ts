import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { createHttpClient } from '@/lib/axios';
import { createResponseCache } from '@/lib/storage/responseCache';
import { baseApi } from '@/redux/api/baseApi';
import { registerListeners } from '@/redux/registerListeners';
import { rootReducer } from '@/redux/rootReducer';
import { endSession } from '@/redux/session/sessionThunks';
import { selectToken } from '@/redux/slices/sessionSlice';
import type { AppDispatch, AppStore, RootState, ThunkExtra } from '@/redux/types';
import type { Services } from '@/types/services';

export function createStore(services: Services): AppStore {
  const extra: ThunkExtra = {
    services,
    responseCache: createResponseCache(services.keyValueStorage),
    sessionLock: new Mutex(),
    syncSessionRef: { current: null },
    httpClient: createHttpClient({
      baseUrl: services.apiBaseUrl,
      getToken: () => selectToken(store.getState()),
      onSessionRejected: ({ code }) =>
        void store.dispatch(endSession(code === 'account_deleted' ? code : 'expired')),
    }),
  };

  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({
    extra,
    onError: (error) => services.crashReporter.reportError(error),
  });
  registerListeners(listeners.startListening);

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks walk the whole state after each action, which stalls a large collection.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  return store;
}
