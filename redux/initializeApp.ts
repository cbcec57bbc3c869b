import { AppState } from 'react-native';

import { readPreferences } from '@/lib/storage/preferencesStorage';
import { readSession } from '@/lib/storage/sessionStorage';
import {
  appForegrounded,
  appInitialized,
  networkStatusChanged,
  selectIsOnline,
} from '@/redux/slices/appStatusSlice';
import { preferencesRestored } from '@/redux/slices/preferencesSlice';
import { sessionStarted } from '@/redux/slices/sessionSlice';
import type { AppThunk } from '@/redux/types';

/** Restores the preferences and the session. Unreadable storage starts the app as a guest. */
export function initializeApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      dispatch(preferencesRestored(await readPreferences(services.keyValueStorage)));
      const session = await readSession(services);
      if (session) {
        dispatch(sessionStarted(session));
      }
    } catch (error) {
      services.crashReporter.reportError(error);
    }
    dispatch(appInitialized());
  };
}

/** Turns network and foreground changes into actions. Returns the unsubscriber. */
export function monitorDeviceStatus(): AppThunk<() => void> {
  return (dispatch, getState, { services }) => {
    const unsubscribeFromNetwork = services.networkMonitor.subscribe((isOnline) => {
      if (isOnline !== selectIsOnline(getState())) {
        dispatch(networkStatusChanged(isOnline));
      }
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        dispatch(appForegrounded());
      }
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  };
}
