import { useState } from 'react';

import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useAcceptCommunityRulesMutation } from '@/redux/api/generated/studshelfApi';
import { userUpdated } from '@/redux/slices/sessionSlice';

/** Pass `rulesSheetProps` to a CommunityRulesSheet. */
export function useCommunityRulesAcceptance() {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { user } = useSession();
  const [sendAcceptance] = useAcceptCommunityRulesMutation();
  const [deferredAction, setDeferredAction] = useState<(() => void) | null>(null);

  /** Runs `action` now, or once the user accepts the rules. */
  function requireAcceptedRules(action: () => void): void {
    if (user?.rulesAcceptedAt) {
      action();
    } else {
      setDeferredAction(() => action);
    }
  }

  // Publishing works offline, so this does not wait for the server. If the request fails, the user
  // is asked again at a later publication.
  function acceptRules(): void {
    if (user) {
      const rulesAcceptedAt = new Date(clock.getCurrentTime()).toISOString();
      dispatch(userUpdated({ ...user, rulesAcceptedAt }));
      void sendAcceptance();
      deferredAction?.();
    }
    setDeferredAction(null);
  }

  return {
    requireAcceptedRules,
    rulesSheetProps: {
      isOpen: deferredAction !== null,
      onClose: () => setDeferredAction(null),
      onAccept: acceptRules,
    },
  };
}
