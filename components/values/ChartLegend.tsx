import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { RADIUS, useTheme, type ColorName } from '@/components/theme';

interface ChartLegendProps {
  entries: { label: string; color: ColorName; isFaded?: boolean }[];
}

export function ChartLegend({ entries }: ChartLegendProps) {
  const { colors } = useTheme();
  return (
    <Row gap="lg" aria-hidden>
      {entries.map(({ label, color, isFaded }) => (
        <Row key={label} gap="xs">
          <View style={[styles.dot, isFaded && styles.faded, { backgroundColor: colors[color] }]} />
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  faded: { opacity: 0.35 },
});
