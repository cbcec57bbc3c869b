import { useLocalSearchParams } from 'expo-router';

import { useCatalogItem } from '@/hooks/useCatalogItem';

import { ItemContents } from './ItemContents';
import { ItemPlaceholderScreen } from './ItemPlaceholderScreen';

export function ItemContentsScreen() {
  const { itemId, section } = useLocalSearchParams<{ itemId: string; section?: string }>();
  const request = useCatalogItem(itemId);

  if (!request.item) {
    return <ItemPlaceholderScreen request={request} />;
  }
  return <ItemContents item={request.item} initialSectionName={section} />;
}
