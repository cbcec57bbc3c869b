import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from '@/redux/slices/sessionSlice';
import { changesCommitted, storedDataLoaded } from '@/redux/slices/syncSlice';
import type { FileOperation } from '@/types/sync';

const initialState: Record<string, FileOperation> = {};

export const fileOperationsSlice = createSlice({
  name: 'fileOperations',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addMatcher(isAnyOf(storedDataLoaded, changesCommitted), (state, { payload }) => {
        for (const [id, operation] of Object.entries(payload.fileOperations ?? {})) {
          if (operation) {
            state[id] = operation;
          } else {
            delete state[id];
          }
        }
      })
      .addMatcher(isAnyOf(sessionStarted, sessionEnded), () => initialState);
  },
});
