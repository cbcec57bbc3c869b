import { skipToken } from '@reduxjs/toolkit/query';
import { compact } from 'es-toolkit';
import { useMemo } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { useBagCodeTable } from '@/hooks/useBagCodeTable';
import { useDisplayCurrency } from '@/hooks/useDisplayCurrency';
import { useSetIndex } from '@/hooks/useSetIndex';
import { isTransientError, toApiError } from '@/lib/apiError';
import { useGetCatalogItemQuery, type ItemSummary } from '@/redux/api/generated/studshelfApi';
import { getCachedAt } from '@/redux/api/getCachedAt';
import { selectKnownItem } from '@/redux/selectors/selectKnownItem';

export type CatalogItemRequest = ReturnType<typeof useCatalogItem>;

/** Keeps contents and ranges out of the records that store an item. */
function toItemSummary(item: ItemSummary): ItemSummary {
  const { id, type, number, name, theme, year, pieces, imageUrl } = item;
  return { id, type, number, name, theme, year, pieces, imageUrl };
}

/**
 * `item` is the full detail, from storage if the server is unreachable. `summary` is enough to add
 * a copy, and is also known offline for any set, any item with a bag code and any listed item.
 */
export function useCatalogItem(itemId: string | undefined) {
  const store = useAppStore();
  const currency = useDisplayCurrency();
  const query = useGetCatalogItemQuery(itemId ? { id: itemId, currency } : skipToken);
  const item = query.currentData;
  const error = query.error && toApiError(query.error);
  const needsFallback = !item && error !== undefined && isTransientError(error);

  const loadedSummary = useMemo(() => {
    if (item) {
      return toItemSummary(item);
    }
    return itemId ? selectKnownItem(store.getState(), itemId) : undefined;
  }, [item, itemId, store]);

  const bagCode = useBagCodeTable().entries?.find(
    (entry) => entry.item.id === itemId || entry.boxedSet?.id === itemId,
  );
  const isBagCodeItem = bagCode?.item.id === itemId;
  const knownSummary = loadedSummary ?? (isBagCodeItem ? bagCode?.item : bagCode?.boxedSet);
  const counterparts = useMemo(
    () => item?.counterparts ?? compact([isBagCodeItem ? bagCode?.boxedSet : bagCode?.item]),
    [item, bagCode, isBagCodeItem],
  );

  const setIndex = useSetIndex(needsFallback && !knownSummary);
  const summary = knownSummary ?? setIndex.sets?.find((set) => set.item.id === itemId)?.item;

  return {
    item,
    summary,
    valueRanges: item?.valueRanges ?? (isBagCodeItem ? bagCode?.valueRanges : undefined),
    series: item ? item.series : bagCode?.series,
    counterparts,
    /** The time at which `item` was stored, if it replaces a failed request. */
    cachedAt: getCachedAt(item),
    isError: query.isError && !setIndex.isLoading,
    isNotFound: error?.status === 404 || error?.status === 400,
    refetch: query.refetch,
  };
}
