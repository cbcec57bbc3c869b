import { CameraView, type BarcodeSettings, type CameraViewProps } from 'expo-camera';
import { StyleSheet } from 'react-native';

import { useKeepAwake } from '@/hooks/useKeepAwake';

type CameraPreviewProps = Pick<
  CameraViewProps,
  'zoom' | 'enableTorch' | 'onBarcodeScanned' | 'onMountError'
>;

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['datamatrix'] };

/** Keeps the screen awake, since a shopper goes through a case of boxes without touching it. */
export function CameraPreview(cameraProps: CameraPreviewProps) {
  useKeepAwake('scanner');
  // `autofocus` stays at its default: "on" focuses once and then locks the lens.
  return (
    <CameraView
      {...cameraProps}
      testID="camera"
      facing="back"
      barcodeScannerSettings={BARCODE_SETTINGS}
      style={StyleSheet.absoluteFill}
    />
  );
}
