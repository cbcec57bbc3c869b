import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useCatalogItem } from '@/hooks/useCatalogItem';
import { useServices } from '@/hooks/useServices';
import { addRecentItem } from '@/lib/storage/recentItemsStorage';

import { ItemDetail } from './ItemDetail';
import { ItemPlaceholderScreen } from './ItemPlaceholderScreen';

export function ItemDetailScreen() {
  const { itemId, colorId } = useLocalSearchParams<{ itemId: string; colorId?: string }>();
  const request = useCatalogItem(itemId);
  const { keyValueStorage, crashReporter } = useServices();
  const viewedItem = request.item && request.summary;

  useEffect(() => {
    if (viewedItem) {
      addRecentItem(keyValueStorage, viewedItem).catch(crashReporter.reportError);
    }
  }, [viewedItem, keyValueStorage, crashReporter]);

  if (!request.summary || request.isNotFound) {
    return <ItemPlaceholderScreen request={request} />;
  }
  return (
    <ItemDetail
      key={itemId}
      summary={request.summary}
      request={request}
      initialColorId={colorId ? Number(colorId) : null}
    />
  );
}
