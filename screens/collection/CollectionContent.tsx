import { useDeferredValue, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ConnectionBanner } from '@/components/catalog/ConnectionBanner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { Column } from '@/components/layout/Column';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/primitives/Button';
import { SPACING } from '@/components/theme';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { useValuation } from '@/hooks/useValuation';
import { selectSyncErrorCode } from '@/redux/selectors/syncStatus';

import { EMPTY_FILTER } from './collectionFilter';
import { CollectionFilterBar } from './CollectionFilterBar';
import { CollectionHeader } from './CollectionHeader';
import { CollectionList } from './CollectionList';
import type { SortOrder } from './collectionSort';
import { SegmentEmptyState } from './SegmentEmptyState';
import { SelectionBar } from './SelectionBar';
import { useCopySelection } from './useCopySelection';
import { useSearchKeyPrecomputation } from './useSearchKeyPrecomputation';
import { useSegmentContent, type Segment } from './useSegmentContent';

const SEGMENT_OPTIONS: { value: Segment; label: string }[] = [
  { value: 'owned', label: 'Owned' },
  { value: 'wishlist', label: 'Wishlist' },
  { value: 'sold', label: 'Sold' },
];

const EMPTY_SUBTITLES: Record<Segment, string> = {
  owned: 'No copies yet',
  wishlist: 'Wishlist',
  sold: 'Sold copies',
};

export function CollectionContent() {
  const [segment, setSegment] = useState<Segment>('owned');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [sortOrder, setSortOrder] = useState<SortOrder>('recent');
  const { selectedIds, isStartedFromMenu, startSelection, endSelection, toggleCopies } =
    useCopySelection();
  const { valuation, isLoading, isError, refetch } = useValuation();
  const { isRefreshing, refresh } = useSyncRefresh();
  const hasSyncFailed = useAppSelector((state) => selectSyncErrorCode(state) !== null);
  // A keystroke shows at once; the list follows.
  const deferredFilter = useDeferredValue(filter);
  const { records, matchCount, visibleCopies, rows, summary } = useSegmentContent(
    segment,
    deferredFilter,
    sortOrder,
    valuation,
  );
  const isEmpty = records.length === 0;
  useSearchKeyPrecomputation(records, isSearchFocused);

  function changeSegment(nextSegment: Segment) {
    setSegment(nextSegment);
    setFilter(EMPTY_FILTER);
    Keyboard.dismiss();
    endSelection();
  }

  function refreshAll() {
    refetch();
    refresh();
  }

  const header = (
    <>
      <CollectionHeader
        summary={matchCount === 0 ? null : summary}
        emptySubtitle={isEmpty ? EMPTY_SUBTITLES[segment] : 'No matches'}
        // Collapsing after a long press would move the row from under the finger.
        isCollapsed={isSearchFocused || filter.query !== '' || isStartedFromMenu}
        isFiltered={matchCount < records.length}
        isValuationLoading={isLoading}
        valuation={valuation}
        onStartSelection={segment === 'owned' && !isEmpty ? startSelection : undefined}
      />
      <Column style={styles.controls}>
        <ConnectionBanner
          message="Showing your saved copies"
          hasRequestFailed={hasSyncFailed || isError}
          onRetry={refreshAll}
        />
        <SegmentedControl
          label="Show"
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={changeSegment}
        />
        {!isEmpty && (
          <CollectionFilterBar
            records={records}
            hasCopyFilters={segment !== 'wishlist'}
            filter={filter}
            onFilterChange={setFilter}
            onSearchFocusChange={setIsSearchFocused}
            sortOrder={sortOrder}
            onSortOrderChange={setSortOrder}
          />
        )}
      </Column>
    </>
  );
  const noMatchState = (
    <EmptyState isCompact icon="search" title="Nothing matches">
      <Button
        variant="secondary"
        label="Clear search and filters"
        onPress={() => setFilter(EMPTY_FILTER)}
      />
    </EmptyState>
  );

  return (
    <ScreenLayout
      isScrollable={false}
      footer={
        selectedIds && (
          <SelectionBar
            visibleCopies={visibleCopies}
            selectedIds={selectedIds}
            onToggleCopies={toggleCopies}
            onClose={endSelection}
          />
        )
      }
    >
      <CollectionList
        rows={rows}
        currency={valuation.currency}
        header={header}
        emptyState={isEmpty ? <SegmentEmptyState segment={segment} /> : noMatchState}
        selectedIds={selectedIds}
        onToggleCopies={toggleCopies}
        isRefreshing={isRefreshing}
        onRefresh={refreshAll}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.page, paddingTop: SPACING.lg },
});
