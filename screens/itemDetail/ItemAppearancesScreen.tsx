import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/cards/CardSegment';
import { ConnectionBanner } from '@/components/catalog/ConnectionBanner';
import { loadNextPage, PagingFooter } from '@/components/catalog/PagingFooter';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Column } from '@/components/layout/Column';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { usePageContentStyle } from '@/components/layout/usePageContentStyle';
import { SPACING } from '@/components/theme';
import { useCatalogItem } from '@/hooks/useCatalogItem';
import { catalogApi } from '@/redux/api/catalogApi';
import { getCachedAt } from '@/redux/api/getCachedAt';
import { formatCount } from '@/utils/numbers';

import { AppearanceRow } from './AppearanceRow';
import { ItemPlaceholderScreen } from './ItemPlaceholderScreen';

export function ItemAppearancesScreen() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const request = useCatalogItem(itemId);
  const paging = catalogApi.useListAppearancePagesInfiniteQuery(itemId);
  const contentStyle = usePageContentStyle();
  const { item } = request;
  const pages = paging.currentData?.pages;

  // The item holds the first page too, so the list shows at once and offline.
  const appearances = useMemo(
    () => pages?.flatMap(({ items }) => items) ?? item?.appearances.items ?? [],
    [pages, item],
  );

  if (!item) {
    return <ItemPlaceholderScreen request={request} />;
  }
  return (
    <ScreenLayout
      isScrollable={false}
      header={<ScreenHeader title="Appears in" subtitle={item.name} />}
    >
      <FlashList
        data={appearances}
        keyExtractor={(appearance) => appearance.item.id}
        renderItem={({ item: appearance, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === appearances.length - 1}>
            <AppearanceRow appearance={appearance} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <Column style={styles.listHeader}>
            <ConnectionBanner
              message="Showing saved results"
              hasRequestFailed={pages ? getCachedAt(pages[0]) !== null : paging.isError}
              onRetry={paging.refetch}
            />
            <SectionHeader
              title={formatCount(item.appearances.totalCount, 'item')}
              detail="Newest first"
            />
          </Column>
        }
        ListEmptyComponent={<EmptyState isCompact icon="search" title="Not in any set" />}
        ListFooterComponent={<PagingFooter paging={paging} />}
        onEndReached={() => loadNextPage(paging)}
        onEndReachedThreshold={1.5}
        contentContainerStyle={contentStyle}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: SPACING.xs } });
