import { Divider } from '@/components/layout/Divider';
import { Row } from '@/components/layout/Row';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { AppText } from '@/components/primitives/AppText';
import { TextButton } from '@/components/primitives/TextButton';
import { ChartLegend } from '@/components/values/ChartLegend';
import { GRADE_COLORS } from '@/components/values/gradeColors';
import { CHART_HEIGHT, ValueHistoryChart } from '@/components/values/ValueHistoryChart';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  useGetValueHistoryQuery,
  type DisplayCurrency,
  type ValueRange,
} from '@/redux/api/generated/studshelfApi';
import { formatMonth } from '@/utils/dates';
import { GRADE_LABELS } from '@/utils/valueRanges';

interface ValueHistoryProps {
  itemId: string;
  currency: DisplayCurrency;
  currentRanges: ValueRange[];
}

/** Shows nothing for an item that had no range in any of the months. */
export function ValueHistory({ itemId, currency, currentRanges }: ValueHistoryProps) {
  const {
    currentData: history,
    isError,
    refetch,
  } = useGetValueHistoryQuery({ id: itemId, currency });
  const isOnline = useIsOnline();

  const monthEnds =
    history?.months.map(({ date, valueRanges }) => ({ label: formatMonth(date), valueRanges })) ??
    [];
  const points = [...monthEnds, { label: 'Now', valueRanges: currentRanges }];
  const grades = currentRanges
    .map(({ grade }) => grade)
    .filter((grade) =>
      points.some(({ valueRanges }) =>
        valueRanges.some((range) => range.grade === grade && range.low !== null),
      ),
    );
  const hasPastRange = monthEnds.some(({ valueRanges }) =>
    valueRanges.some(({ low }) => low !== null),
  );
  if (grades.length === 0 || (history && !hasPastRange)) {
    return null;
  }

  function renderChart() {
    if (history) {
      return <ValueHistoryChart points={points} grades={grades} currency={currency} />;
    }
    if (!isOnline) {
      return (
        <AppText variant="bodySmall" color="textMuted">
          Connect to see how the value has changed.
        </AppText>
      );
    }
    if (isError) {
      return <TextButton icon="refresh" label="Couldn't load – retry" onPress={refetch} />;
    }
    return (
      <Skeleton>
        <SkeletonBlock height={CHART_HEIGHT} />
      </Skeleton>
    );
  }

  return (
    <>
      <Divider />
      <Row justify="space-between" isWrapping>
        <AppText role="heading" weight="bold">
          Last 12 months
        </AppText>
        {history && (
          <ChartLegend
            entries={grades.map((grade) => ({
              label: GRADE_LABELS[grade],
              color: GRADE_COLORS[grade],
            }))}
          />
        )}
      </Row>
      {renderChart()}
    </>
  );
}
