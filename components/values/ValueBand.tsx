import { Circle, G, Line, Polygon, Polyline } from 'react-native-svg';

import { useTheme } from '@/components/theme';
import { GRADE_COLORS } from '@/components/values/gradeColors';
import type { Grade } from '@/redux/api/generated/studshelfApi';

export interface BandPoint {
  x: number;
  lowY: number;
  highY: number;
}

interface ValueBandProps {
  grade: Grade;
  /** Null for a month without a range, which leaves a gap. */
  points: (BandPoint | null)[];
}

const FILL_OPACITIES: Record<Grade, number> = { used: 0.22, new_sealed: 0.12 };

function splitAtGaps(points: (BandPoint | null)[]): BandPoint[][] {
  const segments: BandPoint[][] = [];
  points.forEach((point, index) => {
    if (point && !points[index - 1]) {
      segments.push([point]);
    } else if (point) {
      segments.at(-1)?.push(point);
    }
  });
  return segments;
}

/** The area between the low and the high of one grade. */
export function ValueBand({ grade, points }: ValueBandProps) {
  const color = useTheme().colors[GRADE_COLORS[grade]];
  return splitAtGaps(points).map((segment, index) => {
    const lowPoints = segment.map(({ x, lowY }) => `${x},${lowY}`);
    const highPoints = segment.map(({ x, highY }) => `${x},${highY}`);
    const outlinePoints = [...highPoints, ...[...lowPoints].reverse()];
    const end = segment.at(-1);
    return (
      <G key={index} stroke={color} strokeWidth={1.5} strokeLinejoin="round">
        <Polygon
          points={outlinePoints.join(' ')}
          fill={color}
          fillOpacity={FILL_OPACITIES[grade]}
          stroke="none"
        />
        <Polyline points={lowPoints.join(' ')} fill="none" />
        <Polyline points={highPoints.join(' ')} fill="none" />
        {end && segment.length === 1 && <Line x1={end.x} x2={end.x} y1={end.lowY} y2={end.highY} />}
        {end && <Circle cx={end.x} cy={end.lowY} r={2} fill={color} />}
        {end && <Circle cx={end.x} cy={end.highY} r={2} fill={color} />}
      </G>
    );
  });
}
