import { useCallback } from 'react';

import { SAVE_FAILED_TOAST } from '@/components/copies/saveFailedToast';
import { useToast } from '@/components/feedback/ToastProvider';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { retryFailedChanges } from '@/redux/sync/retryFailedChanges';

/** The returned function retries one record and its files, or without an id all that failed. */
export function useRetrySync(): (recordId?: string) => void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return useCallback(
    (recordId) => {
      dispatch(retryFailedChanges(recordId)).catch(() => showToast(SAVE_FAILED_TOAST));
    },
    [dispatch, showToast],
  );
}
