import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks on mount, and reads the permission again when the user returns from the device settings. */
export function useCameraAccess() {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void refreshPermission();
      }
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return { permission, requestPermission };
}
