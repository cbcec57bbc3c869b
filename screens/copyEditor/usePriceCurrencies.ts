import { uniq } from 'es-toolkit';

import { useDisplayCurrency } from '@/hooks/useDisplayCurrency';
import { useListCurrenciesQuery } from '@/redux/api/generated/studshelfApi';

/** The currencies that a price field offers, the likeliest first. */
export function usePriceCurrencies(selectedCurrency: string): string[] {
  const displayCurrency = useDisplayCurrency();
  const { data } = useListCurrenciesQuery();
  return uniq([
    displayCurrency,
    selectedCurrency,
    ...(data?.displayCurrencies ?? []),
    ...(data?.currencies ?? []),
  ]);
}
