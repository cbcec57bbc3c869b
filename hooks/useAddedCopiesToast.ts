import { useToast } from '@/components/feedback/ToastProvider';
import { selectWishlistEntryByItemId } from '@/redux/selectors/records';

import { useAppStore } from './useAppStore';
import { useWishlistActions } from './useWishlistActions';

/** Confirms new copies with `message`, and offers to remove their items from the wishlist. */
export function useAddedCopiesToast() {
  const store = useAppStore();
  const showToast = useToast();
  const { removeFromWishlist } = useWishlistActions();

  return (message: string, itemIds: string[]) => {
    const entries = [...new Set(itemIds)].flatMap(
      (itemId) => selectWishlistEntryByItemId(store.getState(), itemId) ?? [],
    );
    const action = {
      label: 'Remove from wishlist',
      onPress: () => entries.forEach((entry) => void removeFromWishlist(entry)),
    };
    showToast({ tone: 'success', message, action: entries.length > 0 ? action : undefined });
  };
}
