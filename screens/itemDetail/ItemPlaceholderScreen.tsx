import { router } from 'expo-router';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { LoadErrorState } from '@/components/feedback/LoadErrorState';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/primitives/Button';
import type { CatalogItemRequest } from '@/hooks/useCatalogItem';

function ItemPlaceholder({ request }: { request: CatalogItemRequest }) {
  if (request.isNotFound) {
    return (
      <EmptyState
        icon="search"
        title="Item not found"
        message="The catalogue has no item at this link."
      >
        <Button
          label="Browse the catalogue"
          icon="book-outline"
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    );
  }
  return request.isError ? <LoadErrorState onRetry={request.refetch} /> : <ListSkeleton />;
}

/** The loading, error and not-found states of a screen about one item. */
export function ItemPlaceholderScreen({ request }: { request: CatalogItemRequest }) {
  return (
    <ScreenLayout header={<ScreenHeader title={request.summary?.name ?? 'Catalogue'} />}>
      <ItemPlaceholder request={request} />
    </ScreenLayout>
  );
}
