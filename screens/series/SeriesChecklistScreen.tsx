import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { SeriesProgressBar } from '@/components/feedback/SeriesProgressBar';
import { Row } from '@/components/layout/Row';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { IconButton } from '@/components/primitives/IconButton';
import { SPACING, useIsLargeText } from '@/components/theme';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useBagCodeTable } from '@/hooks/useBagCodeTable';
import { selectSeriesProgress } from '@/redux/selectors/bagCodes';
import type { SeriesProgress } from '@/types/scanner';

import { BagCodeTableState } from './BagCodeTableState';
import { ChecklistTile } from './ChecklistTile';
import { describeSeries } from './describeSeries';

function ChecklistHeader({ progress }: { progress: SeriesProgress }) {
  const { series, checklist, collectedCount } = progress;
  const missingCount = checklist.length - collectedCount;
  return (
    <ScreenHeader
      title={series.name}
      subtitle={describeSeries(progress)}
      trailing={
        <IconButton
          icon="qr-code-outline"
          label="Scan boxes"
          variant="header"
          onPress={() => router.dismissTo('/scanner')}
        />
      }
    >
      <Row align="baseline" isWrapping>
        <AppText variant="title1" color="onHeader">
          {collectedCount}/{checklist.length}
        </AppText>
        <AppText color="onHeaderMuted" style={styles.collectedLabel}>
          collected
        </AppText>
        <AppText variant="bodySmall" weight="semibold" color="onHeaderMuted">
          {missingCount === 0 ? 'Series complete' : `${missingCount} to find`}
        </AppText>
      </Row>
      <SeriesProgressBar progress={progress} isOnHeader />
    </ScreenHeader>
  );
}

export function SeriesChecklistScreen() {
  const { seriesNumber } = useLocalSearchParams<{ seriesNumber: string }>();
  const { entries } = useBagCodeTable();
  const progress = useAppSelector((state) => selectSeriesProgress(state, seriesNumber));
  const columnCount = useIsLargeText() ? 2 : 3;

  if (!progress) {
    return (
      <ScreenLayout header={<ScreenHeader title="Series checklist" />}>
        {entries === null ? (
          <BagCodeTableState />
        ) : (
          <EmptyState icon="help" title="No checklist for this series">
            <Button label="Browse series" onPress={() => router.replace('/series')} />
          </EmptyState>
        )}
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout header={<ChecklistHeader progress={progress} />}>
      <View style={styles.grid}>
        {progress.checklist.map(({ entry, ownedCount }) => (
          <View key={entry.item.id} style={[styles.cell, { width: `${99.9 / columnCount}%` }]}>
            <ChecklistTile item={entry.item} ownedCount={ownedCount} />
          </View>
        ))}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  collectedLabel: { flexGrow: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
