import { isAnyOf } from '@reduxjs/toolkit';

import { studshelfApi } from '@/redux/api/generated/studshelfApi';
import { getCachedAt } from '@/redux/api/getCachedAt';
import { selectCopies, selectWishlistEntries } from '@/redux/selectors/records';
import { selectDisplayCurrency } from '@/redux/selectors/selectDisplayCurrency';
import { appForegrounded } from '@/redux/slices/appStatusSlice';
import { sessionStarted } from '@/redux/slices/sessionSlice';
import { syncCompleted } from '@/redux/slices/syncSlice';
import type { AppStartListening, RootState } from '@/redux/types';
import { getPriceKey, getPurchasePrice, getSalePrice } from '@/utils/valuation';

/** Returns the item ids and foreign prices of the records that the server already has. */
function listValuationKeys(state: RootState): string[] {
  const currency = selectDisplayCurrency(state);
  const copies = selectCopies(state).filter(
    ({ id }) => state.records.copy[id]?.status === 'synced',
  );
  const wishlistEntries = selectWishlistEntries(state).filter(
    ({ id }) => state.records.wishlistEntry[id]?.status === 'synced',
  );
  const foreignPrices = copies
    .flatMap((copy) => [getPurchasePrice(copy), getSalePrice(copy)])
    .filter((price) => price.amount !== null && price.currency !== currency);
  return [
    ...[...copies, ...wishlistEntries].map(({ itemId }) => itemId),
    ...foreignPrices.map(getPriceKey),
  ];
}

/**
 * Fetches the valuation after a sync, also when no screen shows it, so that it is stored for
 * offline use. Most edits add no item and no price, and then it is not fetched again.
 */
export function registerValuationListeners(startListening: AppStartListening): void {
  let fetchedKeys = new Set<string>();

  startListening({
    matcher: isAnyOf(sessionStarted, appForegrounded),
    effect: () => fetchedKeys.clear(),
  });

  startListening({
    actionCreator: syncCompleted,
    effect: async (_action, { cancelActiveListeners, condition, dispatch, getState, pause }) => {
      cancelActiveListeners();
      const valuationKeys = listValuationKeys(getState());
      if (valuationKeys.every((key) => fetchedKeys.has(key))) {
        return;
      }
      const query = { currency: selectDisplayCurrency(getState()) };
      const { getValuation } = studshelfApi.endpoints;
      const isIdle = () => !getValuation.select(query)(getState()).isLoading;
      // RTK Query ignores a refetch while a request runs, and that request may predate the sync.
      while (!isIdle()) {
        await condition(isIdle);
      }
      const { data, isSuccess } = await pause(
        dispatch(getValuation.initiate(query, { forceRefetch: true, subscribe: false })),
      );
      if (isSuccess && getCachedAt(data) === null) {
        fetchedKeys = new Set(valuationKeys);
      }
    },
  });
}
