import { combineReducers } from '@reduxjs/toolkit';

import { baseApi } from '@/redux/api/baseApi';
import { appStatusSlice } from '@/redux/slices/appStatusSlice';
import { preferencesSlice } from '@/redux/slices/preferencesSlice';
import { sessionSlice } from '@/redux/slices/sessionSlice';

export const rootReducer = combineReducers({
  api: baseApi.reducer,
  appStatus: appStatusSlice.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
});
