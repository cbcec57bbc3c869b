import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** A screen opened by a deep link has no history, so it returns to the first tab. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace('/');
    }
  }, [router]);
}
