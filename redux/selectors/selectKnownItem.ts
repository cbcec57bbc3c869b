import { catalogApi } from '@/redux/api/catalogApi';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import { selectCopies, selectMocs, selectWishlistEntries } from '@/redux/selectors/records';
import type { RootState } from '@/redux/types';

const { searchCatalogPages, getCatalogItem } = catalogApi.endpoints;

function* generateKnownItemLists(state: RootState): Generator<ItemSummary[]> {
  for (const params of catalogApi.util.selectCachedArgsForQuery(state, 'searchCatalogPages')) {
    const pages = searchCatalogPages.select(params)(state).data?.pages ?? [];
    yield pages.flatMap(({ items }) => items);
  }
  for (const params of catalogApi.util.selectCachedArgsForQuery(state, 'getCatalogItem')) {
    const detail = getCatalogItem.select(params)(state).data;
    if (detail) {
      yield detail.counterparts;
      yield [...detail.contents, ...detail.appearances.items].map(({ item }) => item);
    }
  }
  yield [...selectCopies(state), ...selectWishlistEntries(state)].map(({ item }) => item);
  yield selectMocs(state).flatMap(({ parts }) => parts.map(({ item }) => item));
}

/** Finds an item in the responses and records that are already in memory. */
export function selectKnownItem(state: RootState, itemId: string): ItemSummary | undefined {
  for (const items of generateKnownItemLists(state)) {
    const item = items.find(({ id }) => id === itemId);
    if (item) {
      return item;
    }
  }
  return undefined;
}
