import { PartRow } from '@/components/cards/PartRow';
import { openItemDetail } from '@/components/catalog/openItemDetail';
import type { Color, ContentRow } from '@/redux/api/generated/studshelfApi';

interface ContentListRowProps {
  row: ContentRow;
  color: Color | undefined;
}

export function ContentListRow({ row, color }: ContentListRowProps) {
  const { item, imageUrl, quantity } = row;
  return (
    <PartRow
      item={item}
      color={color}
      imageUrl={imageUrl}
      quantity={quantity}
      onPress={() => openItemDetail(item)}
    />
  );
}
