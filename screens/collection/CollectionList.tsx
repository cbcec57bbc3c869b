import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, useTheme } from '@/components/theme';
import { useColors } from '@/hooks/useColors';
import { formatMoneyRange } from '@/utils/money';

import type { CollectionRow } from './collectionRows';
import { OwnedCopyRow } from './OwnedCopyRow';
import { OwnedItemRow } from './OwnedItemRow';
import { SoldCopyRow } from './SoldCopyRow';
import { WishlistRow } from './WishlistRow';

interface CollectionListProps {
  rows: CollectionRow[];
  currency: string;
  header: ReactElement;
  emptyState: ReactElement;
  selectedIds: ReadonlySet<string> | null;
  onToggleCopies: (copyIds: string[]) => void;
  isRefreshing: boolean;
  onRefresh: () => void;
}

const getRowKey = (row: CollectionRow) => row.key;
const getRowKind = (row: CollectionRow) => row.kind;

export function CollectionList({
  rows,
  currency,
  header,
  emptyState,
  selectedIds,
  onToggleCopies,
  isRefreshing,
  onRefresh,
}: CollectionListProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { findColor } = useColors();

  // The rows are memoized and get only stable props, so an edit renders just the row it changes.
  const renderRow = useCallback(
    (row: CollectionRow) => {
      switch (row.kind) {
        case 'item':
          return (
            <OwnedItemRow
              item={row.item}
              rgb={findColor(row.copies[0]?.colorId ?? null)?.rgb}
              copyCount={row.copies.length}
              valuedCopyCount={row.valuedCopyCount}
              valueText={row.value && formatMoneyRange(row.value.low, row.value.high, currency)}
              onToggle={
                selectedIds ? () => onToggleCopies(row.copies.map(({ id }) => id)) : undefined
              }
            />
          );
        case 'copy':
          return (
            <OwnedCopyRow
              copy={row.copy}
              colorName={findColor(row.copy.colorId)?.name}
              isLast={row.isLast}
              isSelected={selectedIds && selectedIds.has(row.copy.id)}
              onToggle={onToggleCopies}
            />
          );
        case 'wishlist':
          return (
            <WishlistRow entry={row.entry} valueRanges={row.valueRanges} currency={currency} />
          );
        case 'sold':
          return <SoldCopyRow copy={row.copy} gain={row.gain} currency={currency} />;
      }
    },
    [currency, findColor, selectedIds, onToggleCopies],
  );
  const renderItem = useCallback(
    ({ item: row }: { item: CollectionRow }) => (
      <View style={[styles.row, row.kind !== 'copy' && styles.cardStart]}>{renderRow(row)}</View>
    ),
    [renderRow],
  );

  return (
    <>
      <FlashList
        data={rows}
        renderItem={renderItem}
        keyExtractor={getRowKey}
        getItemType={getRowKind}
        ListHeaderComponent={header}
        ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // FlashList would otherwise scroll to follow the first visible row when the sort changes.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            progressViewOffset={insets.top}
            tintColor={colors.textMuted}
          />
        }
      />
      {/* Keeps the light status bar legible after the header has scrolled away. */}
      <View
        style={[styles.statusBarBackdrop, { height: insets.top, backgroundColor: colors.header }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.page },
  row: { paddingHorizontal: SPACING.page },
  cardStart: { paddingTop: SPACING.list },
  emptyState: { paddingHorizontal: SPACING.page, paddingTop: SPACING.lg },
  statusBarBackdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
});
