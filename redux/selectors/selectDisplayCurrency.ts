import type { DisplayCurrency } from '@/redux/api/generated/studshelfApi';
import type { RootState } from '@/redux/types';

export function selectDisplayCurrency({ session, preferences }: RootState): DisplayCurrency {
  const accountCurrency = preferences.isCurrencyPending ? null : session.user?.displayCurrency;
  return accountCurrency ?? preferences.chosenCurrency ?? preferences.deviceCurrency ?? 'USD';
}
