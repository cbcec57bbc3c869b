import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ConnectionBanner } from '@/components/catalog/ConnectionBanner';
import { loadNextPage, PagingFooter } from '@/components/catalog/PagingFooter';
import { SPACING, useTheme } from '@/components/theme';

import { GallerySkeleton } from './GallerySkeleton';
import { GalleryTile } from './GalleryTile';
import { getColumnCount, TILE_PADDING } from './gridMetrics';
import type { GallerySearch } from './useGallerySearch';

interface GalleryGridProps {
  search: GallerySearch;
  /** Shown while there are no items. */
  placeholder: ReactElement;
}

export function GalleryGrid({ search, placeholder }: GalleryGridProps) {
  const { items, paging, isCached, isError, isRefreshing, refreshGallery } = search;
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const banner = items && (
    <View style={styles.banner}>
      <ConnectionBanner
        message="Showing your last results"
        hasRequestFailed={isCached || isError}
        onRetry={refreshGallery}
      />
    </View>
  );
  return (
    <FlashList
      data={items}
      numColumns={getColumnCount(width)}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <GalleryTile item={item} />}
      ListHeaderComponent={banner}
      ListEmptyComponent={<View style={styles.placeholder}>{placeholder}</View>}
      ListFooterComponent={
        paging.isFetchingNextPage ? (
          <View style={styles.placeholder}>
            <GallerySkeleton rowCount={1} />
          </View>
        ) : (
          <PagingFooter paging={paging} />
        )
      }
      onEndReached={() => loadNextPage(paging)}
      onEndReachedThreshold={1}
      // Otherwise a newly published MOC would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshGallery}
          tintColor={colors.primary}
        />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.page - TILE_PADDING,
    paddingVertical: TILE_PADDING,
  },
  placeholder: { flexGrow: 1, paddingHorizontal: TILE_PADDING },
  banner: { paddingHorizontal: TILE_PADDING, paddingVertical: SPACING.xxs },
});
