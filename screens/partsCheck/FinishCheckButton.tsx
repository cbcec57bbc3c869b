import { useState } from 'react';

import { SAVE_FAILED_TOAST } from '@/components/copies/saveFailedToast';
import { useToast } from '@/components/feedback/ToastProvider';
import { Button } from '@/components/primitives/Button';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useGoBack } from '@/hooks/useGoBack';
import { saveCopies } from '@/redux/sync/saveRecords';
import type { Copy } from '@/types/records';
import { countMissingPieces } from '@/utils/copyCondition';
import { formatCount } from '@/utils/numbers';

import {
  buildCheckResult,
  calculateProgress,
  type CheckRow,
  type MissingQuantityByKey,
  type UncheckedRowState,
} from './partsCheck';

interface FinishCheckButtonProps {
  copy: Copy;
  rows: CheckRow[];
  missingQuantities: MissingQuantityByKey;
  onSaved: () => Promise<void>;
}

export function FinishCheckButton({
  copy,
  rows,
  missingQuantities,
  onSaved,
}: FinishCheckButtonProps) {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const showToast = useToast();
  const uncheckedSheet = useDisclosure();
  const [isSaving, setIsSaving] = useState(false);
  const { totalCount, checkedCount } = calculateProgress(rows, missingQuantities);
  const uncheckedCount = totalCount - checkedCount;

  async function finishCheck(uncheckedRowState: UncheckedRowState) {
    const result = buildCheckResult(rows, missingQuantities, uncheckedRowState);
    setIsSaving(true);
    try {
      await dispatch(saveCopies([{ ...copy, ...result }]));
      await onSaved();
    } catch {
      setIsSaving(false);
      showToast(SAVE_FAILED_TOAST);
      return;
    }
    goBack();
    const missingCount = countMissingPieces(result);
    showToast({
      tone: 'success',
      message:
        missingCount > 0
          ? `${formatCount(missingCount, 'piece')} added to Missing parts`
          : 'Every piece is there',
    });
  }

  return (
    <>
      <Button
        label="Finish check"
        isLoading={isSaving}
        onPress={uncheckedCount > 0 ? uncheckedSheet.open : () => finishCheck('present')}
      />
      <ActionSheet
        isOpen={uncheckedSheet.isOpen}
        onClose={uncheckedSheet.close}
        title={`${formatCount(uncheckedCount, 'piece')} not checked`}
        actions={[
          {
            label: 'The rest are there',
            description: 'Only what you marked is missing',
            icon: 'checkmark-done-outline',
            onPress: () => finishCheck('present'),
          },
          {
            label: 'The rest are missing',
            description: 'Only what you ticked or counted is there',
            icon: 'help-circle-outline',
            onPress: () => finishCheck('missing'),
          },
          {
            label: 'Continue later',
            description: 'Your progress stays on this device',
            icon: 'time-outline',
            onPress: goBack,
          },
        ]}
      />
    </>
  );
}
