import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from '@/redux/api/baseApi';
import type { OfflineQueryMeta } from '@/redux/api/offlineBaseQuery';
import { cacheOwnedSets } from '@/redux/api/cacheOwnedSets';
import { networkStatusChanged } from '@/redux/slices/appStatusSlice';
import { sessionEnded, sessionStarted } from '@/redux/slices/sessionSlice';
import { syncCompleted } from '@/redux/slices/syncSlice';
import type { AppStartListening, AppThunk } from '@/redux/types';

interface QueryAction extends UnknownAction {
  meta: {
    arg: { endpointName: string; originalArgs: unknown };
    baseQueryMeta?: OfflineQueryMeta;
  };
}

interface QueryEndpoint {
  initiate(args: unknown, options: { forceRefetch: boolean; subscribe: boolean }): AppThunk;
}

function isFulfilledQuery(action: UnknownAction): action is QueryAction {
  return action.type === `${baseApi.reducerPath}/executeQuery/fulfilled`;
}

export function registerApiListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isFulfilledQuery,
    effect: ({ meta }, { dispatch }) => {
      const endpoints: Record<string, QueryEndpoint> = baseApi.endpoints;
      const endpoint = endpoints[meta.arg.endpointName];
      if (endpoint && meta.baseQueryMeta?.needsRevalidation) {
        dispatch(
          endpoint.initiate(meta.arg.originalArgs, { forceRefetch: true, subscribe: false }),
        );
      }
    },
  });

  startListening({
    actionCreator: networkStatusChanged,
    effect: ({ payload: isOnline }, { dispatch }) => {
      const { onOnline, onOffline } = baseApi.internalActions;
      dispatch(isOnline ? onOnline() : onOffline());
    },
  });

  startListening({
    matcher: isAnyOf(syncCompleted, sessionEnded),
    effect: async (action, { cancelActiveListeners, dispatch, signal }) => {
      cancelActiveListeners();
      if (syncCompleted.match(action)) {
        await dispatch(cacheOwnedSets(signal));
      }
    },
  });

  // Responses depend on the user, so none outlives a session.
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    effect: (_action, { dispatch }) => void dispatch(baseApi.util.resetApiState()),
  });
}
