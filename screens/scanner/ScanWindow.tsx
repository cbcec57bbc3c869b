import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { createStyleHook, RADIUS, SPACING, useTheme } from '@/components/theme';

import { WINDOW_RADIUS, WindowBrackets } from './WindowBrackets';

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

/** The clear square over the camera preview. Its mask extends over the rest of the screen. */
export function ScanWindow({ size, isScanning }: { size: number; isScanning: boolean }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const marginX = (width - size) / 2;
  return (
    <View aria-hidden style={[styles.window, { width: size, height: size }]}>
      <Svg
        width={width}
        height={size + 2 * height}
        style={[styles.mask, { left: -marginX, top: -height }]}
      >
        <Path d={getMaskPath(size, marginX, height)} fill={colors.scrim} fillRule="evenodd" />
      </Svg>
      <WindowBrackets size={size} color="accent" />
      {isScanning && !isMotionReduced && <ScanLine windowSize={size} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  window: { alignSelf: 'center', pointerEvents: 'none' },
  mask: { position: 'absolute' },
  sweep: { marginTop: SWEEP_MARGIN, marginHorizontal: SPACING.lg },
  glow: { height: GLOW_HEIGHT },
  line: { height: 3, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
