import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { ScalePressable } from '@/components/primitives/ScalePressable';
import { createStyleHook, RADIUS, SPACING } from '@/components/theme';

interface CardProps {
  children: ReactNode;
  /** `compact` suits a row that starts with a thumbnail. */
  padding?: 'regular' | 'compact' | 'none';
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  padding = 'regular',
  isSelected = false,
  onPress,
  onLongPress,
  accessibilityLabel,
  style,
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[padding], isSelected && styles.selected, style];
  if (!onPress) {
    return (
      <View aria-label={accessibilityLabel} style={cardStyle}>
        {children}
      </View>
    );
  }
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={cardStyle}
    >
      {children}
    </ScalePressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  regular: { padding: SPACING.card, gap: SPACING.section },
  compact: { padding: SPACING.md, paddingRight: SPACING.lg },
  none: {},
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
}));
