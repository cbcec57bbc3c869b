import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Preferences } from '@/types/preferences';

const initialState: Preferences = {
  appearance: 'system',
  hasSeenWelcome: false,
  chosenCurrency: null,
  isCurrencyPending: false,
  deviceCurrency: null,
};

function mergePreferences(state: Preferences, action: PayloadAction<Partial<Preferences>>) {
  return { ...state, ...action.payload };
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: { preferencesRestored: mergePreferences, preferencesChanged: mergePreferences },
  selectors: {
    selectAppearance: (state) => state.appearance,
    selectHasSeenWelcome: (state) => state.hasSeenWelcome,
  },
});

export const { preferencesRestored, preferencesChanged } = preferencesSlice.actions;
export const { selectAppearance, selectHasSeenWelcome } = preferencesSlice.selectors;
