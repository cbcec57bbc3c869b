import { G } from 'react-native-svg';

import { BrickShape } from './BrickShape';
import { getFitTransform, type Brick } from './isometry';

interface PartArtworkProps {
  name: string;
  color: string;
}

const MAX_STUD_COUNT_PER_SIDE = 8;
const FRAME = { centerX: 60, centerY: 62, width: 94, height: 84, maxUnit: 34 };

function parseSize(name: string) {
  const [, first = '2', second = '4'] = /\b([1-9]\d*) x ([1-9]\d*)/.exec(name) ?? [];
  const sides = [first, second].map((side) => Math.min(Number(side), MAX_STUD_COUNT_PER_SIDE));
  return { longSide: Math.max(...sides), shortSide: Math.min(...sides) };
}

/** Draws in a 120 x 120 view box, with the size and shape that the part's name gives. */
export function PartArtwork({ name, color }: PartArtworkProps) {
  const { longSide, shortSide } = parseSize(name);
  const isTile = name.includes('Tile');
  const isSloped = name.includes('Slope') && longSide > 1;
  const isRound = name.includes('Round') && longSide <= 2 && longSide === shortSide;
  const brick: Brick = {
    x: 0,
    y: 0,
    z: 0,
    width: isSloped ? shortSide : longSide,
    depth: isSloped ? longSide : shortSide,
    height: isTile || /plate/i.test(name) ? 1 / 3 : 1,
  };
  const uprightShape = isRound ? 'cylinder' : 'box';
  return (
    <G transform={getFitTransform([brick], FRAME)}>
      <BrickShape
        brick={brick}
        color={color}
        shape={isSloped ? 'slope' : uprightShape}
        hasStuds={!isTile}
      />
    </G>
  );
}
