import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme, type ColorName } from '@/components/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Omit for a decorative icon, which screen readers then skip. */
  label?: string;
}

export function Icon({ name, size = 20, color = 'textPrimary', label }: IconProps) {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
