import { router } from 'expo-router';

import { RecordsPlaceholder } from '@/components/copies/RecordsPlaceholder';
import { CardsSkeleton } from '@/components/copies/CardsSkeleton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/primitives/Button';
import { SIZE } from '@/components/theme';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useIsOnline } from '@/hooks/useIsOnline';
import { selectCopies } from '@/redux/selectors/records';

import { CsvExportCard } from './CsvExportCard';
import { ReportExportCard } from './ReportExportCard';

const SIGN_IN_INVITATION = {
  icon: 'share',
  title: 'Sign in to export',
  message: 'Take your collection with you as a spreadsheet or a report.',
} as const;

export function ExportScreen() {
  return (
    <ScreenLayout header={<ScreenHeader title="Export collection" />}>
      <RecordsPlaceholder
        invitation={SIGN_IN_INVITATION}
        skeleton={<CardsSkeleton blockCounts={[2, 2]} blockHeight={SIZE.touchTarget} />}
      >
        <ExportOptions />
      </RecordsPlaceholder>
    </ScreenLayout>
  );
}

function ExportOptions() {
  const isOnline = useIsOnline();
  const copyCount = useAppSelector((state) => selectCopies(state).length);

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
