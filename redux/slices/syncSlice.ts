import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from '@/redux/slices/sessionSlice';
import type { RecordType } from '@/types/records';
import type { ChangeSet, SyncErrorCode, SyncMetadata } from '@/types/sync';

interface SyncState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  metadata: SyncMetadata;
  isRequested: boolean;
  isRunning: boolean;
  errorCode: SyncErrorCode | null;
  consecutiveFailureCount: number;
  activeUpload: { fileId: string; fraction: number } | null;
}

export const INITIAL_METADATA: SyncMetadata = { cursors: {}, clockOffsetMs: 0, lastSyncedAt: null };

const initialState: SyncState = {
  loadStatus: 'loading',
  metadata: INITIAL_METADATA,
  isRequested: false,
  isRunning: false,
  errorCode: null,
  consecutiveFailureCount: 0,
  activeUpload: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    storedDataLoaded(state, action: PayloadAction<ChangeSet>) {
      state.loadStatus = 'loaded';
      state.metadata = action.payload.metadata ?? state.metadata;
    },
    storedDataLoadFailed(state) {
      state.loadStatus = 'failed';
    },
    changesCommitted(state, action: PayloadAction<ChangeSet>) {
      state.metadata = action.payload.metadata ?? state.metadata;
    },
    syncRequested(state) {
      state.isRequested = true;
    },
    syncStarted(state) {
      state.isRequested = false;
      state.isRunning = true;
    },
    syncCompleted(state, _action: PayloadAction<{ changedRecordTypes: RecordType[] }>) {
      state.isRunning = false;
      state.errorCode = null;
      state.consecutiveFailureCount = 0;
    },
    syncFailed(state, action: PayloadAction<SyncErrorCode>) {
      state.isRunning = false;
      state.errorCode = action.payload;
      state.consecutiveFailureCount += 1;
    },
    activeUploadChanged(state, action: PayloadAction<SyncState['activeUpload']>) {
      state.activeUpload = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), () => initialState);
  },
});

export const {
  storedDataLoaded,
  storedDataLoadFailed,
  changesCommitted,
  syncRequested,
  syncStarted,
  syncCompleted,
  syncFailed,
  activeUploadChanged,
} = syncSlice.actions;
