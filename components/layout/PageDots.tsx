import { View } from 'react-native';

import { createStyleHook, RADIUS, SPACING } from '@/components/theme';

interface PageDotsProps {
  pageCount: number;
  pageIndex: number;
}

export function PageDots({ pageCount, pageIndex }: PageDotsProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.activeDot]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  dots: { flexDirection: 'row', gap: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.borderStrong },
  activeDot: { width: 24, backgroundColor: colors.primary },
}));
