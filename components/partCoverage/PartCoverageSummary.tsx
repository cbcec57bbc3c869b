import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import type { PartCoverage } from '@/redux/api/generated/studshelfApi';
import { formatNumber } from '@/utils/numbers';

interface PartCoverageSummaryProps {
  coverage: PartCoverage;
  hasChevron?: boolean;
}

/** Rounds down, so that a list with a missing part never reads as 100%. */
function describeCoverage({ ownedQuantity, requiredQuantity }: PartCoverage): string {
  if (ownedQuantity === requiredQuantity) {
    return 'You have all the parts';
  }
  return `You have ${Math.floor((100 * ownedQuantity) / requiredQuantity)}% of the parts`;
}

/** The content of a Card. `coverage` must require at least one part. */
export function PartCoverageSummary({ coverage, hasChevron = false }: PartCoverageSummaryProps) {
  const { ownedQuantity, requiredQuantity } = coverage;
  return (
    <>
      <Row gap="sm">
        <AppText weight="bold" style={styles.title}>
          {describeCoverage(coverage)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatNumber(ownedQuantity)}/{formatNumber(requiredQuantity)}
        </AppText>
        {hasChevron && <Icon name="chevron-forward" size={16} color="textMuted" />}
      </Row>
      <ProgressBar
        label="Parts owned"
        color="successText"
        fraction={ownedQuantity / requiredQuantity}
      />
    </>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
