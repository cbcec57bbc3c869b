import { AppText } from '@/components/primitives/AppText';
import type { GradeRange } from '@/redux/api/generated/studshelfApi';
import { formatMoneyRange } from '@/utils/money';
import { formatMissingRange, formatSample, GRADE_LABELS } from '@/utils/valueRanges';

interface ValueLineProps {
  range: GradeRange;
  currency: string;
  isCompact?: boolean;
}

/** "Used: $40–65 · 23 sales · last 90 days" or "Used: Not enough sales data (3)". */
export function ValueLine({ range, currency, isCompact = false }: ValueLineProps) {
  const { grade, low, high, sampleSize } = range;
  const hasBounds = low !== null && high !== null;
  return (
    <AppText variant={isCompact ? 'caption' : 'bodySmall'} color="textSecondary">
      <AppText
        variant={isCompact ? 'bodySmall' : 'title3'}
        weight={isCompact ? 'bold' : 'extrabold'}
      >
        {GRADE_LABELS[grade]}:{hasBounds && ` ${formatMoneyRange(low, high, currency)}`}
      </AppText>
      {hasBounds ? ` · ${formatSample(range)}` : ` ${formatMissingRange(sampleSize)}`}
    </AppText>
  );
}
