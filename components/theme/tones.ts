import type { ColorName } from './colors';

export interface ToneColorNames {
  fill: ColorName;
  border: ColorName;
  text: ColorName;
}

/** Color triples shared by badges, banners, toasts and icon tiles. */
export const TONES = {
  neutral: { fill: 'surfaceMuted', border: 'border', text: 'textSecondary' },
  selected: { fill: 'selected', border: 'selectedBorder', text: 'onSelected' },
  accent: { fill: 'accent', border: 'accent', text: 'onAccent' },
  success: { fill: 'successFill', border: 'successBorder', text: 'successText' },
  warning: { fill: 'warningFill', border: 'warningBorder', text: 'warningText' },
  danger: { fill: 'dangerFill', border: 'dangerBorder', text: 'dangerText' },
  info: { fill: 'infoFill', border: 'infoBorder', text: 'infoText' },
  scrim: { fill: 'scrim', border: 'transparent', text: 'onSolid' },
} satisfies Record<string, ToneColorNames>;

export type Tone = keyof typeof TONES;
