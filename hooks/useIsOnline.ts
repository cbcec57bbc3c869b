import { useAppSelector } from '@/hooks/useAppSelector';
import { selectIsOnline } from '@/redux/slices/appStatusSlice';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
