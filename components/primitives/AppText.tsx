import { use } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  FONT_FAMILIES,
  MaxFontScaleContext,
  REDUCED_MAX_FONT_SCALE,
  TYPOGRAPHY,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/components/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

const LARGE_VARIANTS: TextVariant[] = ['display', 'heroTitle', 'title1'];

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={
        LARGE_VARIANTS.includes(variant) ? REDUCED_MAX_FONT_SCALE : maxFontScale
      }
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}
