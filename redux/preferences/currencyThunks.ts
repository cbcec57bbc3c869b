import { studshelfApi, type DisplayCurrency } from '@/redux/api/generated/studshelfApi';
import { preferencesChanged } from '@/redux/slices/preferencesSlice';
import { selectUser } from '@/redux/slices/sessionSlice';
import { synchronize } from '@/redux/sync/synchronize';
import type { AppThunk } from '@/redux/types';

/** Applies at once. A signed-in user's account receives the choice after the next sync cycle. */
export function chooseCurrency(chosenCurrency: DisplayCurrency): AppThunk {
  return (dispatch, getState) => {
    const isCurrencyPending = selectUser(getState()) !== null;
    dispatch(preferencesChanged({ chosenCurrency, isCurrencyPending }));
    void dispatch(synchronize());
  };
}

export function pushPendingCurrency(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { chosenCurrency, isCurrencyPending } = getState().preferences;
    if (!isCurrencyPending || !chosenCurrency) {
      return;
    }
    const { data: user } = await dispatch(
      studshelfApi.endpoints.updateCurrentUser.initiate(
        { updateUserRequest: { displayCurrency: chosenCurrency } },
        { track: false },
      ),
    );
    // A currency that was chosen during the request stays pending.
    if (user?.displayCurrency === getState().preferences.chosenCurrency) {
      dispatch(preferencesChanged({ isCurrencyPending: false }));
    }
  };
}
