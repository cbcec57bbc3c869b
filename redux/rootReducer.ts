import { combineReducers } from '@reduxjs/toolkit';

import { baseApi } from '@/redux/api/baseApi';
import { appStatusSlice } from '@/redux/slices/appStatusSlice';
import { fileOperationsSlice } from '@/redux/slices/fileOperationsSlice';
import { preferencesSlice } from '@/redux/slices/preferencesSlice';
import { recordsSlice } from '@/redux/slices/recordsSlice';
import { sessionSlice } from '@/redux/slices/sessionSlice';
import { syncSlice } from '@/redux/slices/syncSlice';

export const rootReducer = combineReducers({
  api: baseApi.reducer,
  appStatus: appStatusSlice.reducer,
  fileOperations: fileOperationsSlice.reducer,
  preferences: preferencesSlice.reducer,
  records: recordsSlice.reducer,
  session: sessionSlice.reducer,
  sync: syncSlice.reducer,
});
