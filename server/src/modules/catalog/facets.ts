import type { CatalogFacets } from './routeSchemas';
import type { ItemSummary } from './schemas';

export function computeFacets(items: readonly ItemSummary[]): CatalogFacets {
  const itemCountByTheme = new Map<string, number>();
  const years = new Set<number>();
  for (const { theme, year } of items) {
    if (theme !== null) {
      itemCountByTheme.set(theme, (itemCountByTheme.get(theme) ?? 0) + 1);
    }
    if (year !== null) {
      years.add(year);
    }
  }
  return {
    themes: [...itemCountByTheme]
      .map(([name, itemCount]) => ({ name, itemCount }))
      .sort((left, right) => left.name.localeCompare(right.name, 'en')),
    minYear: years.size === 0 ? null : Math.min(...years),
    maxYear: years.size === 0 ? null : Math.max(...years),
  };
}
