import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppSelector } from '@/hooks/useAppSelector';
import { selectExpiredEmail } from '@/redux/slices/sessionSlice';

export function useExpiredSessionPrompt(): void {
  const expiredEmail = useAppSelector(selectExpiredEmail);

  useEffect(() => {
    if (expiredEmail !== null) {
      router.navigate('/sign-in');
    }
  }, [expiredEmail]);
}
