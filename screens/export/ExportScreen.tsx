import { router } from 'expo-router';

import { SignInInvitation } from '@/components/account/SignInInvitation';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { LoadErrorState } from '@/components/feedback/LoadErrorState';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/primitives/Button';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectCopies } from '@/redux/selectors/records';
import { selectRecordsStatus } from '@/redux/selectors/syncStatus';

import { CsvExportCard } from './CsvExportCard';
import { ReportExportCard } from './ReportExportCard';

export function ExportScreen() {
  return (
    <ScreenLayout header={<ScreenHeader title="Export collection" />}>
      <ExportOptions />
    </ScreenLayout>
  );
}

function ExportOptions() {
  const { isSignedIn } = useSession();
  const isOnline = useIsOnline();
  const recordsStatus = useAppSelector(selectRecordsStatus);
  const copyCount = useAppSelector((state) => selectCopies(state).length);
  const { refresh } = useSyncRefresh();

  if (!isSignedIn) {
    return (
      <SignInInvitation
        icon="share"
        title="Sign in to export"
        message="Take your collection with you as a spreadsheet or a report."
      />
    );
  }
  if (recordsStatus !== 'ready') {
    return recordsStatus === 'failed' ? <LoadErrorState onRetry={refresh} /> : <ListSkeleton />;
  }
  if (copyCount === 0) {
    return (
      <EmptyState
        title="Nothing to export yet"
        message="Add a copy, or bring in the list that you already keep."
        icon="share"
      >
        <Button label="Import a collection" onPress={() => router.replace('/import')} />
      </EmptyState>
    );
  }
  return (
    <>
      {!isOnline && <OfflineBanner message="The spreadsheet and photos need a connection" />}
      <CsvExportCard copyCount={copyCount} />
      <ReportExportCard />
    </>
  );
}
