import { createNextCursor } from './paging';
import type { SetIndexPage } from './routeSchemas';
import type { ItemSummary } from './schemas';

// About 400 KB. A page is serialized without yielding, so its size bounds other requests' delay.
export const SET_INDEX_PAGE_SIZE = 4000;

export function buildSetIndexPage(allSets: readonly ItemSummary[], offset: number): SetIndexPage {
  const sets = allSets.slice(offset, offset + SET_INDEX_PAGE_SIZE);
  return {
    ids: sets.map(({ id }) => id),
    numbers: sets.map(({ number }) => number),
    names: sets.map(({ name }) => name),
    themes: sets.map(({ theme }) => theme),
    years: sets.map(({ year }) => year),
    pieceCounts: sets.map(({ pieces }) => pieces),
    nextCursor: createNextCursor(offset + SET_INDEX_PAGE_SIZE, allSets.length),
  };
}
