import { IconButton } from '@/components/primitives/IconButton';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useWishlistActions } from '@/hooks/useWishlistActions';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import { selectWishlistEntryByItemId } from '@/redux/selectors/records';

interface WishlistButtonProps {
  item: ItemSummary;
  size?: 'regular' | 'large';
}

export function WishlistButton({ item, size }: WishlistButtonProps) {
  const entry = useAppSelector((state) => selectWishlistEntryByItemId(state, item.id));
  const requireSignIn = useRequireSignIn();
  const { addToWishlist, removeFromWishlist } = useWishlistActions();

  return entry ? (
    <IconButton
      variant="secondary"
      size={size}
      icon="heart"
      iconColor="dangerText"
      label="Remove from wishlist"
      onPress={() => removeFromWishlist(entry)}
    />
  ) : (
    <IconButton
      variant="secondary"
      size={size}
      icon="heart-outline"
      label="Add to wishlist"
      onPress={() => requireSignIn(() => addToWishlist({ item }))}
    />
  );
}
