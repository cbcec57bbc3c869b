import { PermissionStatus } from 'expo-camera';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { createStyleHook } from '@/components/theme';
import { useServices } from '@/hooks/useServices';

import { CameraNotice } from './CameraNotice';
import { CameraScanner } from './CameraScanner';
import { ScannerHeader } from './ScannerHeader';
import { useCameraAccess } from './useCameraAccess';

const CAMERA_PURPOSE =
  'Studshelf uses the camera to read the code on a bag or box and show you the figure inside.';

export function ScannerScreen() {
  const styles = useStyles();
  const { settingsLauncher } = useServices();
  const { permission, requestPermission } = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (!permission) {
    return (
      <View style={styles.screen}>
        <ScannerHeader />
      </View>
    );
  }
  if (permission.status === PermissionStatus.UNDETERMINED) {
    return (
      <CameraNotice title="See what's inside" message={CAMERA_PURPOSE} badgeIcon="qr-code">
        <Button label="Turn on the camera" variant="accent" onPress={requestPermission} />
      </CameraNotice>
    );
  }
  if (!permission.granted) {
    return (
      <CameraNotice
        title="Camera access is off"
        message={`${CAMERA_PURPOSE} Turn it on in your device settings.`}
        badgeIcon="lock-closed"
      >
        <Button
          label="Open settings"
          icon="settings-outline"
          variant="accent"
          onPress={() => settingsLauncher.openAppSettings()}
        />
      </CameraNotice>
    );
  }
  if (hasCameraFailed) {
    return (
      <CameraNotice
        title="The camera didn't start"
        message="Close any other app that is using the camera, then try again."
        badgeIcon="alert"
      >
        <Button label="Try again" variant="accent" onPress={() => setHasCameraFailed(false)} />
      </CameraNotice>
    );
  }
  return <CameraScanner onCameraError={() => setHasCameraFailed(true)} />;
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.cameraBackground },
}));
