import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from '@/redux/slices/sessionSlice';
import { changesCommitted, storedDataLoaded } from '@/redux/slices/syncSlice';
import type { RecordEntries } from '@/types/sync';

const initialState: RecordEntries = { copy: {}, moc: {}, wishlistEntry: {} };

function mergeEntries<E>(entries: Record<string, E>, changedEntries: Record<string, E> = {}) {
  // Immer visits every entry of an object that is not frozen yet.
  return Object.keys(changedEntries).length > 0
    ? Object.freeze({ ...entries, ...changedEntries })
    : entries;
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addMatcher(isAnyOf(storedDataLoaded, changesCommitted), (draft, { payload }) => {
        // Spreading the draft would create a proxy for each of the user's records.
        const state = original(draft) ?? initialState;
        const { records } = payload;
        if (!records) {
          return state;
        }
        return {
          copy: mergeEntries(state.copy, records.copy),
          moc: mergeEntries(state.moc, records.moc),
          wishlistEntry: mergeEntries(state.wishlistEntry, records.wishlistEntry),
        };
      })
      .addMatcher(isAnyOf(sessionStarted, sessionEnded), () => initialState);
  },
});
