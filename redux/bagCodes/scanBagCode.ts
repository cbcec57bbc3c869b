import { isTransientError, toApiError } from '@/lib/apiError';
import { studshelfApi } from '@/redux/api/generated/studshelfApi';
import { selectBagCodeEntry } from '@/redux/selectors/bagCodes';
import { selectDisplayCurrency } from '@/redux/selectors/selectDisplayCurrency';
import { selectIsOnline } from '@/redux/slices/appStatusSlice';
import { selectBagCodeEntries } from '@/redux/slices/bagCodesSlice';
import { codeScanned, lookupFinished } from '@/redux/slices/scanSessionSlice';
import type { AppThunk } from '@/redux/types';
import type { ScanResult } from '@/types/scanner';
import { getLookupCodes, isLegacyCode } from '@/utils/bagCodes';

import { loadBagCodeTable } from './loadBagCodeTable';

function lookUpOnServer(text: string): AppThunk<Promise<ScanResult>> {
  return async (dispatch, getState) => {
    if (!selectIsOnline(getState())) {
      return { status: 'unchecked', text };
    }
    const currency = selectDisplayCurrency(getState());
    for (const code of getLookupCodes(text)) {
      const { data: entry, error } = await dispatch(
        studshelfApi.endpoints.getBagCode.initiate({ code, currency }, { subscribe: false }),
      );
      if (entry) {
        return { status: 'matched', text, entry };
      }
      if (isTransientError(toApiError(error))) {
        return { status: 'unchecked', text };
      }
    }
    return { status: 'unknown', text };
  };
}

function lookUpUncachedCode(text: string): AppThunk<Promise<ScanResult>> {
  return async (dispatch, getState) => {
    if (selectBagCodeEntries(getState()) === null) {
      await dispatch(loadBagCodeTable());
    }
    const entry = selectBagCodeEntry(getState(), text);
    if (entry) {
      return { status: 'matched', text, entry };
    }
    return isLegacyCode(text) ? { status: 'legacy', text } : dispatch(lookUpOnServer(text));
  };
}

/** A code in the cached table is matched synchronously, with no request. `text` is trimmed. */
export function scanBagCode(text: string): AppThunk<Promise<ScanResult>> {
  return async (dispatch, getState) => {
    const entry = selectBagCodeEntry(getState(), text);
    if (entry) {
      return dispatch(codeScanned({ status: 'matched', text, entry })).payload;
    }
    dispatch(codeScanned({ status: 'checking', text }));
    return dispatch(lookupFinished(await dispatch(lookUpUncachedCode(text)))).payload;
  };
}
