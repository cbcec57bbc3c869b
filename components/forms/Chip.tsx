import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { createStyleHook, RADIUS, SIZE, SPACING } from '@/components/theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  /** `chevron-down` for a chip that opens a sheet, `close` for one that clears a filter. */
  trailingIcon?: IconName;
  /** Shows `icon` alone. */
  isLabelHidden?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  leading,
  trailingIcon,
  isLabelHidden = false,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onSelected' : 'textSecondary';
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon ? <Icon name={icon} size={16} color={color} /> : leading}
        {!isLabelHidden && (
          <AppText
            variant="bodySmall"
            weight={isSelected ? 'bold' : 'semibold'}
            color={color}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </ScalePressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  touchTarget: {
    justifyContent: 'center',
    minWidth: SIZE.touchTarget,
    maxWidth: 260,
    minHeight: SIZE.touchTarget,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.chip,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
  label: { flexShrink: 1 },
}));
