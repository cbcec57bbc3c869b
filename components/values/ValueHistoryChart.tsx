import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Text, type TextProps } from 'react-native-svg';

import { FONT_FAMILIES, useTheme } from '@/components/theme';
import { ValueBand } from '@/components/values/ValueBand';
import type { Grade, GradeRange } from '@/redux/api/generated/studshelfApi';
import { formatMoneyRange, formatRoundedMoney } from '@/utils/money';
import { createValueAxis } from '@/utils/valueAxis';
import { findBounds, GRADE_LABELS } from '@/utils/valueRanges';

export interface HistoryPoint {
  label: string;
  valueRanges: GradeRange[];
}

interface ValueHistoryChartProps {
  points: HistoryPoint[];
  /** The grades that have a range at one of the points or more. */
  grades: Grade[];
  currency: string;
}

export const CHART_HEIGHT = 140;
const PLOT_TOP = 8;
const PLOT_BOTTOM = 116;
const PLOT_RIGHT_MARGIN = 14;
const LABEL_FONT_SIZE = 11;
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_GAP = 8;
const POINTS_PER_LABEL = 3;

function describeChart({ points, grades, currency }: ValueHistoryChartProps): string {
  const descriptions = grades.map((grade) => {
    const ranges = points.flatMap((point, index) => {
      const bounds = index % POINTS_PER_LABEL === 0 && findBounds(point.valueRanges, grade);
      return bounds ? `${point.label} ${formatMoneyRange(bounds.low, bounds.high, currency)}` : [];
    });
    return `${GRADE_LABELS[grade]}: ${ranges.join(', ')}`;
  });
  return ['Value chart', ...descriptions].join('. ');
}

export function ValueHistoryChart(props: ValueHistoryChartProps) {
  const { points, grades, currency } = props;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const axis = createValueAxis(
    points.flatMap((point) =>
      grades.flatMap((grade) => findBounds(point.valueRanges, grade) ?? []),
    ),
  );
  const tickLabels = axis.ticks.map((tick) => formatRoundedMoney(tick, currency));
  const plotLeft =
    Math.max(...tickLabels.map((label) => label.length)) * LABEL_CHARACTER_WIDTH + LABEL_GAP;
  const plotRight = width - PLOT_RIGHT_MARGIN;
  const getX = (index: number) => plotLeft + ((plotRight - plotLeft) * index) / (points.length - 1);
  const getY = (amount: number) =>
    PLOT_BOTTOM - (PLOT_BOTTOM - PLOT_TOP) * axis.getFraction(amount);
  const labelProps: TextProps = {
    fill: colors.textMuted,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: LABEL_FONT_SIZE,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(props)}
      style={{ height: CHART_HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {axis.ticks.map((tick, index) => (
          <G key={tick}>
            <Line
              x1={plotLeft}
              x2={plotRight}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={colors.border}
              strokeDasharray="3 4"
            />
            <Text {...labelProps} x={0} y={getY(tick) + LABEL_FONT_SIZE / 3}>
              {tickLabels[index]}
            </Text>
          </G>
        ))}
        {points.map(
          ({ label }, index) =>
            index % POINTS_PER_LABEL === 0 && (
              <Text
                key={index}
                {...labelProps}
                x={getX(index)}
                y={CHART_HEIGHT - 4}
                textAnchor="middle"
              >
                {label}
              </Text>
            ),
        )}
        {grades.map((grade) => (
          <ValueBand
            key={grade}
            grade={grade}
            points={points.map((point, index) => {
              const bounds = findBounds(point.valueRanges, grade);
              return bounds && { x: getX(index), lowY: getY(bounds.low), highY: getY(bounds.high) };
            })}
          />
        ))}
      </Svg>
    </View>
  );
}
