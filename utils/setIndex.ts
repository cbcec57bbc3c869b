import { orderBy, uniqBy } from 'es-toolkit';

import type { CatalogSort, ItemSummary, SetIndexPage } from '@/redux/api/generated/studshelfApi';
import type { CatalogFilters } from '@/types/catalog';
import { createTextMatcher, toSearchKey } from '@/utils/textSearch';

export interface IndexedSet {
  item: ItemSummary;
  searchKey: string;
}

const SORTERS: Record<CatalogSort, (items: ItemSummary[]) => ItemSummary[]> = {
  relevance: (items) => items,
  newest: (items) => orderBy(items, [({ year }) => year ?? 0], ['desc']),
  oldest: (items) => orderBy(items, [({ year }) => year ?? Infinity], ['asc']),
  pieces: (items) => orderBy(items, [({ pieces }) => pieces ?? 0], ['desc']),
  name: (items) => orderBy(items, ['name'], ['asc']),
};

/** Turns the index's parallel arrays into one object per set, in relevance order. */
export function unpackSetIndex(pages: readonly SetIndexPage[]): IndexedSet[] {
  const items = pages.flatMap((page) =>
    page.ids.map((id, index): ItemSummary => ({
      id,
      type: 'set',
      number: page.numbers[index] ?? '',
      name: page.names[index] ?? '',
      theme: page.themes[index] ?? null,
      year: page.years[index] ?? null,
      pieces: page.pieceCounts[index] ?? null,
      imageUrl: null,
    })),
  );
  // Pages overlap when an update of the stored index was interrupted.
  return uniqBy(items, ({ id }) => id).map((item) => ({
    item,
    searchKey: toSearchKey(item.number, item.name, item.theme),
  }));
}

/** A simpler search than the server's: every word must occur, and an exact number comes first. */
export function searchSetIndex(
  sets: readonly IndexedSet[],
  query: string,
  { theme, yearRange, sort }: CatalogFilters,
): ItemSummary[] {
  const setQuery = query.trim().replace(/^lego\s+/i, '');
  const matchesQuery = createTextMatcher(setQuery);
  const { from, to } = yearRange ?? { from: 0, to: Infinity };
  const exactMatches: ItemSummary[] = [];
  const otherMatches: ItemSummary[] = [];
  for (const { item, searchKey } of sets) {
    const year = item.year ?? 0;
    if ((!theme || item.theme === theme) && year >= from && year <= to && matchesQuery(searchKey)) {
      const isExact = item.number === setQuery || item.number.startsWith(`${setQuery}-`);
      (isExact ? exactMatches : otherMatches).push(item);
    }
  }
  return SORTERS[sort](exactMatches.concat(otherMatches));
}
