import { StyleSheet } from 'react-native';

import { Card } from '@/components/cards/Card';
import { ConnectionBanner } from '@/components/catalog/ConnectionBanner';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { Column } from '@/components/layout/Column';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { PartCoverageSummary } from '@/components/partCoverage/PartCoverageSummary';
import { AppText } from '@/components/primitives/AppText';
import { SPACING } from '@/components/theme';
import type { ColorMatch } from '@/hooks/usePartCoverage';
import { useServices } from '@/hooks/useServices';
import type { PartCoverage } from '@/redux/api/generated/studshelfApi';
import { formatTimestamp } from '@/utils/dates';
import { formatNumber } from '@/utils/numbers';

interface PartCoverageOverviewProps {
  coverage: PartCoverage | undefined;
  cachedAt: number | null;
  colorMatch: ColorMatch;
  onColorMatchChange: (colorMatch: ColorMatch) => void;
  onRetry: () => void;
}

const COLOR_MATCH_OPTIONS: { value: ColorMatch; label: string }[] = [
  { value: 'exact', label: 'Exact colours' },
  { value: 'any', label: 'Any colour' },
];

export function PartCoverageOverview({
  coverage,
  cachedAt,
  colorMatch,
  onColorMatchChange,
  onRetry,
}: PartCoverageOverviewProps) {
  const { clock } = useServices();
  const missingQuantity = coverage ? coverage.requiredQuantity - coverage.ownedQuantity : 0;

  return (
    <Column gap="section" style={styles.overview}>
      <SegmentedControl
        label="Colour match"
        options={COLOR_MATCH_OPTIONS}
        value={colorMatch}
        onChange={onColorMatchChange}
      />
      {coverage && (
        <>
          <ConnectionBanner
            message={
              cachedAt === null
                ? 'Showing the last result'
                : `Saved ${formatTimestamp(cachedAt, clock.getCurrentTime())}`
            }
            hasRequestFailed={cachedAt !== null}
            onRetry={onRetry}
          />
          <Card>
            <PartCoverageSummary coverage={coverage} />
            <AppText variant="caption" color="textMuted">
              Counts your loose parts and opened copies, less their missing parts. Sealed, sold and
              kept-built copies are left out.
            </AppText>
          </Card>
          <SectionHeader
            title="Parts"
            detail={missingQuantity > 0 ? `${formatNumber(missingQuantity)} to find` : undefined}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ overview: { paddingBottom: SPACING.md } });
