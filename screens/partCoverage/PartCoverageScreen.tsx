import { FlashList } from '@shopify/flash-list';
import { sortBy } from 'es-toolkit';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { SignInInvitation } from '@/components/account/SignInInvitation';
import { CardSegment } from '@/components/cards/CardSegment';
import { PartRow } from '@/components/cards/PartRow';
import { ExportWantedListButton } from '@/components/copies/ExportWantedListButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { LoadErrorState } from '@/components/feedback/LoadErrorState';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { usePageContentStyle } from '@/components/layout/usePageContentStyle';
import { PartCoverageMark } from '@/components/partCoverage/PartCoverageMark';
import { useColors } from '@/hooks/useColors';
import { usePartCoverage, type ColorMatch } from '@/hooks/usePartCoverage';
import { useSession } from '@/hooks/useSession';
import { getPartKey } from '@/utils/partQuantities';

import { PartCoverageOverview } from './PartCoverageOverview';

type PartCoverageParams = { mocId?: string; setId?: string; name?: string };

export function PartCoverageScreen() {
  const { mocId, setId, name } = useLocalSearchParams<PartCoverageParams>();
  const router = useRouter();
  const { isSignedIn } = useSession();
  const isOnline = useIsOnline();
  const { findColor } = useColors();
  const [colorMatch, setColorMatch] = useState<ColorMatch>('exact');
  const { coverage, cachedAt, isError, isUnavailable, refetch } = usePartCoverage(
    { mocId, setId },
    colorMatch,
  );

  const { rows, missingRows } = useMemo(() => {
    const sortedRows = sortBy(coverage?.parts ?? [], [(row) => -row.missingQuantity]);
    return {
      rows: sortedRows,
      missingRows: sortedRows
        .filter((row) => row.missingQuantity > 0)
        .map((row) => ({ ...row, quantity: row.missingQuantity })),
    };
  }, [coverage]);
  const hasFooter = missingRows.length > 0;
  const contentStyle = usePageContentStyle({ hasFooter });
  const header = <ScreenHeader title="Can I build it?" subtitle={name} />;

  if (!isSignedIn) {
    return (
      <ScreenLayout header={header}>
        <SignInInvitation
          title="Sign in to compare"
          message="See how many of these parts are already in your collection."
        />
      </ScreenLayout>
    );
  }
  if (isUnavailable || coverage?.requiredQuantity === 0) {
    return (
      <ScreenLayout header={header}>
        <EmptyState
          icon="list"
          title="No parts list available"
          message="There is nothing to compare with your collection."
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      header={header}
      isScrollable={false}
      footer={
        hasFooter && (
          <ExportWantedListButton listName={`${name ?? 'Wanted'} parts`} rows={missingRows} />
        )
      }
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => getPartKey(row.item.id, row.colorId)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <PartCoverageOverview
            coverage={coverage}
            cachedAt={cachedAt}
            colorMatch={colorMatch}
            onColorMatchChange={setColorMatch}
            onRetry={refetch}
          />
        }
        ListEmptyComponent={
          isError ? (
            <LoadErrorState
              isCompact
              message={isOnline ? undefined : 'Go online to compare it with your parts.'}
              onRetry={refetch}
            />
          ) : (
            <ListSkeleton imageSize={44} />
          )
        }
        renderItem={({ item: row, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <PartRow
              item={row.item}
              color={findColor(row.colorId)}
              quantity={row.requiredQuantity}
              trailing={<PartCoverageMark missingQuantity={row.missingQuantity} />}
              onPress={() => router.push(`/items/${row.item.id}`)}
            />
          </CardSegment>
        )}
      />
    </ScreenLayout>
  );
}
