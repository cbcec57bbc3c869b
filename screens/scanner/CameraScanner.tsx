import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyleHook, SPACING } from '@/components/theme';
import { useDisclosure } from '@/hooks/useDisclosure';

import { CameraControls, DEFAULT_ZOOM_INDEX, ZOOM_STEPS } from './CameraControls';
import { CameraPreview } from './CameraPreview';
import { ScannedBoxesSheet } from './ScannedBoxesSheet';
import { ScannerHeader } from './ScannerHeader';
import { ScanResultPanel } from './ScanResultPanel';
import { ScanTray } from './ScanTray';
import { ScanWindow } from './ScanWindow';
import { useScanHandler } from './useScanHandler';
import { useScannerLayout } from './useScannerLayout';

export function CameraScanner({ onCameraError }: { onCameraError: () => void }) {
  const styles = useStyles();
  const { windowSize, areControlsAtSides } = useScannerLayout();
  const isFocused = useIsFocused();
  const handleScan = useScanHandler();
  const boxesSheet = useDisclosure();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoomIndex, setZoomIndex] = useState(DEFAULT_ZOOM_INDEX);
  const isScanning = isFocused && !boxesSheet.isOpen;

  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        <ScannerHeader subtitle="Point at the square code on the box" />
      </View>
      <View>
        <ScanWindow size={windowSize} isScanning={isScanning}>
          {/* Unmounting is the only way to release the camera on Android. */}
          {isFocused && (
            <CameraPreview
              zoom={ZOOM_STEPS[zoomIndex]}
              enableTorch={isTorchOn}
              onBarcodeScanned={isScanning ? handleScan : undefined}
              onMountError={onCameraError}
            />
          )}
        </ScanWindow>
        <CameraControls
          isTorchOn={isTorchOn}
          onTorchChange={setIsTorchOn}
          zoomIndex={zoomIndex}
          onZoomChange={setZoomIndex}
          isAtSides={areControlsAtSides}
        />
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <ScanTray onPress={boxesSheet.open} />
        <ScanResultPanel />
      </ScrollView>
      {boxesSheet.isOpen && <ScannedBoxesSheet onClose={boxesSheet.close} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.cameraBackground },
  // Above the window's mask.
  header: { zIndex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.section,
    paddingTop: SPACING.xs,
  },
}));
