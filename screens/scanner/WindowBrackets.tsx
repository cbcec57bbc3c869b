import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme, type ColorName } from '@/components/theme';

interface WindowBracketsProps {
  size: number;
  color: ColorName;
}

export const WINDOW_RADIUS = 22;
const BRACKET_LENGTH = 40;
const BRACKET_THICKNESS = 5;
const CORNER_ANGLES = [0, 90, 180, 270];

const INSET = BRACKET_THICKNESS / 2;
const ARC_RADIUS = WINDOW_RADIUS - INSET;
const TOP_LEFT_PATH = `M${INSET} ${BRACKET_LENGTH}V${WINDOW_RADIUS}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${WINDOW_RADIUS} ${INSET}H${BRACKET_LENGTH}`;

/** The four corners of the scanner window, drawn over a square parent. */
export function WindowBrackets({ size, color }: WindowBracketsProps) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      {CORNER_ANGLES.map((angle) => (
        <Path
          key={angle}
          d={TOP_LEFT_PATH}
          transform={`rotate(${angle} ${size / 2} ${size / 2})`}
          fill="none"
          stroke={colors[color]}
          strokeWidth={BRACKET_THICKNESS}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
