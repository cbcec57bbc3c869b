import Svg, { G, Rect } from 'react-native-svg';

import { useTheme } from '@/components/theme';

import { BrickShape } from './BrickShape';
import { getFitTransform, type Brick } from './isometry';

const LOWER_BRICK: Brick = { x: 0, y: 0, z: 0, width: 4, depth: 2, height: 1 };
const UPPER_BRICK: Brick = { x: 0, y: 0, z: 1, width: 2, depth: 2, height: 1 };
const LOWER_BRICK_COLOR = '#4DB6E8';
const FRAME = { centerX: 60, centerY: 60, width: 84, height: 84, maxUnit: 20 };

/** Fills its square parent, for a MOC that has no photo. */
export function MocArtwork() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 120 120" aria-hidden>
      <Rect width={120} height={120} fill={colors.illustrationFill} />
      <G transform={getFitTransform([LOWER_BRICK, UPPER_BRICK], FRAME)}>
        <BrickShape brick={LOWER_BRICK} color={LOWER_BRICK_COLOR} />
        <BrickShape brick={UPPER_BRICK} color={colors.accent} />
      </G>
    </Svg>
  );
}
