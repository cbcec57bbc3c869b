import { isAnyOf } from '@reduxjs/toolkit';

import { appForegrounded, networkStatusChanged } from '@/redux/slices/appStatusSlice';
import { sessionEnded, sessionStarted } from '@/redux/slices/sessionSlice';
import { syncFailed, syncStarted } from '@/redux/slices/syncSlice';
import type { AppStartListening } from '@/redux/types';

import { getRetryDelay } from './getRetryDelay';
import { synchronize } from './synchronize';
import { createSyncSession } from './syncSession';

function registerSessionListener(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    effect: (action, listenerApi) => {
      const { syncSessionRef } = listenerApi.extra;
      syncSessionRef.current?.abortController.abort();
      syncSessionRef.current = sessionStarted.match(action)
        ? createSyncSession(action.payload.user.id, listenerApi)
        : null;
      void listenerApi.dispatch(synchronize());
    },
  });
}

function registerRetryListener(startListening: AppStartListening): void {
  let cancelRetry: (() => void) | undefined;
  startListening({
    matcher: isAnyOf(syncFailed, syncStarted, sessionEnded),
    effect: (action, { dispatch, getState, extra }) => {
      cancelRetry?.();
      if (syncFailed.match(action)) {
        const delayMs = getRetryDelay(getState().sync.consecutiveFailureCount, Math.random());
        cancelRetry = extra.services.clock.setTimer(() => void dispatch(synchronize()), delayMs);
      }
    },
  });
}

export function registerSyncListeners(startListening: AppStartListening): void {
  registerSessionListener(startListening);
  registerRetryListener(startListening);
  startListening({
    predicate: (action) =>
      appForegrounded.match(action) || (networkStatusChanged.match(action) && action.payload),
    effect: (_action, { dispatch }) => dispatch(synchronize()),
  });
}
