import { router } from 'expo-router';
import { useMemo } from 'react';

import { SignInInvitation } from '@/components/account/SignInInvitation';
import { ConnectionBanner } from '@/components/catalog/ConnectionBanner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadErrorState } from '@/components/feedback/LoadErrorState';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/primitives/Button';
import { RADIUS } from '@/components/theme';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useSession } from '@/hooks/useSession';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { useValuation } from '@/hooks/useValuation';
import { selectCopies } from '@/redux/selectors/records';
import { selectRecordsStatus } from '@/redux/selectors/syncStatus';
import { formatCount } from '@/utils/numbers';

import { calculateCollectionStatistics } from './collectionStatistics';
import { InsightSections } from './InsightSections';

const SKELETON_CARD_HEIGHTS = [110, 170, 240];

export function InsightsScreen() {
  const { isSignedIn } = useSession();
  const copies = useAppSelector(selectCopies);
  const recordsStatus = useAppSelector(selectRecordsStatus);
  const { refresh } = useSyncRefresh();
  const { valuation, isLoaded, isLoading, isError, refetch } = useValuation();
  const statistics = useMemo(
    () => calculateCollectionStatistics(copies, valuation),
    [copies, valuation],
  );

  function renderContent() {
    if (!isSignedIn) {
      return (
        <SignInInvitation
          icon="stats-chart"
          title="See what your collection is worth"
          message="Sign in to compare what you paid with today's values."
        />
      );
    }
    if (recordsStatus === 'failed') {
      return <LoadErrorState onRetry={refresh} />;
    }
    if (recordsStatus === 'loading' || isLoading) {
      return (
        <Skeleton>
          {SKELETON_CARD_HEIGHTS.map((height) => (
            <SkeletonBlock key={height} height={height} radius={RADIUS.card} />
          ))}
        </Skeleton>
      );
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
        <InsightSections statistics={statistics} valuation={valuation} />
      </>
    );
  }

  const { copyCount } = statistics.totals;
  const subtitle = copyCount > 0 ? `${formatCount(copyCount, 'copy', 'copies')} owned` : undefined;
  return (
    <ScreenLayout header={<ScreenHeader title="Insights" subtitle={subtitle} />}>
      {renderContent()}
    </ScreenLayout>
  );
}
