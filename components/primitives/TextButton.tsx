import { StyleSheet } from 'react-native';

import { SIZE, SPACING, type ColorName } from '@/components/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  flex?: number;
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'accentText',
  isDisabled = false,
  flex,
  accessibilityLabel = label,
}: TextButtonProps) {
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { flex }]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodySmall" weight="bold" color={color} style={styles.label}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
  },
  label: { flexShrink: 1 },
});
