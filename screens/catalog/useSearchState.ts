import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { MAX_QUERY_LENGTH } from '@/components/catalog/CatalogSearchField';
import { ITEM_TYPE_OPTIONS } from '@/components/catalog/ItemTypeControl';
import { DEFAULT_CATALOG_FILTERS } from '@/utils/catalogFilters';

/** The typed query and the filters. The route parameters `q` and `type` start a new search. */
export function useSearchState() {
  const { q, type } = useLocalSearchParams<{ q?: string; type?: string }>();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(DEFAULT_CATALOG_FILTERS);

  useEffect(() => {
    if (q === undefined && type === undefined) {
      return;
    }
    const typeOption = ITEM_TYPE_OPTIONS.find(({ value }) => value === type);
    setQuery((q ?? '').slice(0, MAX_QUERY_LENGTH));
    setFilters({ ...DEFAULT_CATALOG_FILTERS, type: typeOption?.value ?? null });
    // Clearing them lets the same link start the search again after the user has edited it.
    router.setParams({ q: undefined, type: undefined });
  }, [q, type]);

  return { query, setQuery, filters, setFilters };
}
