import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AccountButton } from '@/components/account/AccountButton';
import { StatTiles } from '@/components/cards/StatTiles';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { AppText } from '@/components/primitives/AppText';
import { IconButton } from '@/components/primitives/IconButton';
import { SIZE } from '@/components/theme';
import { ValueBadges } from '@/components/values/ValueBadges';
import { joinDetails } from '@/utils/joinDetails';
import type { ValuationIndex } from '@/utils/valuation';

import { CollectionMenuButton } from './CollectionMenuButton';
import type { SegmentSummary } from './segmentSummary';

interface CollectionHeaderProps {
  /** Null when the list is empty. */
  summary: SegmentSummary | null;
  emptySubtitle: string;
  /** Reduces the summary to one line, which leaves room for rows above the keyboard or the actions. */
  isCollapsed: boolean;
  isFiltered: boolean;
  isValuationLoading: boolean;
  valuation: ValuationIndex;
  onStartSelection: (() => void) | undefined;
}

// A longer total does not fit a narrow phone at the display size.
const MAX_DISPLAY_LENGTH = 16;

/** A range explains itself, and any other amount needs its label. */
function describeSummary({ label, headline, coverageText, isMarketValue }: SegmentSummary): string {
  const amountText = headline === null || isMarketValue ? headline : `${label} ${headline}`;
  return joinDetails([amountText, coverageText]);
}

export function CollectionHeader({
  summary,
  emptySubtitle,
  isCollapsed,
  isFiltered,
  isValuationLoading,
  valuation,
  onStartSelection,
}: CollectionHeaderProps) {
  const headline = isValuationLoading ? 'Valuing…' : (summary?.headline ?? 'No value yet');
  return (
    <ScreenHeader
      variant="tab"
      title="Collection"
      subtitle={summary || isCollapsed ? undefined : emptySubtitle}
      trailing={
        <>
          <IconButton
            variant="header"
            icon="stats-chart-outline"
            label="Insights"
            onPress={() => router.push('/insights')}
          />
          <CollectionMenuButton onStartSelection={onStartSelection} />
          <AccountButton />
        </>
      }
    >
      {isCollapsed && (
        <AppText variant="bodySmall" color="onHeaderMuted">
          {summary ? describeSummary(summary) : emptySubtitle}
        </AppText>
      )}
      {summary && !isCollapsed && (
        <Column gap="lg">
          <View>
            <Row gap="sm" isWrapping style={styles.labelRow}>
              <AppText variant="overline" color="onHeaderMuted" style={styles.label}>
                {isFiltered ? `${summary.label} · filtered` : summary.label}
              </AppText>
              {summary.isMarketValue && (
                <ValueBadges
                  computedAt={valuation.computedAt}
                  hasSampleData={valuation.hasSampleData}
                />
              )}
            </Row>
            <AppText
              variant={headline.length > MAX_DISPLAY_LENGTH ? 'title1' : 'display'}
              color="onHeader"
            >
              {headline}
            </AppText>
            <Row gap="lg">
              <AppText variant="bodySmall" color="onHeaderMuted" style={styles.coverage}>
                {summary.coverageText}
              </AppText>
              <Column flex={1} aria-hidden>
                <ProgressBar
                  fraction={summary.coverageFraction}
                  label={summary.coverageText}
                  isOnHeader
                />
              </Column>
            </Row>
          </View>
          <StatTiles stats={summary.stats} isOnHeader />
        </Column>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  labelRow: { minHeight: SIZE.badge, alignContent: 'center' },
  label: { flexGrow: 1, flexShrink: 1 },
  coverage: { flexShrink: 1 },
});
