import { StyleSheet, View } from 'react-native';

import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { LoadErrorBanner } from '@/components/feedback/LoadErrorBanner';
import { SPACING } from '@/components/theme';

/** The part of an infinite query's result that a list needs. */
export interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

/** For `onEndReached`. After a failure only the footer's button tries again. */
export function loadNextPage(paging: Paging): void {
  if (paging.hasNextPage && !paging.isFetching && !paging.isFetchNextPageError) {
    paging.fetchNextPage();
  }
}

export function PagingFooter({ paging }: { paging: Paging }) {
  if (!paging.isFetchingNextPage && !paging.isFetchNextPageError) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {paging.isFetchingNextPage ? (
        <ListSkeleton rowCount={2} />
      ) : (
        <LoadErrorBanner message="There are more results" onRetry={() => paging.fetchNextPage()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.list } });
