import { router } from 'expo-router';
import { useMemo } from 'react';

import { ListCard } from '@/components/cards/ListCard';
import { ItemTileStrip } from '@/components/catalog/ItemTileStrip';
import { Banner } from '@/components/feedback/Banner';
import { useColors } from '@/hooks/useColors';
import type { CatalogItem } from '@/redux/api/generated/studshelfApi';

import { ContentListRow } from './ContentListRow';
import { getContentRowKey, groupContents } from './contentSections';
import { DetailSection, PREVIEW_ROW_COUNT } from './DetailSection';

export function ContentsPreview({ item }: { item: CatalogItem }) {
  const { findColor } = useColors();
  const sections = useMemo(() => groupContents(item.contents), [item.contents]);

  if (item.type === 'set' && sections.length === 0) {
    return <Banner title="The catalogue has no contents list for this set" />;
  }
  return sections.map(({ name, title, rows, totalQuantity }) => (
    <DetailSection
      key={name}
      title={title}
      count={totalQuantity}
      onSeeAll={
        rows.length > PREVIEW_ROW_COUNT || name === 'parts'
          ? () => router.push(`/items/${item.id}/contents?section=${name}`)
          : undefined
      }
    >
      {name === 'sets' || name === 'minifigs' ? (
        <ItemTileStrip tiles={rows} />
      ) : (
        <ListCard>
          {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
            <ContentListRow key={getContentRowKey(row)} row={row} color={findColor(row.colorId)} />
          ))}
        </ListCard>
      )}
    </DetailSection>
  ));
}
