import { router } from 'expo-router';
import { useCallback } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { useDeferredAction } from '@/hooks/useDeferredAction';
import { selectUser } from '@/redux/slices/sessionSlice';

/** Returns a function that runs `action` now, or for a guest after a successful sign-in. */
export function useRequireSignIn() {
  const store = useAppStore();
  const { deferAction } = useDeferredAction();

  return useCallback(
    (action: () => void) => {
      if (selectUser(store.getState())) {
        action();
        return;
      }
      deferAction(action);
      router.push('/sign-in');
    },
    [store, deferAction],
  );
}
