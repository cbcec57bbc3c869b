import { studshelfApi } from '@/redux/api/generated/studshelfApi';
import { getCachedAt } from '@/redux/api/getCachedAt';
import { selectDisplayCurrency } from '@/redux/selectors/selectDisplayCurrency';
import type { AppThunk } from '@/redux/types';

/** Loads the table from storage or the server, and never rejects. */
export function loadBagCodeTable(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { listBagCodes } = studshelfApi.endpoints;
    const query = { currency: selectDisplayCurrency(getState()) };
    const hasLastRequestFailed = getCachedAt(listBagCodes.select(query)(getState()).data) !== null;
    await dispatch(
      listBagCodes.initiate(query, { subscribe: false, forceRefetch: hasLastRequestFailed }),
    );
  };
}
