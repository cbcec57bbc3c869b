import { router } from 'expo-router';

import { ListCard } from '@/components/cards/ListCard';
import type { CatalogItem } from '@/redux/api/generated/studshelfApi';

import { AppearanceRow } from './AppearanceRow';
import { DetailSection, PREVIEW_ROW_COUNT } from './DetailSection';

export function AppearancesPreview({ item }: { item: CatalogItem }) {
  const { items: appearances, totalCount } = item.appearances;
  if (totalCount === 0) {
    return null;
  }
  const openAll = () => router.push(`/items/${item.id}/appearances`);
  return (
    <DetailSection
      title="Appears in"
      count={totalCount}
      onSeeAll={totalCount > PREVIEW_ROW_COUNT ? openAll : undefined}
    >
      <ListCard>
        {appearances.slice(0, PREVIEW_ROW_COUNT).map((appearance) => (
          <AppearanceRow key={appearance.item.id} appearance={appearance} />
        ))}
      </ListCard>
    </DetailSection>
  );
}
