import type { BarcodeScanningResult } from 'expo-camera';
import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { scanBagCode } from '@/redux/bagCodes/scanBagCode';
import { selectScannedBoxes } from '@/redux/selectors/bagCodes';
import type { ScannedBoxWithOwnership } from '@/types/scanner';
import { createRepeatReadFilter } from '@/utils/bagCodes';

import { getBoxStatus } from './getBoxStatus';

/** A needed box, any other box and an unmatched code each feel different in the hand. */
function signalResult(box: ScannedBoxWithOwnership | undefined): Promise<void> {
  if (!box) {
    AccessibilityInfo.announceForAccessibility('No match for this code');
    return notificationAsync(NotificationFeedbackType.Warning);
  }
  AccessibilityInfo.announceForAccessibility(`${box.entry.item.name}. ${getBoxStatus(box).label}`);
  return box.isNeeded ? notificationAsync(NotificationFeedbackType.Success) : impactAsync();
}

/** Returns the camera's callback, which runs for every frame in which a code is visible. */
export function useScanHandler() {
  const store = useAppStore();
  const { clock } = useServices();
  const [acceptRead] = useState(createRepeatReadFilter);

  return useCallback(
    async ({ raw, data }: BarcodeScanningResult) => {
      // On Android `data` is a display value, which may differ from the encoded text in `raw`.
      const text = (raw ?? data).trim();
      if (text === '' || !acceptRead(text, clock.getCurrentTime())) {
        return;
      }
      await store.dispatch(scanBagCode(text));
      await signalResult(selectScannedBoxes(store.getState()).find((box) => box.text === text));
    },
    [acceptRead, clock, store],
  );
}
