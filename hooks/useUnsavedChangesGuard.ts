import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

/**
 * Holds back any navigation that would remove the screen while `hasUnsavedChanges` is true.
 * Spread `discardSheetProps` on a DiscardChangesSheet. Call `allowLeaving` after a successful save
 * or deletion, before navigating away.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    allowLeaving,
    discardSheetProps: {
      isOpen: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onConfirm: discardChanges,
    },
  };
}
