import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const appStatusSlice = createSlice({
  name: 'appStatus',
  initialState: { isInitialized: false, isOnline: true },
  reducers: {
    appInitialized(state) {
      state.isInitialized = true;
    },
    networkStatusChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
  selectors: {
    selectIsInitialized: (state) => state.isInitialized,
    selectIsOnline: (state) => state.isOnline,
  },
});

export const appForegrounded = createAction('appStatus/appForegrounded');
export const { appInitialized, networkStatusChanged } = appStatusSlice.actions;
export const { selectIsInitialized, selectIsOnline } = appStatusSlice.selectors;
