import { BUTTON_VARIANTS } from '@/components/primitives/buttonVariants';

import { DARK_COLORS, LIGHT_COLORS, type ColorName } from './colors';
import { TONES } from './tones';

const WCAG_AA_CONTRAST = 4.5;
const PAGE_TEXT_COLORS: ColorName[] = ['textPrimary', 'textSecondary', 'textMuted', 'accentText'];
const PAGE_FILLS: ColorName[] = ['background', 'surface', 'surfaceMuted', 'selected'];

const COLOR_PAIRS: { text: ColorName; fill: ColorName }[] = [
  ...PAGE_TEXT_COLORS.flatMap((text) => PAGE_FILLS.map((fill) => ({ text, fill }))),
  ...[...Object.values(TONES), ...Object.values(BUTTON_VARIANTS)].filter(
    ({ fill }) => fill !== 'transparent' && fill !== 'scrim',
  ),
  { text: 'onHeaderMuted', fill: 'headerControl' },
];

function getLuminance(color: string): number {
  const weights = [0.2126, 0.7152, 0.0722];
  return weights.reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('gives all text AA contrast in the %s theme', (_name, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ({ text, fill }) => getContrast(colors[text], colors[fill]) < WCAG_AA_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
