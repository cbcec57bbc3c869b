import { router } from 'expo-router';

import { ItemImage } from '@/components/artwork/ItemImage';
import { ListCard } from '@/components/cards/ListCard';
import { ListRow } from '@/components/cards/ListRow';
import { openItemDetail } from '@/components/catalog/openItemDetail';
import { SIZE } from '@/components/theme';
import type { CatalogItemRequest } from '@/hooks/useCatalogItem';
import { formatItemTitle } from '@/utils/itemLabels';

type RelatedLinksProps = Pick<CatalogItemRequest, 'series' | 'counterparts'>;

/** A collectable figure's series checklist, and its other entry in the catalog. */
export function RelatedLinks({ series, counterparts }: RelatedLinksProps) {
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
