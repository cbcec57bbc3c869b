import { isAnyOf } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

import { writePreferences } from '@/lib/storage/preferencesStorage';
import { studshelfApi } from '@/redux/api/generated/studshelfApi';
import { appForegrounded, appInitialized } from '@/redux/slices/appStatusSlice';
import { preferencesChanged } from '@/redux/slices/preferencesSlice';
import type { AppStartListening } from '@/redux/types';

export function registerPreferencesListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: preferencesChanged,
    effect: (_action, { getState, extra }) =>
      writePreferences(extra.services.keyValueStorage, getState().preferences),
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
