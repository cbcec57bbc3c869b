import { studshelfApi, type DisplayCurrency } from '@/redux/api/generated/studshelfApi';
import { selectDisplayCurrency } from '@/redux/selectors/selectDisplayCurrency';
import { selectBagCodeEntries } from '@/redux/slices/bagCodesSlice';
import type { AppThunk } from '@/redux/types';

const STORED_CURRENCY_KEY = 'bagCodeTableCurrency';

function queryTable(currency: DisplayCurrency) {
  return studshelfApi.endpoints.listBagCodes.initiate({ currency }, { subscribe: false });
}

/**
 * Loads the table from storage or the server, and never rejects. A table is stored per currency:
 * after the currency was changed offline, the previous currency's table still identifies boxes.
 */
export function loadBagCodeTable(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { keyValueStorage, crashReporter } }) => {
    const currency = selectDisplayCurrency(getState());
    const { isSuccess } = await dispatch(queryTable(currency));
    try {
      if (isSuccess) {
        await keyValueStorage.setItem(STORED_CURRENCY_KEY, currency);
        return;
      }
      const storedCurrency = await keyValueStorage.getItem(STORED_CURRENCY_KEY);
      if (storedCurrency && selectBagCodeEntries(getState()) === null) {
        await dispatch(queryTable(storedCurrency as DisplayCurrency));
      }
    } catch (error) {
      crashReporter.reportError(error);
    }
  };
}
