import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { IconButton } from '@/components/primitives/IconButton';
import { createStyleHook, RADIUS, SPACING } from '@/components/theme';

interface CameraControlsProps {
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
  zoomIndex: number;
  onZoomChange: (zoomIndex: number) => void;
  /** Overlays the parent, with the torch at its left edge and the zoom at its right. */
  isAtSides: boolean;
}

/** Fractions of the device's zoom range. Ranges differ by device, so no factor is shown. */
export const ZOOM_STEPS = [0, 0.15, 0.3, 0.45];
// Pro iPhones cannot focus within 20 cm, so the code must be readable from further away.
export const DEFAULT_ZOOM_INDEX = 1;

export function CameraControls({
  isTorchOn,
  onTorchChange,
  zoomIndex,
  onZoomChange,
  isAtSides,
}: CameraControlsProps) {
  const styles = useStyles();
  return (
    <Row gap="lg" justify="center" style={isAtSides ? styles.atSides : styles.underWindow}>
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
        variant={isTorchOn ? 'accent' : 'scrim'}
        isRound
        onPress={() => onTorchChange(!isTorchOn)}
      />
      <Row gap="sm" style={[styles.zoom, isAtSides && styles.verticalZoom]}>
        <IconButton
          icon="remove"
          label="Zoom out"
          iconColor="onSolid"
          isDisabled={zoomIndex === 0}
          onPress={() => onZoomChange(zoomIndex - 1)}
        />
        {ZOOM_STEPS.map((step, index) => (
          <View
            key={step}
            style={[
              styles.step,
              index <= zoomIndex && styles.activeStep,
              isAtSides ? { width: 8 + 4 * index } : { height: 8 + 4 * index },
            ]}
          />
        ))}
        <IconButton
          icon="add"
          label="Zoom in"
          iconColor="onSolid"
          isDisabled={zoomIndex === ZOOM_STEPS.length - 1}
          onPress={() => onZoomChange(zoomIndex + 1)}
        />
      </Row>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  underWindow: { paddingTop: SPACING.section },
  atSides: {
    ...StyleSheet.absoluteFillObject,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.page,
  },
  zoom: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.headerControlBorder,
    backgroundColor: colors.scrim,
  },
  verticalZoom: { flexDirection: 'column-reverse', gap: SPACING.xs },
  step: { width: 5, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.headerControl },
  activeStep: { backgroundColor: colors.accent },
}));
