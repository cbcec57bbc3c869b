import { combineReducers } from '@reduxjs/toolkit';

import { baseApi } from '@/redux/api/baseApi';
import { appStatusSlice } from '@/redux/slices/appStatusSlice';
import { bagCodesSlice } from '@/redux/slices/bagCodesSlice';
import { fileOperationsSlice } from '@/redux/slices/fileOperationsSlice';
import { preferencesSlice } from '@/redux/slices/preferencesSlice';
import { recordsSlice } from '@/redux/slices/recordsSlice';
import { scanSessionSlice } from '@/redux/slices/scanSessionSlice';
import { sessionSlice } from '@/redux/slices/sessionSlice';
import { syncSlice } from '@/redux/slices/syncSlice';

export const rootReducer = combineReducers({
  api: baseApi.reducer,
  appStatus: appStatusSlice.reducer,
  bagCodes: bagCodesSlice.reducer,
  fileOperations: fileOperationsSlice.reducer,
  preferences: preferencesSlice.reducer,
  records: recordsSlice.reducer,
  scanSession: scanSessionSlice.reducer,
  session: sessionSlice.reducer,
  sync: syncSlice.reducer,
});
