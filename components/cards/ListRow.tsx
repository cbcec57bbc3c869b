import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { SPACING, type Tone } from '@/components/theme';

interface ListRowProps {
  title: string;
  /** A string is shown as a muted caption. */
  subtitle?: ReactNode;
  icon?: IconName;
  /** Tints the icon tile; `danger` also tints the title. */
  tone?: Tone;
  /** Replaces the icon tile, for example with an ItemImage. */
  leading?: ReactNode;
  value?: string;
  /** Sits beside the pressable area, so it may hold its own buttons. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  accessibilityLabel,
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <View style={subtitle ? styles.titleWithSubtitle : styles.title}>
          <AppText
            weight="semibold"
            color={tone === 'danger' ? 'dangerText' : 'textPrimary'}
            numberOfLines={3}
          >
            {title}
          </AppText>
          {typeof subtitle === 'string' ? (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          ) : (
            subtitle
          )}
        </View>
        {value !== undefined && (
          <AppText variant="bodySmall" color="textMuted" numberOfLines={1}>
            {value}
          </AppText>
        )}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <ScalePressable
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </ScalePressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.section,
    paddingRight: SPACING.lg,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 54,
    paddingVertical: SPACING.md,
  },
  // A value that does not fit beside a lone title wraps under it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
  titleWithSubtitle: { flex: 1, gap: 1 },
});
