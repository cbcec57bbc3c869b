import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppSelector } from '@/hooks/useAppSelector';
import { selectRejectedSession } from '@/redux/slices/sessionSlice';

/** Opens the sign-in prompt after a 401. */
export function useRejectedSessionPrompt(): void {
  const rejectedSession = useAppSelector(selectRejectedSession);

  useEffect(() => {
    if (rejectedSession) {
      router.navigate('/sign-in');
    }
  }, [rejectedSession]);
}
