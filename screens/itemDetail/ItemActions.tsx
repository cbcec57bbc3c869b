import { router } from 'expo-router';

import { Row } from '@/components/layout/Row';
import { Button } from '@/components/primitives/Button';
import { WishlistButton } from '@/components/values/WishlistButton';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';

interface ItemActionsProps {
  item: ItemSummary;
  colorId: number | undefined;
}

export function ItemActions({ item, colorId }: ItemActionsProps) {
  const requireSignIn = useRequireSignIn();

  function openCopyEditor() {
    const params = { itemId: item.id, ...(colorId !== undefined && { colorId }) };
    router.push({ pathname: '/copies/new', params });
  }

  return (
    <Row>
      <WishlistButton item={item} size="large" />
      <Button label="Add copy" icon="add" flex={1} onPress={() => requireSignIn(openCopyEditor)} />
    </Row>
  );
}
