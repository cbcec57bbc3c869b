import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
  extrabold: 'Montserrat_800ExtraBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

const { medium, bold, extrabold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: extrabold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  heroTitle: { fontFamily: extrabold, fontSize: 28, lineHeight: 32, letterSpacing: -0.4 },
  title1: { fontFamily: extrabold, fontSize: 22, lineHeight: 27, letterSpacing: -0.3 },
  title2: { fontFamily: extrabold, fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  title3: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  bodyLarge: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: bold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
