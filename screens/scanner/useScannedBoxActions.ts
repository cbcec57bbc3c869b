import type { ToastOptions } from '@/components/feedback/Toast';
import { useToast } from '@/components/feedback/ToastProvider';
import { useAppStore } from '@/hooks/useAppStore';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { selectWishlistEntries } from '@/redux/selectors/records';
import { boxesRemoved, boxesRestored } from '@/redux/slices/scanSessionSlice';
import { deleteCopies, deleteWishlistEntries, saveCopies } from '@/redux/sync/saveRecords';
import type { Copy, CopyDraft } from '@/types/records';
import type { ScannedBox } from '@/types/scanner';
import { formatCount } from '@/utils/numbers';

function toSealedCopy({ entry }: ScannedBox): CopyDraft {
  return { item: entry.item, sealed: true, completeness: 'complete' };
}

export function useScannedBoxActions() {
  const { dispatch, getState } = useAppStore();
  const showToast = useToast();
  const requireSignIn = useRequireSignIn();

  function showSaveFailure() {
    showToast({ tone: 'danger', message: "Couldn't save on this phone. Try again." });
  }

  async function undoAddition(boxes: ScannedBox[], copies: Copy[]) {
    await dispatch(deleteCopies(copies.map(({ id }) => id)));
    dispatch(boxesRestored(boxes));
  }

  function getFollowUpAction(boxes: ScannedBox[], copies: Copy[]): ToastOptions['action'] {
    const itemIds = new Set(boxes.flatMap(({ entry }) => [entry.item.id, entry.boxedSet?.id]));
    const wishlistEntryIds = selectWishlistEntries(getState())
      .filter(({ itemId }) => itemIds.has(itemId))
      .map(({ id }) => id);
    if (wishlistEntryIds.length === 0) {
      return { label: 'Undo', onPress: () => undoAddition(boxes, copies).catch(showSaveFailure) };
    }
    return {
      label: 'Remove from wishlist',
      onPress: () => dispatch(deleteWishlistEntries(wishlistEntryIds)).catch(showSaveFailure),
    };
  }

  async function saveSealedCopies(boxes: ScannedBox[]) {
    const copies = await dispatch(saveCopies(boxes.map(toSealedCopy)));
    dispatch(boxesRemoved(boxes));
    showToast({
      message: `Added ${formatCount(copies.length, 'sealed copy', 'sealed copies')}`,
      action: getFollowUpAction(boxes, copies),
    });
  }

  /** The boxes leave the tray only after their copies are stored. */
  function addSealedCopies(boxes: ScannedBox[]) {
    requireSignIn(() => saveSealedCopies(boxes).catch(showSaveFailure));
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
