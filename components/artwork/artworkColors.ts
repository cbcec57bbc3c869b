import { hashText, selectByHash } from './hashText';

interface BoxColors {
  boxColor: string;
  bandColor: string;
}

export const SHADE = '#000000';
export const HIGHLIGHT = '#FFFFFF';
export const DEFAULT_PART_COLOR = '#C91A09';

const BOX_COLORS_BY_THEME = new Map<string, BoxColors>([
  ['Icons', { boxColor: '#23335F', bandColor: '#F6B95B' }],
  ['LEGO Ideas and CUUSOO', { boxColor: '#14696B', bandColor: '#FFD9A0' }],
  ['Creator', { boxColor: '#F2B824', bandColor: '#3A2E59' }],
  ['City', { boxColor: '#1A5BBE', bandColor: '#FFE27A' }],
  ['Technic', { boxColor: '#2B2F38', bandColor: '#FF8A4C' }],
  ['Botanicals', { boxColor: '#2E6B45', bandColor: '#FAD0DA' }],
  ['Modular Buildings', { boxColor: '#8A2F45', bandColor: '#F7DFB8' }],
  ['Friends', { boxColor: '#7443B6', bandColor: '#AEF0E0' }],
  ['Ninjago', { boxColor: '#BE2F2A', bandColor: '#FFE49A' }],
  ['Architecture', { boxColor: '#DCCDB4', bandColor: '#3B3A45' }],
  ['Castle', { boxColor: '#55657E', bandColor: '#FFE07A' }],
  ['Space', { boxColor: '#3B2A86', bandColor: '#8FE3F5' }],
  ['Pirates', { boxColor: '#7CC6DE', bandColor: '#6B2A1E' }],
  ['Promotional', { boxColor: '#3F7230', bandColor: '#FBE7A1' }],
]);
const BOX_COLORS = [...BOX_COLORS_BY_THEME.values()];

const TORSO_COLORS = ['#D9412F', '#1E66C9', '#2E8B57', '#F08A2C', '#7443B6', '#14898B', '#E0669A'];
const LEG_COLORS = ['#2F4170', '#55657E', '#8A5A3C', '#C9AE82', '#3F7230'];
const HAIR_COLORS = ['#5A3524', '#3A3540', '#B4561F'];

/** An unlisted catalog theme gets a stable pair from the same table. */
export function getBoxColors(theme: string | null): BoxColors {
  const themeName = theme ?? '';
  return BOX_COLORS_BY_THEME.get(themeName) ?? selectByHash(BOX_COLORS, hashText(themeName));
}

export function getMinifigColors(number: string) {
  const hash = hashText(number);
  return {
    torsoColor: selectByHash(TORSO_COLORS, hash),
    legColor: selectByHash(LEG_COLORS, hash),
    hairColor: selectByHash(HAIR_COLORS, hash),
  };
}
