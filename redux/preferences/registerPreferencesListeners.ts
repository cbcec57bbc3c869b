import { isAnyOf } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

import { writePreferences } from '@/lib/storage/preferencesStorage';
import { studshelfApi } from '@/redux/api/generated/studshelfApi';
import { appForegrounded, appInitialized } from '@/redux/slices/appStatusSlice';
import { preferencesChanged, selectAppearance } from '@/redux/slices/preferencesSlice';
import { sessionEnded } from '@/redux/slices/sessionSlice';
import { syncCompleted } from '@/redux/slices/syncSlice';
import type { AppStartListening } from '@/redux/types';

import { pushPendingCurrency } from './currencyThunks';

export function registerPreferencesListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: preferencesChanged,
    effect: (_action, { getState, extra }) =>
      writePreferences(extra.services.keyValueStorage, getState().preferences),
  });

  // Alerts, the keyboard, pickers and the share sheet follow the system's setting, not the theme.
  startListening({
    predicate: (_action, state, previousState) =>
      selectAppearance(state) !== selectAppearance(previousState),
    effect: (_action, { getState, extra }) =>
      extra.services.nativeAppearance.setAppearance(selectAppearance(getState())),
  });

  startListening({
    actionCreator: syncCompleted,
    effect: (_action, { dispatch }) => dispatch(pushPendingCurrency()),
  });

  // One user's choice must not reach the next user's account.
  startListening({
    actionCreator: sessionEnded,
    effect: (_action, { dispatch, getState }) => {
      if (getState().preferences.isCurrencyPending) {
        dispatch(preferencesChanged({ isCurrencyPending: false }));
      }
    },
  });

  startListening({
    matcher: isAnyOf(appInitialized, appForegrounded),
    effect: (_action, { dispatch }) => {
      dispatch(studshelfApi.util.prefetch('listCurrencies', undefined, {}));
    },
  });

  startListening({
    matcher: studshelfApi.endpoints.listCurrencies.matchFulfilled,
    effect: ({ payload }, { dispatch }) => {
      const deviceCode = getLocales()[0]?.currencyCode;
      const deviceCurrency = payload.displayCurrencies.find((code) => code === deviceCode) ?? null;
      dispatch(preferencesChanged({ deviceCurrency }));
    },
  });
}
