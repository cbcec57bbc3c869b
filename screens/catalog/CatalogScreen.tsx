import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';

import { AccountButton } from '@/components/account/AccountButton';
import { CatalogSearchField } from '@/components/catalog/CatalogSearchField';
import { openItemDetail } from '@/components/catalog/openItemDetail';
import { SearchResultList } from '@/components/catalog/SearchResultList';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { usePageContentStyle } from '@/components/layout/usePageContentStyle';
import { Button } from '@/components/primitives/Button';
import { useCatalogSearch } from '@/hooks/useCatalogSearch';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import { DEFAULT_CATALOG_FILTERS, hasActiveFilters } from '@/utils/catalogFilters';

import { CatalogControls } from './CatalogControls';
import { RecentItems } from './RecentItems';
import { useOfflineCatalogPrefetch } from './useOfflineCatalogPrefetch';
import { useSearchState } from './useSearchState';

export function CatalogScreen() {
  const { query, setQuery, filters, setFilters, inputRef } = useSearchState();
  const search = useCatalogSearch(query, filters);
  const isOnline = useIsOnline();
  const contentStyle = usePageContentStyle();
  const listRef = useRef<FlashListRef<ItemSummary>>(null);
  useScrollToTop(listRef);
  useOfflineCatalogPrefetch();

  const isServerUnavailable =
    !isOnline ||
    search.isError ||
    (search.results !== undefined && search.results.source !== 'server');

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader
          variant="tab"
          title="Catalogue"
          subtitle="Sets, minifigures and parts"
          trailing={<AccountButton />}
        >
          <CatalogSearchField ref={inputRef} value={query} onChangeText={setQuery} />
        </ScreenHeader>
      }
    >
      <SearchResultList
        ref={listRef}
        search={search}
        onSelect={openItemDetail}
        contentContainerStyle={contentStyle}
        header={
          <>
            {isServerUnavailable && query === '' && <RecentItems />}
            <CatalogControls filters={filters} results={search.results} onChange={setFilters} />
          </>
        }
        emptyActions={
          hasActiveFilters(filters) && (
            <Button
              label="Clear filters"
              variant="secondary"
              onPress={() => setFilters(DEFAULT_CATALOG_FILTERS)}
            />
          )
        }
      />
    </ScreenLayout>
  );
}
