import { View } from 'react-native';

import { createStyleHook, RADIUS, SIZE, useTheme, type ColorName } from '@/components/theme';

import { toPercentage } from './toPercentage';

interface RangeBarProps {
  /** Positions on the axis, from 0 to 1. */
  startFraction: number;
  endFraction: number;
  color?: ColorName;
}

const TICK_WIDTH = 3;
const TICK_HEIGHT = 14;

/** Decorative: the text next to it states the range. */
export function RangeBar({ startFraction, endFraction, color = 'chartUsed' }: RangeBarProps) {
  const styles = useStyles();
  const fill = { backgroundColor: useTheme().colors[color] };
  const position = {
    left: toPercentage(startFraction),
    width: toPercentage(endFraction - startFraction),
  };
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.track} />
      <View style={[styles.range, position]}>
        <View style={[styles.tick, fill]} />
        <View style={[styles.span, fill]} />
        <View style={[styles.tick, fill]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { height: TICK_HEIGHT, justifyContent: 'center' },
  track: { height: SIZE.progress, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  range: { position: 'absolute', flexDirection: 'row', alignItems: 'center' },
  tick: { width: TICK_WIDTH, height: TICK_HEIGHT, borderRadius: RADIUS.pill },
  span: { flex: 1, height: SIZE.progress },
}));
