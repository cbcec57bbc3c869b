import { compact } from 'es-toolkit';

import { SAVE_FAILED_TOAST } from '@/components/copies/saveFailedToast';
import { useToast } from '@/components/feedback/ToastProvider';
import { useAddedCopiesToast } from '@/hooks/useAddedCopiesToast';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { boxesRemoved, boxesRestored } from '@/redux/slices/scanSessionSlice';
import { saveCopies } from '@/redux/sync/saveRecords';
import type { CopyDraft } from '@/types/records';
import type { ScannedBox } from '@/types/scanner';
import { formatCount } from '@/utils/numbers';

function toSealedCopy({ entry }: ScannedBox): CopyDraft {
  return { item: entry.item, sealed: true, completeness: 'complete' };
}

export function useScannedBoxActions() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showAddedCopiesToast = useAddedCopiesToast();
  const requireSignIn = useRequireSignIn();

  async function saveSealedCopies(boxes: ScannedBox[]) {
    try {
      await dispatch(saveCopies(boxes.map(toSealedCopy)));
    } catch {
      showToast(SAVE_FAILED_TOAST);
      return;
    }
    dispatch(boxesRemoved(boxes));
    showAddedCopiesToast(
      `Added ${formatCount(boxes.length, 'sealed copy', 'sealed copies')}`,
      compact(boxes.flatMap(({ entry }) => [entry.item.id, entry.boxedSet?.id])),
    );
  }

  function addSealedCopies(boxes: ScannedBox[]) {
    requireSignIn(() => saveSealedCopies(boxes));
  }

  function clearBoxes(boxes: ScannedBox[]) {
    dispatch(boxesRemoved(boxes));
    showToast({
      tone: 'info',
      message: 'Scanned boxes cleared',
      action: { label: 'Undo', onPress: () => dispatch(boxesRestored(boxes)) },
    });
  }

  return { addSealedCopies, clearBoxes };
}
