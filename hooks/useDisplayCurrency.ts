import { useAppSelector } from '@/hooks/useAppSelector';
import { selectDisplayCurrency } from '@/redux/selectors/selectDisplayCurrency';

export function useDisplayCurrency() {
  return useAppSelector(selectDisplayCurrency);
}
