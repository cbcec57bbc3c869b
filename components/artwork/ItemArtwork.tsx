import { memo } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

import { formatItemNumber } from '@/utils/formatItemNumber';

import { DEFAULT_PART_COLOR, getBoxColors, getMinifigColors } from './artworkColors';
import { MinifigArtwork } from './MinifigArtwork';
import { PartArtwork } from './PartArtwork';
import { SetArtwork } from './SetArtwork';

export interface ItemArtworkProps {
  type: 'set' | 'minifig' | 'part';
  number: string;
  name: string;
  theme: string | null;
  /** A part's color, as six hexadecimal digits. */
  rgb?: string;
}

const TINT_OPACITY = 0.13;
// A tint of white would leave a white part without an outline.
const WHITE_PART_TINT = '#55657E';

function selectDrawing({ type, number, name, theme, rgb }: ItemArtworkProps) {
  switch (type) {
    case 'set':
      return {
        tint: getBoxColors(theme).boxColor,
        drawing: <SetArtwork number={formatItemNumber({ type, number })} theme={theme} />,
      };
    case 'minifig':
      return {
        tint: getMinifigColors(number).torsoColor,
        drawing: <MinifigArtwork number={number} />,
      };
    case 'part': {
      const color = rgb ? `#${rgb}` : DEFAULT_PART_COLOR;
      return {
        tint: /^#(F.){3}$/i.test(color) ? WHITE_PART_TINT : color,
        drawing: <PartArtwork name={name} color={color} />,
      };
    }
  }
}

/** Fills its parent with the drawing that replaces a missing catalog image. */
export const ItemArtwork = memo(function ItemArtwork(props: ItemArtworkProps) {
  const { tint, drawing } = selectDrawing(props);
  return (
    <Svg width="100%" height="100%" viewBox="0 0 128 128">
      <Rect width={128} height={128} fill={tint} fillOpacity={TINT_OPACITY} />
      <G transform="translate(4 4)">{drawing}</G>
    </Svg>
  );
});
