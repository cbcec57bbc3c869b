import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppSelector } from '@/hooks/useAppSelector';
import { selectLastSyncedAt } from '@/redux/selectors/syncStatus';

/**
 * Calls `refetch` when the screen gains focus, and after each synchronization while it has focus,
 * since that may have published or unpublished one of the user's MOCs.
 */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  useEffect(() => {
    if (isFocused) {
      refetch();
    }
  }, [isFocused, lastSyncedAt, refetch]);
}
