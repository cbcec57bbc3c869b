import { AppText } from '@/components/primitives/AppText';
import { ValueBadges } from '@/components/values/ValueBadges';
import { formatCoverage, type SalesTotals } from '@/utils/collectionTotals';
import { formatMoneyRange, formatSignedMoney } from '@/utils/money';
import { formatNumber } from '@/utils/numbers';
import type { ValuationIndex } from '@/utils/valuation';

import type { CollectionStatistics } from './collectionStatistics';
import { InsightCard } from './InsightCard';
import { MostValuableCopies } from './MostValuableCopies';
import { PaidComparisonCard } from './PaidComparisonCard';
import { ThemeValues } from './ThemeValues';

interface InsightSectionsProps {
  statistics: CollectionStatistics;
  valuation: ValuationIndex;
}

function RealizedGainCard({ sales, currency }: { sales: SalesTotals; currency: string }) {
  const { gain, copyCount } = sales;
  if (gain.copyCount === 0) {
    return (
      <InsightCard
        title="Realised gain"
        caption="Sell a copy whose purchase price you recorded, and your gain appears here."
      />
    );
  }
  return (
    <InsightCard
      title="Realised gain"
      caption={`Covers ${formatCoverage(gain.copyCount, copyCount)} sold, with both prices`}
    >
      <AppText variant="title1" color={gain.amount < 0 ? 'dangerText' : 'successText'}>
        {formatSignedMoney(gain.amount, currency)}
      </AppText>
    </InsightCard>
  );
}

export function InsightSections({ statistics, valuation }: InsightSectionsProps) {
  const { currency, computedAt, hasSampleData } = valuation;
  const { totals, sales, paidComparison, themeValues, mostValuableCopies, pieces } = statistics;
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
      <RealizedGainCard sales={sales} currency={currency} />
      <InsightCard
        title="Pieces owned"
        caption={`Covers ${formatCoverage(pieces.copyCount, copyCount)}, less their missing parts`}
      >
        <AppText variant="title1">{formatNumber(pieces.amount)}</AppText>
      </InsightCard>
    </>
  );
}
