import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { CatalogItemRow } from '@/components/catalog/CatalogItemRow';
import { ConnectionBanner } from '@/components/catalog/ConnectionBanner';
import { loadNextPage, PagingFooter } from '@/components/catalog/PagingFooter';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { LoadErrorState } from '@/components/feedback/LoadErrorState';
import { Column } from '@/components/layout/Column';
import { ListGap } from '@/components/layout/ListGap';
import { SPACING } from '@/components/theme';
import type { CatalogSearch } from '@/hooks/useCatalogSearch';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';

interface SearchResultListProps {
  search: CatalogSearch;
  onSelect: (item: ItemSummary) => void;
  /** Scrolls with the results, under the connection banner. */
  header?: ReactNode;
  /** Buttons under "No items match". */
  emptyActions?: ReactNode;
  imageSize?: number;
  contentContainerStyle?: ViewStyle;
}

const NO_ITEMS: ItemSummary[] = [];

function SearchPlaceholder({ search, emptyActions, imageSize }: SearchResultListProps) {
  const isOnline = useIsOnline();
  if (search.results) {
    const message =
      search.results.source === 'setIndex'
        ? 'Only sets can be searched without a connection.'
        : 'Check the spelling, or try fewer words or filters.';
    return (
      <EmptyState isCompact icon="search" title="No items match" message={message}>
        {emptyActions}
      </EmptyState>
    );
  }
  if (search.isError) {
    const message = isOnline ? undefined : 'This search needs a connection.';
    return <LoadErrorState isCompact message={message} onRetry={search.retry} />;
  }
  return <ListSkeleton imageSize={imageSize} />;
}

export function SearchResultList(props: SearchResultListProps) {
  const { search, onSelect, header, imageSize, contentContainerStyle } = props;
  const { results, paging, retry } = search;
  const listRef = useRef<FlashListRef<ItemSummary>>(null);
  const hasResults = results !== undefined;

  useEffect(() => {
    if (!hasResults) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [hasResults]);

  return (
    <FlashList
      ref={listRef}
      data={results?.items ?? NO_ITEMS}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <CatalogItemRow item={item} onPress={onSelect} imageSize={imageSize} />
      )}
      ItemSeparatorComponent={ListGap}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          {results && (
            <ConnectionBanner
              message={
                results.source === 'setIndex' ? 'Searching sets only' : 'Showing your last results'
              }
              hasRequestFailed={results.source !== 'server'}
              onRetry={retry}
            />
          )}
          {header}
        </Column>
      }
      ListEmptyComponent={<SearchPlaceholder {...props} />}
      ListFooterComponent={results && <PagingFooter paging={paging} />}
      onEndReached={() => loadNextPage(paging)}
      onEndReachedThreshold={1.5}
      // Otherwise a row that two searches share would keep its position on screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentContainerStyle}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
