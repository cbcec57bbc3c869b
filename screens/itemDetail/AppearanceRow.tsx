import { ItemImage } from '@/components/artwork/ItemImage';
import { ListRow } from '@/components/cards/ListRow';
import { openItemDetail } from '@/components/catalog/openItemDetail';
import { SIZE } from '@/components/theme';
import type { Appearance } from '@/redux/api/generated/studshelfApi';
import { formatItemNumber } from '@/utils/formatItemNumber';
import { joinDetails } from '@/utils/joinDetails';
import { formatNumber } from '@/utils/numbers';

export function AppearanceRow({ appearance: { item, quantity } }: { appearance: Appearance }) {
  return (
    <ListRow
      title={item.name}
      subtitle={joinDetails([formatItemNumber(item), item.theme, item.year])}
      leading={<ItemImage item={item} size={SIZE.touchTarget} />}
      value={`×${formatNumber(quantity)}`}
      onPress={() => openItemDetail(item)}
    />
  );
}
