import { useIsFocused } from '@react-navigation/native';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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

const MIN_WINDOW_SIZE = 110;
const MAX_WINDOW_SIZE = 236;
// The header, controls, tray, card and tab bar. Reserving it keeps the window still during scans.
const RESERVED_HEIGHT = 510;

export function CameraScanner({ onCameraError }: { onCameraError: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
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
      <ScanWindow
        size={clamp(safeHeight - RESERVED_HEIGHT, MIN_WINDOW_SIZE, MAX_WINDOW_SIZE)}
        isScanning={isScanning}
      >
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
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <CameraControls
          isTorchOn={isTorchOn}
          onTorchChange={setIsTorchOn}
          zoomIndex={zoomIndex}
          onZoomChange={setZoomIndex}
        />
        <View style={styles.results}>
          <ScanTray onPress={boxesSheet.open} />
          <ScanResultPanel />
        </View>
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
    justifyContent: 'space-between',
    gap: SPACING.xs,
    padding: SPACING.section,
  },
  results: { gap: SPACING.sm },
}));
