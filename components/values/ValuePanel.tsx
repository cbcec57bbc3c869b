import { StyleSheet } from 'react-native';

import { Card } from '@/components/cards/Card';
import { RangeBar } from '@/components/feedback/RangeBar';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { GRADE_COLORS } from '@/components/values/gradeColors';
import { ValueBadges } from '@/components/values/ValueBadges';
import { ValueHistory } from '@/components/values/ValueHistory';
import { ValueLine } from '@/components/values/ValueLine';
import { useServices } from '@/hooks/useServices';
import type { ItemSummary, ValueRange } from '@/redux/api/generated/studshelfApi';
import { formatRoundedMoney } from '@/utils/money';
import { createValueAxis } from '@/utils/valueAxis';
import { formatComputationAge, getBounds, isSampleRange } from '@/utils/valueRanges';

interface ValuePanelProps {
  item: Pick<ItemSummary, 'id' | 'type'>;
  valueRanges: ValueRange[];
}

/** The bars share one axis, whose labels follow the last of them. */
function GradeRanges({ valueRanges }: Pick<ValuePanelProps, 'valueRanges'>) {
  const allBounds = valueRanges.flatMap((range) => getBounds(range) ?? []);
  const axis = allBounds.length > 0 ? createValueAxis(allBounds) : null;
  const lastRangeWithBar = valueRanges.filter((range) => getBounds(range)).at(-1);

  return valueRanges.map((range) => {
    const bounds = getBounds(range);
    return (
      <Column key={range.grade} gap="sm">
        <ValueLine range={range} currency={range.currency} />
        {axis && bounds && (
          <RangeBar
            startFraction={axis.getFraction(bounds.low)}
            endFraction={axis.getFraction(bounds.high)}
            color={GRADE_COLORS[range.grade]}
          />
        )}
        {axis && range === lastRangeWithBar && (
          <Row justify="space-between" aria-hidden>
            {axis.ticks.map((tick) => (
              <AppText key={tick} variant="micro" weight="medium" color="textMuted">
                {formatRoundedMoney(tick, range.currency)}
              </AppText>
            ))}
          </Row>
        )}
      </Column>
    );
  });
}

export function ValuePanel({ item, valueRanges }: ValuePanelProps) {
  const { clock } = useServices();
  const [firstRange] = valueRanges;
  if (!firstRange) {
    return null;
  }
  const { computedAt, currency } = firstRange;

  return (
    <Card accessibilityLabel="Market value">
      <Row justify="space-between" isWrapping>
        <AppText role="heading" variant="overline" color="textMuted">
          Market value
        </AppText>
        <Row gap="sm" isWrapping style={styles.badges}>
          {computedAt !== null && (
            <AppText variant="caption" color="textMuted">
              {formatComputationAge(computedAt, clock.getCurrentTime())}
            </AppText>
          )}
          <ValueBadges computedAt={computedAt} hasSampleData={valueRanges.some(isSampleRange)} />
        </Row>
      </Row>
      <GradeRanges valueRanges={valueRanges} />
      {item.type === 'part' && (
        <AppText variant="caption" color="textMuted">
          Per piece, across all colours
        </AppText>
      )}
      <ValueHistory itemId={item.id} currency={currency} currentRanges={valueRanges} />
    </Card>
  );
}

const styles = StyleSheet.create({ badges: { flexShrink: 1 } });
