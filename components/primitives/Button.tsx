import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SIZE, SPACING, useTheme } from '@/components/theme';

import { AppText } from './AppText';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Share of the width in a row of buttons. */
  flex?: number;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  flex,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, border, text } = BUTTON_VARIANTS[variant];
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { flex, backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[text]} />}
      {!isLoading && icon && <Icon name={icon} color={text} size={size === 'small' ? 18 : 20} />}
      <AppText
        variant={size === 'small' ? 'bodySmall' : 'title3'}
        weight="bold"
        color={text}
        align="center"
        style={styles.label}
      >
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
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
  },
  regular: { minHeight: SIZE.button, borderRadius: RADIUS.button },
  small: { minHeight: SIZE.touchTarget, borderRadius: RADIUS.control },
  label: { flexShrink: 1 },
});
