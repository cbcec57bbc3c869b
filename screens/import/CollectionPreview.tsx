import { useMemo, useState } from 'react';

import { useToast } from '@/components/feedback/ToastProvider';
import { ImportPreviewView, type SaveProgress } from '@/components/imports/ImportPreviewView';
import type { ImportFile, LoadedImportFile } from '@/components/imports/useImportFile';
import { useImportPlan } from '@/components/imports/useImportPlan';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useColors } from '@/hooks/useColors';
import { FIELD_LIMITS } from '@/redux/api/generated/fieldLimits';
import { saveImportedRecords } from '@/redux/imports/saveImportedRecords';
import { selectCopies, selectWishlistEntries } from '@/redux/selectors/records';
import { createCopyDrafts, createWishlistDrafts } from '@/utils/importDrafts';
import { countCopies, createOwnershipPredicate } from '@/utils/importPlan';
import { formatCount, formatNumber } from '@/utils/numbers';

import type { FinishedImport } from './ImportResult';

interface CollectionPreviewProps {
  importFile: ImportFile;
  loadedFile: LoadedImportFile;
  onImported: (finishedImport: FinishedImport) => void;
}

function getConfirmLabel(copyCount: number, wishlistCount: number): string {
  if (wishlistCount === 0) {
    return `Import ${formatCount(copyCount, 'copy', 'copies')}`;
  }
  return copyCount === 0
    ? `Add ${formatNumber(wishlistCount)} to wishlist`
    : `Import ${formatCount(copyCount + wishlistCount, 'item')}`;
}

export function CollectionPreview({ importFile, loadedFile, onImported }: CollectionPreviewProps) {
  const { preview } = loadedFile;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { findColor } = useColors();
  const copies = useAppSelector(selectCopies);
  const wishlistEntries = useAppSelector(selectWishlistEntries);
  const isExistingRow = useMemo(
    () => createOwnershipPredicate(copies, wishlistEntries),
    [copies, wishlistEntries],
  );
  const planner = useImportPlan(preview, isExistingRow);
  const [saveProgress, setSaveProgress] = useState<SaveProgress | null>(null);

  const { plan } = planner;
  const copyCount = countCopies(plan.selectedRows);
  const wishlistDrafts = createWishlistDrafts(plan.selectedRows, {
    wishlistEntries,
    getColorName: (colorId) => findColor(colorId)?.name,
    maxNotesLength: FIELD_LIMITS.WishlistEntryInput.notes.maxLength,
  });
  const excessCopyCount = copies.length + copyCount - preview.maxCopyCount;

  async function saveSelectedRows() {
    const totalCount = copyCount + wishlistDrafts.length;
    const reportProgress = (savedCount: number) => setSaveProgress({ savedCount, totalCount });
    reportProgress(0);
    try {
      const recordIds = await dispatch(
        saveImportedRecords(createCopyDrafts(plan.selectedRows), wishlistDrafts, reportProgress),
      );
      onImported({ ...recordIds, plan, headerText: preview.headerText });
    } catch {
      setSaveProgress(null);
      showToast({ tone: 'danger', message: 'Couldn’t save to this phone. Nothing was imported.' });
    }
  }

  return (
    <ImportPreviewView
      importFile={importFile}
      loadedFile={loadedFile}
      planner={planner}
      confirmLabel={getConfirmLabel(copyCount, wishlistDrafts.length)}
      limitMessage={
        excessCopyCount > 0
          ? `An account holds up to ${formatNumber(preview.maxCopyCount)} copies. Untick ${formatNumber(excessCopyCount)}.`
          : null
      }
      saveProgress={saveProgress}
      onConfirm={saveSelectedRows}
    />
  );
}
