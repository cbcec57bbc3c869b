import { createNextCursor } from './paging';
import type { SetIndexPage } from './routeSchemas';
import type { ItemSummary } from './schemas';

// About 1 MB. The app stores each page under one key, and Android limits a value to 2 MB.
export const SET_INDEX_PAGE_SIZE = 10_000;

export function buildSetIndexPage(items: readonly ItemSummary[], offset: number): SetIndexPage {
  const allSets = items.filter(({ type }) => type === 'set');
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
