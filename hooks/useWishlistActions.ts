import { useMemo } from 'react';

import { useToast } from '@/components/feedback/ToastProvider';
import { useAppStore } from '@/hooks/useAppStore';
import { selectWishlistEntries, selectWishlistEntryByItemId } from '@/redux/selectors/records';
import { deleteWishlistEntries, saveWishlistEntries } from '@/redux/sync/saveRecords';
import type { WishlistEntry, WishlistEntryDraft } from '@/types/records';

const FAILURE_TOAST = {
  tone: 'danger',
  message: "Couldn't update your wishlist. Try again.",
} as const;

/** Each action reports its outcome in a toast, and never rejects. */
export function useWishlistActions() {
  const store = useAppStore();
  const showToast = useToast();

  return useMemo(() => {
    async function addToWishlist(draft: WishlistEntryDraft) {
      try {
        if (!selectWishlistEntryByItemId(store.getState(), draft.item.id)) {
          await store.dispatch(saveWishlistEntries([draft]));
        }
        showToast({ tone: 'success', message: 'Added to your wishlist' });
      } catch {
        showToast(FAILURE_TOAST);
      }
    }

    async function removeFromWishlist({ item, notes }: WishlistEntry) {
      // Two devices that were offline can each have added an entry for the item.
      const entries = selectWishlistEntries(store.getState()).filter(
        ({ itemId }) => itemId === item.id,
      );
      try {
        await store.dispatch(deleteWishlistEntries(entries.map(({ id }) => id)));
        showToast({
          tone: 'info',
          message: 'Removed from your wishlist',
          action: { label: 'Undo', onPress: () => addToWishlist({ item, notes }) },
        });
      } catch {
        showToast(FAILURE_TOAST);
      }
    }

    return { addToWishlist, removeFromWishlist };
  }, [store, showToast]);
}
