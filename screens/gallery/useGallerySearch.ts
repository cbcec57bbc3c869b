import { useMemo, useState } from 'react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { galleryApi } from '@/redux/api/galleryApi';
import { getCachedAt } from '@/redux/api/getCachedAt';

const TYPING_DELAY_MS = 200;

export type GallerySearch = ReturnType<typeof useGallerySearch>;

/** `items` always belongs to the current query: it is undefined while that loads. */
export function useGallerySearch(queryText: string) {
  const query = queryText.trim();
  const debouncedQuery = useDebouncedValue(query, TYPING_DELAY_MS);
  const request = galleryApi.useListGalleryPagesInfiniteQuery(debouncedQuery, {
    refetchOnMountOrArgChange: true,
  });
  const [isRefreshing, setIsRefreshing] = useState(false);
  useRefetchOnFocus(request.refetch);

  const isTyping = debouncedQuery !== query;
  const pages = isTyping ? undefined : request.currentData?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  async function refreshGallery() {
    setIsRefreshing(true);
    await request.refetch();
    setIsRefreshing(false);
  }

  return {
    query,
    items,
    isCached: getCachedAt(pages?.[0]) !== null,
    isError: !isTyping && request.isError && !request.isFetchNextPageError,
    isRefreshing,
    refreshGallery,
    paging: request,
  };
}
