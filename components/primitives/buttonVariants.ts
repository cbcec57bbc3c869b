import type { ToneColorNames } from '@/components/theme';

export const BUTTON_VARIANTS = {
  primary: { fill: 'primary', border: 'primary', text: 'onPrimary' },
  secondary: { fill: 'surface', border: 'borderStrong', text: 'textPrimary' },
  accent: { fill: 'accent', border: 'accent', text: 'onAccent' },
  muted: { fill: 'surfaceMuted', border: 'surfaceMuted', text: 'textPrimary' },
  danger: { fill: 'dangerFill', border: 'dangerBorder', text: 'dangerText' },
  destructive: { fill: 'dangerSolid', border: 'dangerSolid', text: 'onSolid' },
  plain: { fill: 'transparent', border: 'transparent', text: 'textSecondary' },
  header: { fill: 'headerControl', border: 'headerControlBorder', text: 'onHeader' },
  scrim: { fill: 'scrim', border: 'headerControlBorder', text: 'onSolid' },
} satisfies Record<string, ToneColorNames>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
