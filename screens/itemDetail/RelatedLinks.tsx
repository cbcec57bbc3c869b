import { router } from 'expo-router';

import { ItemImage } from '@/components/artwork/ItemImage';
import { ListCard } from '@/components/cards/ListCard';
import { ListRow } from '@/components/cards/ListRow';
import { openItemDetail } from '@/components/catalog/openItemDetail';
import { SIZE } from '@/components/theme';
import type { CatalogItem } from '@/redux/api/generated/studshelfApi';
import { formatItemTitle } from '@/utils/itemLabels';

/** A collectable figure's series checklist, and its other entry in the catalog. */
export function RelatedLinks({ item: { series, counterparts } }: { item: CatalogItem }) {
  if (!series && counterparts.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {series && (
        <ListRow
          icon="grid-outline"
          title="Series checklist"
          subtitle={series.name}
          onPress={() => router.push(`/series/${series.number}`)}
        />
      )}
      {counterparts.map((counterpart) => (
        <ListRow
          key={counterpart.id}
          title={
            counterpart.type === 'set'
              ? 'Also listed as a boxed set'
              : 'Also listed as a minifigure'
          }
          subtitle={formatItemTitle(counterpart)}
          leading={<ItemImage item={counterpart} size={SIZE.touchTarget} />}
          onPress={() => openItemDetail(counterpart)}
        />
      ))}
    </ListCard>
  );
}
