import { FlashList } from '@shopify/flash-list';
import { orderBy } from 'es-toolkit';
import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/catalog/ConnectionBanner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { LoadErrorState } from '@/components/feedback/LoadErrorState';
import { ListGap } from '@/components/layout/ListGap';
import { usePageContentStyle } from '@/components/layout/usePageContentStyle';
import { Button } from '@/components/primitives/Button';
import { SPACING } from '@/components/theme';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import {
  selectLastSyncedAt,
  selectRecordsStatus,
  selectSyncErrorCode,
} from '@/redux/selectors/syncStatus';
import type { Moc } from '@/types/records';

import { MOC_COVER_SIZE, MocCard } from './MocCard';

function EmptyMocList({ onRetry }: { onRetry: () => void }) {
  const router = useRouter();
  const recordsStatus = useAppSelector(selectRecordsStatus);
  const hasSynced = useAppSelector(selectLastSyncedAt) !== null;
  if (recordsStatus === 'loading') {
    return <ListSkeleton rowCount={4} imageSize={MOC_COVER_SIZE} />;
  }
  // Before the first sync an empty list says nothing about the account.
  if (recordsStatus === 'failed' || !hasSynced) {
    return <LoadErrorState onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon="construct"
      title="No MOCs yet"
      message="Keep your own designs with their photos, parts list and instructions."
    >
      <Button
        label="Browse the gallery"
        icon="images-outline"
        variant="secondary"
        onPress={() => router.navigate('/gallery')}
      />
    </EmptyState>
  );
}

export function MocList({ mocs }: { mocs: Moc[] }) {
  const contentStyle = usePageContentStyle();
  const isOnline = useIsOnline();
  const hasSyncFailed = useAppSelector(selectSyncErrorCode) !== null;
  const { isRefreshing, refresh } = useSyncRefresh();
  const sortedMocs = useMemo(() => orderBy(mocs, ['updatedAt', 'id'], ['desc']), [mocs]);
  const hasBanner = mocs.length > 0 && (!isOnline || hasSyncFailed);

  return (
    <FlashList
      data={sortedMocs}
      keyExtractor={(moc) => moc.id}
      renderItem={({ item: moc }) => <MocCard moc={moc} />}
      ItemSeparatorComponent={ListGap}
      ListHeaderComponent={
        hasBanner ? (
          <View style={styles.banner}>
            <ConnectionBanner
              message="Showing your saved MOCs"
              hasRequestFailed={hasSyncFailed}
              onRetry={refresh}
            />
          </View>
        ) : null
      }
      ListEmptyComponent={<EmptyMocList onRetry={refresh} />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refresh}
      contentContainerStyle={[styles.content, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  banner: { paddingBottom: SPACING.list },
});
