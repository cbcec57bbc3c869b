import { router } from 'expo-router';

import { PartRow } from '@/components/cards/PartRow';
import type { Color, ContentRow } from '@/redux/api/generated/studshelfApi';

interface ContentListRowProps {
  row: ContentRow;
  color: Color | undefined;
}

export function ContentListRow({ row, color }: ContentListRowProps) {
  const { item, colorId, imageUrl, quantity } = row;
  const queryString = colorId === null ? '' : `?colorId=${colorId}`;
  return (
    <PartRow
      item={item}
      color={color}
      imageUrl={imageUrl}
      quantity={quantity}
      onPress={() => router.push(`/items/${item.id}${queryString}`)}
    />
  );
}
