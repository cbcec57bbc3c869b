import type { CatalogFilters, YearRange } from '@/types/catalog';

export const DEFAULT_CATALOG_FILTERS: CatalogFilters = {
  type: null,
  theme: null,
  yearRange: null,
  sort: 'relevance',
};

/** "2022" or "2019–2023". */
export function formatYearRange({ from, to }: YearRange): string {
  return from === to ? String(from) : `${from}–${to}`;
}
