import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { SIZE, SPACING } from '@/components/theme';

interface SectionHeaderProps {
  title: string;
  /** Muted text after the title, such as a count. */
  detail?: string;
  variant?: 'title' | 'overline';
  /** A TextButton or a caption. */
  trailing?: ReactNode;
}

const HEADER_HEIGHT = 28;

export function SectionHeader({ title, detail, variant = 'title', trailing }: SectionHeaderProps) {
  const isOverline = variant === 'overline';
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isOverline ? 'overline' : 'title3'}
          color={isOverline ? 'textMuted' : 'textPrimary'}
        >
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="bodySmall" weight="semibold" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: HEADER_HEIGHT },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
  },
  // A button's touch target overlaps the surrounding gaps instead of making the header taller.
  trailing: { marginVertical: (HEADER_HEIGHT - SIZE.touchTarget) / 2 },
});
