import { AppText } from '@/components/primitives/AppText';
import { ValueBadges } from '@/components/values/ValueBadges';
import { formatCoverage } from '@/utils/collectionTotals';
import { formatMoneyRange } from '@/utils/money';
import type { ValuationIndex } from '@/utils/valuation';

import type { CollectionStatistics } from './collectionStatistics';
import { InsightCard } from './InsightCard';
import { MostValuableCopies } from './MostValuableCopies';
import { PaidComparisonCard } from './PaidComparisonCard';
import { ThemeValues } from './ThemeValues';

interface ValueSectionsProps {
  statistics: CollectionStatistics;
  valuation: ValuationIndex;
}

export function ValueSections({ statistics, valuation }: ValueSectionsProps) {
  const { currency, computedAt, hasSampleData } = valuation;
  const { totals, paidComparison, themeValues, mostValuableCopies } = statistics;
  const { value, valuedCopyCount, copyCount } = totals;

  return (
    <>
      {value ? (
        <InsightCard
          title="Estimated value"
          badges={<ValueBadges computedAt={computedAt} hasSampleData={hasSampleData} />}
          caption={`Covers ${formatCoverage(valuedCopyCount, copyCount)}`}
        >
          <AppText variant="heroTitle">{formatMoneyRange(value.low, value.high, currency)}</AppText>
        </InsightCard>
      ) : (
        <InsightCard
          title="Estimated value"
          caption="None of your copies has a value yet. A value needs at least 5 recorded sales."
        />
      )}
      <PaidComparisonCard
        comparison={paidComparison}
        totalCopyCount={copyCount}
        currency={currency}
      />
      {mostValuableCopies.length > 0 && (
        <>
          <ThemeValues themeValues={themeValues} currency={currency} />
          <MostValuableCopies valuedCopies={mostValuableCopies} currency={currency} />
        </>
      )}
    </>
  );
}
