import { useCallback, useState } from 'react';

import { useAppDispatch } from '@/hooks/useAppDispatch';
import { synchronize } from '@/redux/sync/synchronize';

/** `isRefreshing` covers only cycles that the user asked for, not those in the background. */
export function useSyncRefresh() {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await dispatch(synchronize());
    setIsRefreshing(false);
  }, [dispatch]);

  return { isRefreshing, refresh };
}
