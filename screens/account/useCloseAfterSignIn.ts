import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useDeferredAction } from '@/hooks/useDeferredAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useSession } from '@/hooks/useSession';

/** Closes the prompt once a session starts, here or by a password reset, and resumes the action. */
export function useCloseAfterSignIn(): void {
  const { isSignedIn } = useSession();
  const { runDeferredAction, discardDeferredAction } = useDeferredAction();
  const goBack = useGoBack();

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) {
        Keyboard.dismiss();
        goBack();
        runDeferredAction();
      }
    }, [isSignedIn, goBack, runDeferredAction]),
  );

  useEffect(() => discardDeferredAction, [discardDeferredAction]);
}
