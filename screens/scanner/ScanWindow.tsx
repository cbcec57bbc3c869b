import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { createStyleHook, RADIUS, SPACING, useTheme } from '@/components/theme';

import { WINDOW_RADIUS, WindowBrackets } from './WindowBrackets';

interface ScanWindowProps {
  size: number;
  isScanning: boolean;
  /** The camera preview. */
  children: ReactNode;
}

// The preview extends this far beyond the window, plus the status bar, to fill the header.
const PREVIEW_MARGIN = 80;
const SWEEP_DURATION_MS = 1800;
const GLOW_HEIGHT = 26;
const SWEEP_MARGIN = 16;

function getMaskPath(size: number, marginX: number, marginY: number): string {
  const side = size - 2 * WINDOW_RADIUS;
  const radius = WINDOW_RADIUS;
  const arc = `a${radius} ${radius} 0 0 1`;
  const outline = `M0 0h${size + 2 * marginX}v${size + 2 * marginY}H0z`;
  const opening = `M${marginX + radius} ${marginY}h${side}${arc} ${radius} ${radius}v${side}${arc} ${-radius} ${radius}h${-side}${arc} ${-radius} ${-radius}v${-side}${arc} ${radius} ${-radius}z`;
  return outline + opening;
}

function ScanLine({ windowSize }: { windowSize: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const travel = windowSize - GLOW_HEIGHT - 2 * SWEEP_MARGIN;
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [progress]);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * travel }],
  }));
  return (
    <Animated.View style={[styles.sweep, position]}>
      <LinearGradient colors={[`${colors.accent}00`, `${colors.accent}66`]} style={styles.glow} />
      <View style={styles.line} />
    </Animated.View>
  );
}

/** A clear square in a mask. The preview is centered on it, because a camera focuses on its center. */
export function ScanWindow({ size, isScanning, children }: ScanWindowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const marginY = useSafeAreaInsets().top + PREVIEW_MARGIN;
  const isMotionReduced = useReducedMotion();
  const marginX = (width - size) / 2;
  const height = size + 2 * marginY;
  const transparentBackground = `${colors.cameraBackground}00`;
  return (
    <View style={[styles.window, { width: size, height: size }]}>
      <View style={[styles.preview, { left: -marginX, top: -marginY, width, height }]}>
        {children}
        <Svg width={width} height={height} style={styles.mask}>
          <Path d={getMaskPath(size, marginX, marginY)} fill={colors.scrim} fillRule="evenodd" />
        </Svg>
        {/* The top fade keeps the header's text legible over a white box. */}
        <LinearGradient
          colors={[colors.cameraBackground, `${colors.cameraBackground}55`, transparentBackground]}
          locations={[0, 0.85, 1]}
          style={[styles.fade, { top: 0, height: marginY }]}
        />
        <LinearGradient
          colors={[transparentBackground, colors.cameraBackground]}
          style={[styles.fade, { bottom: 0, height: marginY }]}
        />
      </View>
      <WindowBrackets size={size} color="accent" />
      {isScanning && !isMotionReduced && <ScanLine windowSize={size} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  window: { alignSelf: 'center', pointerEvents: 'none' },
  preview: { position: 'absolute' },
  fade: { position: 'absolute', left: 0, right: 0 },
  mask: { position: 'absolute' },
  sweep: { marginTop: SWEEP_MARGIN, marginHorizontal: SPACING.lg },
  glow: { height: GLOW_HEIGHT },
  line: { height: 3, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
