import { StyleSheet } from 'react-native';

import { RADIUS, SIZE, useTheme, type ColorName } from '@/components/theme';

import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers in place of the icon. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `large` matches the height of a regular Button. */
  size?: 'regular' | 'large';
  iconColor?: ColorName;
  isRound?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'regular',
  iconColor,
  isRound = false,
  isDisabled = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { fill, border, text } = BUTTON_VARIANTS[variant];
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        isRound && styles.round,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      <Icon name={icon} size={22} color={iconColor ?? text} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  regular: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  large: { width: SIZE.button, height: SIZE.button, borderRadius: RADIUS.button, borderWidth: 1.5 },
  round: { borderRadius: RADIUS.pill },
});
