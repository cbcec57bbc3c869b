import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, Android's back button calls `onPress` instead of navigating. */
export function useHardwareBackPress(onPress: () => void): void {
  // The latest subscriber handles the press, so resubscribing would reorder stacked sheets.
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  }, [onPress]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPressRef.current();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
