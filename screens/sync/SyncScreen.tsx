import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignInInvitation } from '@/components/account/SignInInvitation';
import { CardSegment } from '@/components/cards/CardSegment';
import { Row } from '@/components/layout/Row';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { usePageContentStyle } from '@/components/layout/usePageContentStyle';
import { Button } from '@/components/primitives/Button';
import { SPACING } from '@/components/theme';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useRetrySync } from '@/hooks/useRetrySync';
import { useSession } from '@/hooks/useSession';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectUnsyncedChanges, type UnsyncedChange } from '@/redux/selectors/syncStatus';
import { formatNumber } from '@/utils/numbers';

import { SyncSummaryCard } from './SyncSummaryCard';
import { UnsyncedChangeRow } from './UnsyncedChangeRow';

type SyncListRow =
  | { kind: 'heading'; key: string; changeCount: number }
  | { kind: 'change'; key: string; change: UnsyncedChange; isFirst: boolean; isLast: boolean };

function listSectionRows(title: string, changes: UnsyncedChange[]): SyncListRow[] {
  const changeRows = changes.map((change, index): SyncListRow => ({
    kind: 'change',
    key: change.record.id,
    change,
    isFirst: index === 0,
    isLast: index === changes.length - 1,
  }));
  return changes.length > 0
    ? [{ kind: 'heading', key: title, changeCount: changes.length }, ...changeRows]
    : [];
}

function renderRow({ item: row }: { item: SyncListRow }) {
  return row.kind === 'heading' ? (
    <View style={styles.heading}>
      <SectionHeader title={row.key} detail={formatNumber(row.changeCount)} />
    </View>
  ) : (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
      <UnsyncedChangeRow change={row.change} />
    </CardSegment>
  );
}

export function SyncScreen() {
  const { isSignedIn } = useSession();
  const changes = useAppSelector(selectUnsyncedChanges);
  const { isRefreshing, refresh } = useSyncRefresh();
  const retrySync = useRetrySync();
  const contentStyle = usePageContentStyle({ hasFooter: true });
  const { rows, hasFailures } = useMemo(() => {
    const [failedChanges, pendingChanges] = partition(changes, ({ status }) => status === 'failed');
    return {
      hasFailures: failedChanges.length > 0,
      rows: [
        ...listSectionRows('Need attention', failedChanges),
        ...listSectionRows('Waiting to sync', pendingChanges),
      ],
    };
  }, [changes]);

  const header = <ScreenHeader title="Sync" />;
  if (!isSignedIn) {
    return (
      <ScreenLayout header={header}>
        <SignInInvitation
          title="Sign in to sync"
          message="Your copies, wishlist and MOCs are kept in your account, on every device."
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      header={header}
      isScrollable={false}
      footer={
        <Row align="stretch">
          {hasFailures && (
            <Button label="Retry all" variant="secondary" flex={1} onPress={retrySync} />
          )}
          <Button
            label="Sync now"
            icon="sync"
            flex={1}
            isLoading={isRefreshing}
            onPress={refresh}
          />
        </Row>
      }
    >
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={SyncSummaryCard}
        contentContainerStyle={contentStyle}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
