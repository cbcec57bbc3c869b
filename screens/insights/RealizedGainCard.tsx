import { AppText } from '@/components/primitives/AppText';
import { formatCoverage, type SalesTotals } from '@/utils/collectionTotals';
import { formatSignedMoney } from '@/utils/money';

import { InsightCard } from './InsightCard';

export function RealizedGainCard({ sales, currency }: { sales: SalesTotals; currency: string }) {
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
