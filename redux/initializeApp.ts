import { AppState } from 'react-native';

import { readPreferences } from '@/lib/storage/preferencesStorage';
import { restoreSession } from '@/redux/session/sessionThunks';
import {
  appForegrounded,
  appInitialized,
  networkStatusChanged,
  selectIsOnline,
} from '@/redux/slices/appStatusSlice';
import { preferencesRestored } from '@/redux/slices/preferencesSlice';
import type { AppThunk } from '@/redux/types';

/** Unreadable preferences take their defaults, and an unreadable session starts a guest's. */
export function initializeApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { keyValueStorage, crashReporter } }) => {
    const preferences = await readPreferences(keyValueStorage).catch(crashReporter.reportError);
    dispatch(preferencesRestored(preferences ?? {}));
    await dispatch(restoreSession()).catch(crashReporter.reportError);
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
