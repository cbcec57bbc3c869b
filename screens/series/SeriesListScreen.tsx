import { EmptyState } from '@/components/feedback/EmptyState';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectAllSeriesProgress } from '@/redux/selectors/bagCodes';

import { BagCodeTableState } from './BagCodeTableState';
import { SeriesCard } from './SeriesCard';

export function SeriesListScreen() {
  const allProgress = useAppSelector(selectAllSeriesProgress);
  return (
    <ScreenLayout
      header={<ScreenHeader title="Series checklists" subtitle="Every series that you can scan" />}
    >
      {allProgress === null && <BagCodeTableState />}
      {allProgress?.length === 0 && (
        <EmptyState
          icon="qr-code"
          title="No series yet"
          message="Series appear here when their box codes are added to the catalogue."
        />
      )}
      {allProgress?.map((progress) => (
        <SeriesCard key={progress.series.number} progress={progress} />
      ))}
    </ScreenLayout>
  );
}
