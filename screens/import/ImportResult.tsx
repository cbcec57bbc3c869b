import { router } from 'expo-router';
import { useState } from 'react';

import { ListCard } from '@/components/cards/ListCard';
import { ListRow } from '@/components/cards/ListRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useToast } from '@/components/feedback/ToastProvider';
import { SaveUnmatchedRowsButton } from '@/components/imports/SaveUnmatchedRowsButton';
import { Row } from '@/components/layout/Row';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/primitives/Button';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { undoImport, type ImportedRecordIds } from '@/redux/imports/saveImportedRecords';
import type { ImportPlan } from '@/utils/importPlan';
import { formatCount } from '@/utils/numbers';

export interface FinishedImport extends ImportedRecordIds {
  plan: ImportPlan;
  headerText: string;
}

interface ImportResultProps {
  finishedImport: FinishedImport;
  onUndone: () => void;
}

export function ImportResult({ finishedImport, onUndone }: ImportResultProps) {
  const { copyIds, wishlistEntryIds, plan, headerText } = finishedImport;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isUndoing, setIsUndoing] = useState(false);
  const unselectedCount = plan.matched.length + plan.existing.length - plan.selectedRows.length;
  const unmatchedCount = plan.unresolved.length + plan.skipped.length;

  async function removeImportedRecords() {
    setIsUndoing(true);
    try {
      await dispatch(undoImport(finishedImport));
      showToast({ tone: 'success', message: 'Import undone' });
      onUndone();
    } catch {
      setIsUndoing(false);
      showToast({ tone: 'danger', message: 'Couldn’t undo the import. Please try again.' });
    }
  }

  return (
    <ScreenLayout
      header={<ScreenHeader variant="modal" title="Import finished" />}
      footer={
        <Row align="stretch">
          <Button
            label="Undo"
            accessibilityLabel="Undo import"
            variant="secondary"
            flex={1}
            isLoading={isUndoing}
            onPress={removeImportedRecords}
          />
          <Button
            label="View collection"
            flex={2}
            onPress={() => router.dismissTo('/collection')}
          />
        </Row>
      }
    >
      <EmptyState icon="checkmark" title="They’re on your shelf" isCompact>
        <ListCard>
          {copyIds.length > 0 && (
            <ListRow
              icon="checkmark-circle-outline"
              tone="success"
              title={`${formatCount(copyIds.length, 'copy', 'copies')} added`}
            />
          )}
          {wishlistEntryIds.length > 0 && (
            <ListRow
              icon="heart-outline"
              title={`${formatCount(wishlistEntryIds.length, 'item')} added to your wishlist`}
            />
          )}
          {unselectedCount > 0 && (
            <ListRow
              icon="remove-circle-outline"
              tone="neutral"
              title={`${formatCount(unselectedCount, 'row')} skipped`}
              subtitle="Already yours, or unticked"
            />
          )}
          {unmatchedCount > 0 && (
            <ListRow
              icon="alert-circle-outline"
              tone="warning"
              title={`${formatCount(unmatchedCount, 'row')} not matched`}
              subtitle="Save them to correct and import later"
            />
          )}
        </ListCard>
        {unmatchedCount > 0 && <SaveUnmatchedRowsButton headerText={headerText} plan={plan} />}
      </EmptyState>
    </ScreenLayout>
  );
}
