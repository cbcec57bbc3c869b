import { createSlice } from '@reduxjs/toolkit';

import { studshelfApi, type BagCodeEntry } from '@/redux/api/generated/studshelfApi';

interface BagCodesState {
  entries: BagCodeEntry[] | null;
  hasLoadFailed: boolean;
}

const initialState: BagCodesState = { entries: null, hasLoadFailed: false };
const { matchPending, matchFulfilled, matchRejected } = studshelfApi.endpoints.listBagCodes;

/** Keeps the last table outside the query cache, which each sign-in and sign-out resets. */
export const bagCodesSlice = createSlice({
  name: 'bagCodes',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(matchPending, (state) => {
        state.hasLoadFailed = false;
      })
      .addMatcher(matchFulfilled, (_state, { payload }) => ({
        entries: payload.items,
        hasLoadFailed: false,
      }))
      .addMatcher(matchRejected, (state, { meta }) => {
        // `condition` marks a request that was skipped because the same one is running or cached.
        state.hasLoadFailed ||= !meta.condition;
      }),
  selectors: {
    selectBagCodeEntries: (state) => state.entries,
    selectHasBagCodeLoadFailed: (state) => state.hasLoadFailed,
  },
});

export const { selectBagCodeEntries, selectHasBagCodeLoadFailed } = bagCodesSlice.selectors;
