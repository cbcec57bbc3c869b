import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { createStyleHook, RADIUS, SIZE, SPACING } from '@/components/theme';

interface OptionTileProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function OptionTile({
  label,
  description,
  leading,
  isSelected,
  onPress,
  style,
}: OptionTileProps) {
  const styles = useStyles();
  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selected, style]}
    >
      {leading}
      <View style={styles.texts}>
        <AppText
          weight={isSelected ? 'bold' : 'semibold'}
          color={isSelected ? 'onSelected' : 'textSecondary'}
        >
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="checkmark-circle" color="primary" />}
    </ScalePressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.section,
    minHeight: SIZE.input,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
  texts: { flex: 1 },
}));
