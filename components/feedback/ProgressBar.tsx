import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, useTheme, type ColorName } from '@/components/theme';

import { toPercentage } from './toPercentage';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
  /** End of a lighter second fill, such as the high end of a range. */
  secondaryFraction?: number;
  isOnHeader?: boolean;
}

export function ProgressBar({
  fraction,
  label,
  isOnHeader = false,
  color = isOnHeader ? 'accent' : 'chartUsed',
  secondaryFraction,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const backgroundColor = colors[color];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(parseFloat(toPercentage(fraction)))}
      style={[
        styles.track,
        { backgroundColor: isOnHeader ? colors.headerControl : colors.surfaceMuted },
      ]}
    >
      {secondaryFraction !== undefined && (
        <View
          style={[
            styles.fill,
            styles.secondaryFill,
            { width: toPercentage(secondaryFraction), backgroundColor },
          ]}
        />
      )}
      <View style={[styles.fill, { width: toPercentage(fraction), backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: SIZE.progress, borderRadius: RADIUS.pill },
  fill: { position: 'absolute', height: SIZE.progress, borderRadius: RADIUS.pill },
  secondaryFill: { opacity: 0.35 },
});
