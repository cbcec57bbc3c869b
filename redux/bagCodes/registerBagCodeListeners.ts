import { isAnyOf } from '@reduxjs/toolkit';
import { compact, uniq } from 'es-toolkit';

import { studshelfApi } from '@/redux/api/generated/studshelfApi';
import { selectDisplayCurrency } from '@/redux/selectors/selectDisplayCurrency';
import {
  appForegrounded,
  appInitialized,
  networkStatusChanged,
  selectIsInitialized,
  selectIsOnline,
} from '@/redux/slices/appStatusSlice';
import { sessionEnded, sessionStarted } from '@/redux/slices/sessionSlice';
import type { AppStartListening } from '@/redux/types';

import { loadBagCodeTable } from './loadBagCodeTable';

// A session change resets the query cache, which aborts a running request for the table.
const isRefreshTrigger = isAnyOf(
  appInitialized,
  appForegrounded,
  networkStatusChanged,
  sessionStarted,
  sessionEnded,
);

/** Keeps the table and its images on the device, so that the first scan works with no signal. */
export function registerBagCodeListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      selectIsInitialized(state) &&
      (isRefreshTrigger(action) ||
        selectDisplayCurrency(state) !== selectDisplayCurrency(previousState)),
    effect: (_action, { dispatch }) => dispatch(loadBagCodeTable()),
  });

  startListening({
    matcher: studshelfApi.endpoints.listBagCodes.matchFulfilled,
    effect: async ({ payload }, { getState, extra: { services } }) => {
      if (selectIsOnline(getState())) {
        const imageUrls = uniq(compact(payload.items.map(({ item }) => item.imageUrl)));
        await services.imageCache.prefetchImages(imageUrls);
      }
    },
  });
}
