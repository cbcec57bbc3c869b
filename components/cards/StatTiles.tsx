import { View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { createStyleHook, RADIUS, SPACING, type ColorName } from '@/components/theme';

interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

interface StatTilesProps {
  stats: Stat[];
  isOnHeader?: boolean;
}

export function StatTiles({ stats, isOnHeader = false }: StatTilesProps) {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {stats.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.tile, isOnHeader && styles.onHeader]}
        >
          <AppText variant="caption" color={isOnHeader ? 'onHeaderMuted' : 'textMuted'}>
            {label}
          </AppText>
          <AppText variant="title2" color={color ?? (isOnHeader ? 'onHeader' : 'textPrimary')}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  // Tiles wrap, rather than clip, when large text makes them wider than their share of the row.
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  onHeader: { borderColor: colors.headerControlBorder, backgroundColor: colors.headerControl },
}));
