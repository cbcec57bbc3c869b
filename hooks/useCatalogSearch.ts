import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSetIndex } from '@/hooks/useSetIndex';
import { catalogApi, type CatalogSearchParams } from '@/redux/api/catalogApi';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import { getCachedAt } from '@/redux/api/getCachedAt';
import type { CatalogFilters } from '@/types/catalog';
import { searchSetIndex } from '@/utils/setIndex';

const TYPING_DELAY_MS = 150;
// With a weak signal a request hangs until its timeout, although the phone reports a connection.
const SLOW_REQUEST_MS = 2000;

interface SearchResults {
  items: ItemSummary[];
  totalCount: number;
  /** `cache` replaces a failed request, and `setIndex` a failed or slow one. */
  source: 'server' | 'cache' | 'setIndex';
  cachedAt: number | null;
}

export type CatalogSearch = ReturnType<typeof useCatalogSearch>;

function toSearchParams(query: string, filters: CatalogFilters): CatalogSearchParams {
  const { type, theme, yearRange, sort } = filters;
  return {
    q: query || undefined,
    type: type ?? undefined,
    theme: theme ?? undefined,
    year: yearRange ? `${yearRange.from}-${yearRange.to}` : undefined,
    sort,
  };
}

/** `results` always belongs to the current query and filters: it is undefined while they load. */
export function useCatalogSearch(queryText: string, filters: CatalogFilters) {
  const query = queryText.trim();
  const isTyping = useDebouncedValue(query, TYPING_DELAY_MS) !== query;
  const request = catalogApi.useSearchCatalogPagesInfiniteQuery(
    isTyping ? skipToken : toSearchParams(query, filters),
  );
  const pages = isTyping ? undefined : request.currentData?.pages;
  const hasFailed = !isTyping && request.isError;
  const pendingRequestId = request.isFetching && !pages ? request.requestId : undefined;
  const slowRequestId = useDebouncedValue(pendingRequestId, SLOW_REQUEST_MS);
  const isSlow = pendingRequestId !== undefined && pendingRequestId === slowRequestId;
  const includesSets = filters.type === null || filters.type === 'set';
  const setIndex = useSetIndex((hasFailed || isSlow) && !pages && includesSets);

  const results = useMemo((): SearchResults | undefined => {
    const [firstPage] = pages ?? [];
    if (pages && firstPage) {
      const cachedAt = getCachedAt(firstPage);
      const items = pages.flatMap((page) => page.items);
      const source = cachedAt === null ? 'server' : 'cache';
      return { items, totalCount: firstPage.totalCount, source, cachedAt };
    }
    const items = setIndex.sets && searchSetIndex(setIndex.sets, query, filters);
    return items && { items, totalCount: items.length, source: 'setIndex', cachedAt: null };
  }, [pages, setIndex.sets, query, filters]);

  return {
    results,
    includesSets,
    isSlow,
    isError: hasFailed && !setIndex.isLoading,
    retry: () => void request.refetch(),
    paging: request,
  };
}
