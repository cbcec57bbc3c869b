import { router } from 'expo-router';
import { useMemo } from 'react';

import { RecordsPlaceholder } from '@/components/copies/RecordsPlaceholder';
import { CardsSkeleton } from '@/components/copies/CardsSkeleton';
import { ConnectionBanner } from '@/components/catalog/ConnectionBanner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/primitives/Button';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useValuation } from '@/hooks/useValuation';
import { selectCopies } from '@/redux/selectors/records';
import { formatCount } from '@/utils/numbers';

import { calculateCollectionStatistics } from './collectionStatistics';
import { PiecesCard } from './PiecesCard';
import { RealizedGainCard } from './RealizedGainCard';
import { ValueSections } from './ValueSections';

const SIGN_IN_INVITATION = {
  icon: 'stats-chart',
  title: 'See what your collection is worth',
  message: "Sign in to compare what you paid with today's values.",
} as const;

const SKELETON = <CardsSkeleton blockCounts={[1, 2, 4]} blockHeight={24} />;

export function InsightsScreen() {
  const copies = useAppSelector(selectCopies);
  const { valuation, isLoaded, isLoading, isError, refetch } = useValuation();
  const statistics = useMemo(
    () => calculateCollectionStatistics(copies, valuation),
    [copies, valuation],
  );
  const { copyCount } = statistics.totals;

  function renderContent() {
    if (isLoading) {
      return SKELETON;
    }
    if (copies.length === 0) {
      return (
        <EmptyState
          icon="stats-chart"
          title="No insights yet"
          message="Add a few copies to see their value, your top themes and how many pieces you own."
        >
          <Button
            icon="book-outline"
            label="Browse the catalogue"
            onPress={() => router.navigate('/')}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <ConnectionBanner
          message={isLoaded ? 'Showing the last saved values' : 'Values are missing for now'}
          hasRequestFailed={isError}
          onRetry={refetch}
        />
        {isLoaded && <ValueSections statistics={statistics} valuation={valuation} />}
        <RealizedGainCard sales={statistics.sales} currency={valuation.currency} />
        <PiecesCard pieces={statistics.pieces} copyCount={copyCount} />
      </>
    );
  }

  const subtitle = copyCount > 0 ? `${formatCount(copyCount, 'copy', 'copies')} owned` : undefined;
  return (
    <ScreenLayout header={<ScreenHeader title="Insights" subtitle={subtitle} />}>
      <RecordsPlaceholder invitation={SIGN_IN_INVITATION} skeleton={SKELETON}>
        {renderContent()}
      </RecordsPlaceholder>
    </ScreenLayout>
  );
}
