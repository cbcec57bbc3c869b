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

export function hasActiveFilters({ type, theme, yearRange }: CatalogFilters): boolean {
  return type !== null || theme !== null || yearRange !== null;
}

/** Parts have no theme or piece count, so choosing them drops that filter and that order. */
export function applyTypeFilter(
  filters: CatalogFilters,
  type: CatalogFilters['type'],
): CatalogFilters {
  if (type !== 'part') {
    return { ...filters, type };
  }
  const sort = filters.sort === 'pieces' ? 'relevance' : filters.sort;
  return { ...filters, type, theme: null, sort };
}
