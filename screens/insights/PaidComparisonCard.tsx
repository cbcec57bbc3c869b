import { Badge } from '@/components/primitives/Badge';
import { formatCoverage } from '@/utils/collectionTotals';
import { formatMoneyRange, formatRoundedMoney, formatSignedMoney } from '@/utils/money';

import { AmountBar } from './AmountBar';
import type { PaidComparison } from './collectionStatistics';
import { InsightCard } from './InsightCard';

interface PaidComparisonCardProps {
  comparison: PaidComparison | null;
  totalCopyCount: number;
  currency: string;
}

const TITLE = 'Paid against value';

function getTrendAppearance({ paidAmount, value }: PaidComparison) {
  if (value.low >= paidAmount) {
    return { tone: 'success', icon: 'trending-up' } as const;
  }
  return value.high < paidAmount
    ? ({ tone: 'danger', icon: 'trending-down' } as const)
    : ({ tone: 'neutral' } as const);
}

export function PaidComparisonCard({
  comparison,
  totalCopyCount,
  currency,
}: PaidComparisonCardProps) {
  if (!comparison) {
    return (
      <InsightCard
        title={TITLE}
        caption="Add what you paid to a copy that has a value, and see how it has done."
      />
    );
  }
  const { paidAmount, value, copyCount } = comparison;
  const maximum = Math.max(paidAmount, value.high);
  const gainText = [value.low, value.high]
    .map((amount) => formatSignedMoney(amount - paidAmount, currency))
    .join(' to ');

  return (
    <InsightCard
      title={TITLE}
      badges={<Badge {...getTrendAppearance(comparison)} label={gainText} />}
      caption={`Covers ${formatCoverage(copyCount, totalCopyCount)}, with a price and a value`}
    >
      <AmountBar
        label="You paid"
        amountText={formatRoundedMoney(paidAmount, currency)}
        bounds={{ low: paidAmount, high: paidAmount }}
        maximum={maximum}
        color="chartSealed"
      />
      <AmountBar
        label="Worth today"
        amountText={formatMoneyRange(value.low, value.high, currency)}
        bounds={value}
        maximum={maximum}
        isProminent
      />
    </InsightCard>
  );
}
