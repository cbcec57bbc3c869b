import { AppText } from '@/components/primitives/AppText';
import { formatCoverage, type AmountTotal } from '@/utils/collectionTotals';
import { formatNumber } from '@/utils/numbers';

import { InsightCard } from './InsightCard';

export function PiecesCard({ pieces, copyCount }: { pieces: AmountTotal; copyCount: number }) {
  return (
    <InsightCard
      title="Pieces owned"
      caption={`Covers ${formatCoverage(pieces.copyCount, copyCount)}, less their missing parts`}
    >
      <AppText variant="title1">{formatNumber(pieces.amount)}</AppText>
    </InsightCard>
  );
}
