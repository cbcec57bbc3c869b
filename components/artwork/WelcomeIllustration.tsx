import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/components/theme';

import { DEFAULT_PART_COLOR, HIGHLIGHT } from './artworkColors';
import { BrickShape } from './BrickShape';
import { getFitTransform, type Brick } from './isometry';
import { MinifigArtwork } from './MinifigArtwork';
import { PartArtwork } from './PartArtwork';
import { SetArtwork } from './SetArtwork';

export type WelcomeScene = 'shelves' | 'scanner' | 'model';

const WOOD_COLOR = '#E6C9A8';
const BOX_COLOR = '#14898B';
const CODE_COLOR = '#2A1B14';
const CODE_ROWS = [
  '1010101010',
  '1101001101',
  '1011100010',
  '1100110111',
  '1010011000',
  '1111010101',
  '1001101100',
  '1110001011',
  '1010110110',
  '1111111111',
];
const CODE_PATH = CODE_ROWS.flatMap((row, y) =>
  [...row].map((cell, x) => (cell === '1' ? `M${x} ${y}h1v1h-1z` : '')),
).join('');

// In paint order.
const MODEL_BRICKS: (Brick & { color: string })[] = [
  { x: 0, y: 0, z: 0, width: 8, depth: 8, height: 0.3, color: '#6DB356' },
  { x: 1, y: 1, z: 0.3, width: 3, depth: 3, height: 1.5, color: '#F4F1EA' },
  { x: 1, y: 1, z: 1.8, width: 3, depth: 3, height: 1, color: '#F2614E' },
  { x: 1, y: 1, z: 2.8, width: 3, depth: 3, height: 1, color: '#F4F1EA' },
  { x: 1, y: 1, z: 3.8, width: 3, depth: 3, height: 1, color: '#F2614E' },
  { x: 2, y: 2, z: 4.8, width: 1, depth: 1, height: 1, color: '#FFC93C' },
  { x: 4, y: 1, z: 0.3, width: 3, depth: 3, height: 1.5, color: '#F4F1EA' },
  { x: 4, y: 1, z: 1.8, width: 3, depth: 3, height: 0.4, color: '#4DB6E8' },
  { x: 1, y: 6, z: 0.3, width: 2, depth: 1, height: 1, color: '#F58FB4' },
];
const MODEL_FRAME = { centerX: 180, centerY: 172, width: 300, height: 290, maxUnit: 30 };

function Shelf({ top }: { top: number }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(0 ${top})`}>
      <Path d="M36 -22h288l20 22H16z" fill={WOOD_COLOR} />
      <Rect x={14} width={332} height={10} rx={5} fill={colors.chartSealed} />
      <Path d="M40 9h18l-11 16h-7zM320 9h-18l11 16h7z" fill={colors.chartSealed} />
    </G>
  );
}

function ShelvesScene() {
  return (
    <>
      <Shelf top={148} />
      <G transform="translate(28 6) scale(1.26)">
        <SetArtwork number="10497" theme="Icons" />
      </G>
      <G transform="translate(166 48) scale(0.88)">
        <SetArtwork number="31120" theme="Creator" />
      </G>
      <G transform="translate(258 60) scale(0.73)">
        <MinifigArtwork number="fig-014651" />
      </G>
      <Shelf top={326} />
      <G transform="translate(18 240) scale(0.72)">
        <MinifigArtwork number="fig-014654" />
      </G>
      <G transform="translate(92 268) scale(0.5)">
        <PartArtwork name="Brick 2 x 3" color={DEFAULT_PART_COLOR} />
      </G>
      <G transform="translate(170 184) scale(1.26)">
        <SetArtwork number="21318" theme="LEGO Ideas and CUUSOO" />
      </G>
    </>
  );
}

function ScannerScene() {
  const { colors } = useTheme();
  return (
    <>
      <Rect x={52} y={68} width={152} height={152} rx={14} fill={BOX_COLOR} />
      <Rect x={76} y={92} width={104} height={104} rx={8} fill={HIGHLIGHT} />
      <Path d={CODE_PATH} transform="translate(88 104) scale(8)" fill={CODE_COLOR} />
      <Path
        d="M36 92V72q0-20 20-20h20M180 52h20q20 0 20 20v20M220 196v20q0 20-20 20h-20M76 236H56q-20 0-20-20v-20M44 144h168"
        fill="none"
        stroke={colors.chartUsed}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <G transform="translate(152 112) scale(1.8)">
        <MinifigArtwork number="fig-014650" />
      </G>
    </>
  );
}

function ModelScene() {
  return (
    <>
      <G transform={getFitTransform(MODEL_BRICKS, MODEL_FRAME)}>
        {MODEL_BRICKS.map((brick, index) => (
          <BrickShape key={index} brick={brick} color={brick.color} />
        ))}
      </G>
      <G transform="translate(128 180) scale(0.88)">
        <MinifigArtwork number="fig-014644" />
      </G>
    </>
  );
}

const SCENES = { shelves: ShelvesScene, scanner: ScannerScene, model: ModelScene };

/** Fills its parent. */
export function WelcomeIllustration({ scene }: { scene: WelcomeScene }) {
  const { colors } = useTheme();
  const Scene = SCENES[scene];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 360" aria-hidden>
      <Circle cx={180} cy={180} r={174} fill={colors.illustrationFill} />
      <Scene />
    </Svg>
  );
}
