import { useState } from 'react';

import { Button } from '@/components/primitives/Button';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppStore } from '@/hooks/useAppStore';
import { getErrorCodeMessage, getErrorMessage } from '@/lib/getErrorMessage';
import { shareCollectionCsv } from '@/redux/exports/shareExports';
import { selectIsOnline } from '@/redux/slices/appStatusSlice';
import { synchronize } from '@/redux/sync/synchronize';
import type { RootState } from '@/redux/types';
import { formatCount } from '@/utils/numbers';

import { ExportCard } from './ExportCard';

/** Photos are not in the file, so a copy that waits only for an upload does not count. */
function countUnsyncedCopies(state: RootState): number {
  return Object.values(state.records.copy).filter(({ status }) => status !== 'synced').length;
}

export function CsvExportCard({ copyCount }: { copyCount: number }) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [isExporting, setIsExporting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [unsyncedCount, setUnsyncedCount] = useState(0);

  async function shareCsv() {
    setUnsyncedCount(0);
    setIsExporting(true);
    await dispatch(shareCollectionCsv()).catch((error) => setErrorMessage(getErrorMessage(error)));
    setIsExporting(false);
  }

  /** The server writes the file, so it must have this device's changes first. */
  async function synchronizeAndShare() {
    if (!selectIsOnline(store.getState())) {
      setErrorMessage(getErrorCodeMessage('network_error'));
      return;
    }
    setErrorMessage(null);
    setIsExporting(true);
    await dispatch(synchronize());
    const remainingCount = countUnsyncedCopies(store.getState());
    if (remainingCount === 0) {
      await shareCsv();
    } else {
      setIsExporting(false);
      setUnsyncedCount(remainingCount);
    }
  }

  return (
    <ExportCard
      icon="grid-outline"
      title="Spreadsheet"
      detail={`CSV · ${formatCount(copyCount, 'copy', 'copies')}`}
      description="Every detail of every copy, sold ones too, without photos. Opens in Excel, Numbers or Sheets, and imports back into Studshelf."
      errorMessage={errorMessage}
    >
      <Button
        label="Export CSV"
        icon="share-outline"
        isLoading={isExporting}
        onPress={synchronizeAndShare}
      />
      <ConfirmationSheet
        isOpen={unsyncedCount > 0}
        onClose={() => setUnsyncedCount(0)}
        onConfirm={shareCsv}
        icon="cloud-upload-outline"
        title="Some changes haven’t synced"
        message={`The file won’t have your latest changes to ${formatCount(unsyncedCount, 'copy', 'copies')}. Account › Sync shows what is waiting.`}
        confirmLabel="Export anyway"
      />
    </ExportCard>
  );
}
