import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { MAX_QUERY_LENGTH } from '@/components/catalog/CatalogSearchField';
import { ITEM_TYPE_OPTIONS } from '@/components/catalog/ItemTypeControl';
import type { CatalogFilters } from '@/types/catalog';
import { DEFAULT_CATALOG_FILTERS } from '@/utils/catalogFilters';

interface SearchState {
  query: string;
  filters: CatalogFilters;
}

const EMPTY_SEARCH: SearchState = { query: '', filters: DEFAULT_CATALOG_FILTERS };

function parseRouteSearch(q: string | undefined, type: string | undefined): SearchState | null {
  if (q === undefined && type === undefined) {
    return null;
  }
  const typeOption = ITEM_TYPE_OPTIONS.find(({ value }) => value === type);
  return {
    query: String(q ?? '').slice(0, MAX_QUERY_LENGTH),
    filters: { ...DEFAULT_CATALOG_FILTERS, type: typeOption?.value ?? null },
  };
}

/**
 * The route parameters `q` and `type` decide the search until the user changes it. An empty `q`
 * starts a new search, with the input focused.
 */
export function useSearchState() {
  const { q, type } = useLocalSearchParams<{ q?: string; type?: string }>();
  const routeSearch = useMemo(() => parseRouteSearch(q, type), [q, type]);
  const [editedSearch, setEditedSearch] = useState(EMPTY_SEARCH);
  const search = routeSearch ?? editedSearch;
  const inputRef = useRef<TextInput>(null);

  useFocusEffect(
    useCallback(() => {
      if (q === '') {
        setEditedSearch(EMPTY_SEARCH);
        router.setParams({ q: undefined });
        inputRef.current?.focus();
      }
    }, [q]),
  );

  function updateSearch(changes: Partial<SearchState>) {
    setEditedSearch({ ...search, ...changes });
    if (routeSearch) {
      router.setParams({ q: undefined, type: undefined });
    }
  }

  return {
    ...search,
    inputRef,
    setQuery: (query: string) => updateSearch({ query }),
    setFilters: (filters: CatalogFilters) => updateSearch({ filters }),
  };
}
