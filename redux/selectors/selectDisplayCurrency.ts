import type { RootState } from '@/redux/types';
import type { DisplayCurrency } from '@/redux/api/generated/studshelfApi';

export function selectDisplayCurrency({ session, preferences }: RootState): DisplayCurrency {
  return (
    session.user?.displayCurrency ??
    preferences.chosenCurrency ??
    preferences.deviceCurrency ??
    'USD'
  );
}
