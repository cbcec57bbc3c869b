import type { RootState } from '@/redux/types';
import type { DisplayCurrency } from '@/types/api';

export function selectDisplayCurrency({ session, preferences }: RootState): DisplayCurrency {
  return (
    session.user?.displayCurrency ??
    preferences.chosenCurrency ??
    preferences.deviceCurrency ??
    'USD'
  );
}
