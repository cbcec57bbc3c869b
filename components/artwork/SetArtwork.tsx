import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { FONT_FAMILIES } from '@/components/theme';

import { getBoxColors, HIGHLIGHT, SHADE } from './artworkColors';
import { BrickShape } from './BrickShape';
import { hashText, selectByHash } from './hashText';
import { getFitTransform, type Brick } from './isometry';

interface SetArtworkProps {
  /** Printed on the box. */
  number: string;
  theme: string | null;
}

const BAND_HEIGHT = 22;
const BOX_SIZES = [
  { width: 84, height: 80 },
  { width: 94, height: 72 },
  { width: 76, height: 90 },
];
const BRICK_COLORS = ['#F2614E', '#4DB6E8', '#FFC93C', '#8ED36F', '#F58FB4'];
const WHITE_BRICK_COLOR = '#F4F1EA';

function createBrick(x: number, y: number, z: number, width: number, depth: number): Brick {
  return { x, y, z, width, depth, height: 1 };
}

// Each cluster lists its bricks in paint order.
const CLUSTERS = [
  [createBrick(0, 0, 0, 2, 4), createBrick(0, 0, 1, 2, 3), createBrick(0, 0, 2, 2, 1)],
  [createBrick(0, 0, 0, 2, 2), createBrick(0, 0, 1, 2, 2), createBrick(0, 2, 0, 2, 2)],
  [createBrick(0, 0, 0, 4, 2), createBrick(0, 0, 1, 1, 2), createBrick(3, 0, 1, 1, 2)],
  [createBrick(0, 0, 0, 4, 2), createBrick(0, 0, 1, 2, 2), createBrick(1, 2, 0, 2, 1)],
  [createBrick(0, 0, 0, 2, 2), createBrick(0, 0, 1, 2, 2), createBrick(2, 0, 0, 2, 2)],
  [createBrick(0, 0, 0, 2, 4), createBrick(0, 1, 1, 2, 2), createBrick(2, 1, 0, 1, 2)],
  [createBrick(0, 0, 0, 3, 3), createBrick(0, 0, 1, 3, 1), createBrick(0, 1, 1, 1, 2)],
  [createBrick(0, 0, 0, 4, 2), createBrick(0, 0, 1, 3, 2), createBrick(0, 0, 2, 1, 2)],
];

/** Draws a box in a 120 x 120 view box: colors by theme, shape and bricks by number. */
export function SetArtwork({ number, theme }: SetArtworkProps) {
  const hash = hashText(number);
  const { boxColor, bandColor } = getBoxColors(theme);
  const { width, height } = selectByHash(BOX_SIZES, hash);
  const cluster = selectByHash(CLUSTERS, hash);
  const left = 52 - width / 2;
  const top = 60 - height / 2;
  const bandTop = height - BAND_HEIGHT;
  const lidPath = `M${left} ${top}l16 -9l${width} ${width / 10}l-16 9z`;
  const shadowPath = `M${left - 2} ${top + height + 1}l${width + 2} ${width / 10 + 1.5}l23 -11.5l-23 -9z`;
  const clusterTransform = getFitTransform(cluster, {
    centerX: 52,
    centerY: top + bandTop / 2 + width / 20 + 1,
    width: width - 20,
    height: height - 31,
    maxUnit: 13,
  });
  return (
    <>
      <Path d={shadowPath} fill={SHADE} fillOpacity={0.1} />
      <Path d={lidPath} fill={boxColor} />
      <Path d={lidPath} fill={HIGHLIGHT} fillOpacity={0.3} />
      <G transform={`matrix(1 -0.5625 0 1 ${left + width} ${top + width / 10})`}>
        <Rect width={16} height={height} fill={boxColor} />
        <Rect y={bandTop} width={16} height={BAND_HEIGHT} fill={bandColor} />
        <Rect width={16} height={height} fill={SHADE} fillOpacity={0.26} />
      </G>
      <G transform={`matrix(1 0.1 0 1 ${left} ${top})`}>
        <Rect width={width} height={height} fill={boxColor} />
        <G fill={HIGHLIGHT} fillOpacity={0.15}>
          {Math.floor(hash / 3) % 2 === 0 ? (
            <Circle cx={width / 2} cy={bandTop / 2} r={bandTop / 2 - 4} />
          ) : (
            <Path d={`M0 ${bandTop}L${width} 6V${bandTop}z`} />
          )}
        </G>
        <Rect y={bandTop} width={width} height={BAND_HEIGHT} fill={bandColor} />
        <Text
          x={width / 2}
          y={height - 4.5}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.extrabold}
          fontSize={Math.min(18.5, (width * 1.3) / number.length)}
          fill={boxColor}
        >
          {number}
        </Text>
      </G>
      <G transform={clusterTransform}>
        {cluster.map((brick, index) => (
          <BrickShape
            key={index}
            brick={brick}
            color={index === 1 ? WHITE_BRICK_COLOR : selectByHash(BRICK_COLORS, hash + index)}
          />
        ))}
      </G>
    </>
  );
}
