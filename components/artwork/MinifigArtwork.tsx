import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { getMinifigColors, HIGHLIGHT, SHADE } from './artworkColors';
import { hashText, selectByHash } from './hashText';

type HeadwearLayer = [colorName: keyof ReturnType<typeof getMinifigColors>, path: string];

const SKIN_COLOR = '#F8C93C';
const NECK_COLOR = '#DDA922';
const FACE_COLOR = '#2A1B14';
const PRINT_COLOR = '#FFF8EE';
const ARMS_PATH = 'M46 52q-7 6-9 18M74 52q7 6 9 18';

function getCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function getPillPath(x: number, y: number, width: number, height: number): string {
  const arc = `a${height / 2} ${height / 2} 0 0 1 0`;
  return `M${x + height / 2} ${y}h${width - height}${arc} ${height}h${height - width}${arc} ${-height}z`;
}

const PRINTS = [
  'M47 54h26v3.5H47zM46 61h28v3.5H46zM45 68h30v3.5H45z',
  `M52 46h16l-8 9z${getCirclePath(60, 61, 1.7)}${getCirclePath(60, 68, 1.7)}`,
  'M60 52l2.6 5.4 5.9.8-4.3 4.1 1 5.8-5.2-2.8-5.2 2.8 1-5.8-4.3-4.1 5.9-.8z',
  'M59 46h2v30h-2zM48.5 56h7v6h-7zM64.5 56h7v6h-7z',
];

const HEADWEAR: HeadwearLayer[][] = [
  [['hairColor', 'M45 29c-2-13 5-18 15-18s17 5 15 18l-3-1-1-6c-7 2-14 1-19-2l-4 8z']],
  [
    ['torsoColor', 'M46 22c0-9 6-12 14-12s14 3 14 12z'],
    ['legColor', getPillPath(45, 19.5, 38, 4.5)],
  ],
  [['hairColor', 'M42 42c-2-20 2-31 18-31s20 11 18 31h-6V26c-6 0-11-2-14-5-2 3-6 5-10 6v15z']],
  [
    ['legColor', 'M51 6h18q3 0 3 3v13H48V9q0-3 3-3z'],
    ['torsoColor', 'M48 15.5h24v4H48z'],
    ['legColor', getPillPath(39, 19, 42, 4.5)],
  ],
  [
    [
      'torsoColor',
      'M42 28c0-12 7-18 18-18s18 6 18 18v9q0 9-9 9H51q-9 0-9-9zm6 0v7q0 6 6 6h12q6 0 6-6v-7q0-5-5-5H53q-5 0-5 5z',
    ],
  ],
  [
    ['legColor', getCirclePath(60, 8, 4)],
    ['torsoColor', 'M46 21c0-8 6-11 14-11s14 3 14 11z'],
    ['legColor', getPillPath(44.5, 18, 31, 6)],
  ],
  [
    ['hairColor', getCirclePath(60, 9, 6)],
    ['hairColor', 'M45 30c-2-13 5-18 15-18s17 5 15 18h-2c-2-5-8-7-13-10-5 3-11 5-13 10z'],
  ],
  [
    ['torsoColor', 'M48 21 64 2l8 19z'],
    ['torsoColor', getPillPath(40, 19, 40, 4.5)],
  ],
];

/** Draws a figure in a 120 x 120 view box, with colors, print and headwear by number. */
export function MinifigArtwork({ number }: { number: string }) {
  const hash = hashText(number);
  const colors = getMinifigColors(number);
  return (
    <>
      <Ellipse cx={60} cy={112} rx={27} ry={4} fill={SHADE} fillOpacity={0.1} />
      <G fill="none" strokeLinecap="round">
        <Path d={ARMS_PATH} stroke={colors.torsoColor} strokeWidth={10} />
        <Path d={ARMS_PATH} stroke={SHADE} strokeWidth={10} strokeOpacity={0.16} />
        <Path
          d="M33 83.5a4.6 4.6 0 1 1 5.6 0.6M87 83.5a4.6 4.6 0 1 0 -5.6 0.6"
          stroke={SKIN_COLOR}
          strokeWidth={3.6}
        />
      </G>
      <Path d="M44 77h32v27h1.5v8H61V90h-2v22H42.5v-8H44z" fill={colors.legColor} />
      <Path d="M44 77h32v6H44zM58 83h4v7h-4z" fill={SHADE} fillOpacity={0.22} />
      <Path d="M42.5 104H59v2.5H42.5zM61 104h16.5v2.5H61z" fill={HIGHLIGHT} fillOpacity={0.22} />
      <Path d="M50 46h20q3.5 0 4 3.5L77 77H43l3-27.5q.5-3.5 4-3.5z" fill={colors.torsoColor} />
      <Path d={selectByHash(PRINTS, hash % 11)} fill={PRINT_COLOR} fillOpacity={0.9} />
      <Rect x={54} y={41} width={12} height={5} fill={NECK_COLOR} />
      <Rect x={47} y={17} width={26} height={26} rx={8} fill={SKIN_COLOR} />
      <Path d={getCirclePath(55, 29.5, 1.9) + getCirclePath(65, 29.5, 1.9)} fill={FACE_COLOR} />
      <Path
        d="M54.5 34.5q5.5 5 11 0"
        fill="none"
        stroke={FACE_COLOR}
        strokeWidth={1.7}
        strokeLinecap="round"
      />
      {selectByHash(HEADWEAR, hash).map(([colorName, path]) => (
        <Path key={path} d={path} fill={colors[colorName]} fillRule="evenodd" />
      ))}
    </>
  );
}
