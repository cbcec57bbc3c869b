import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { CatalogItemRow } from '@/components/catalog/CatalogItemRow';
import { loadNextPage, PagingFooter } from '@/components/catalog/PagingFooter';
import { SearchSourceBanner } from '@/components/catalog/SearchSourceBanner';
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
  ref?: RefObject<FlashListRef<ItemSummary> | null>;
}

const NO_ITEMS: ItemSummary[] = [];
const SETS_ONLY_MESSAGE = 'Only sets can be searched without a connection.';

function SearchPlaceholder({ search, emptyActions, imageSize }: SearchResultListProps) {
  const isOnline = useIsOnline();
  if (search.results && !search.isSlow) {
    const message =
      search.results.source === 'setIndex'
        ? SETS_ONLY_MESSAGE
        : 'Check the spelling, or try fewer words or filters.';
    return (
      <EmptyState isCompact icon="search" title="No items match" message={message}>
        {emptyActions}
      </EmptyState>
    );
  }
  if (search.isError) {
    const message = isOnline || search.includesSets ? undefined : SETS_ONLY_MESSAGE;
    return <LoadErrorState isCompact message={message} onRetry={search.retry} />;
  }
  return <ListSkeleton imageSize={imageSize} />;
}

export function SearchResultList(props: SearchResultListProps) {
  const { search, onSelect, header, imageSize, contentContainerStyle } = props;
  const { results, paging } = search;
  const ownRef = useRef<FlashListRef<ItemSummary>>(null);
  const listRef = props.ref ?? ownRef;
  const hasResults = results !== undefined;

  useEffect(() => {
    if (!hasResults) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [hasResults, listRef]);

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
          <SearchSourceBanner search={search} />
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
