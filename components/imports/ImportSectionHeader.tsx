import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { AppText } from '@/components/primitives/AppText';
import { TextButton } from '@/components/primitives/TextButton';
import { SPACING } from '@/components/theme';
import type { ImportTarget } from '@/types/imports';
import { formatNumber } from '@/utils/numbers';

import { SaveUnmatchedRowsButton } from './SaveUnmatchedRowsButton';
import type { ImportPlanner } from './useImportPlan';

export type ImportSection = 'unresolved' | 'matched' | 'existing' | 'skipped';

interface ImportSectionHeaderProps {
  section: ImportSection;
  target: ImportTarget;
  headerText: string;
  planner: ImportPlanner;
}

const EXISTING_TITLES = { collection: 'Already yours', parts: 'Already in the list' };

export function ImportSectionHeader({
  section,
  target,
  headerText,
  planner,
}: ImportSectionHeaderProps) {
  const { plan } = planner;
  const detail = formatNumber(plan[section].length);
  const saveButton = <SaveUnmatchedRowsButton headerText={headerText} plan={plan} />;

  if (section === 'unresolved') {
    return (
      <Column gap="xxs" style={styles.headerWithButtons}>
        <SectionHeader
          title="Need attention"
          detail={detail}
          trailing={<TextButton label="Skip all" onPress={planner.skipAllErrors} />}
        />
        <Row justify="space-between" gap="xxs" isWrapping>
          {planner.hasSuggestions && (
            <TextButton label="Accept all suggestions" onPress={planner.acceptAllSuggestions} />
          )}
          {saveButton}
        </Row>
      </Column>
    );
  }
  if (section === 'skipped') {
    return (
      <Column style={styles.header}>
        <SectionHeader
          title="Skipped"
          detail={detail}
          trailing={plan.unresolved.length === 0 && saveButton}
        />
      </Column>
    );
  }

  const title = section === 'matched' ? 'Matched' : EXISTING_TITLES[target];
  const isAllSelected = plan[section].every((entry) => entry.isSelected);
  const selectionLabel = isAllSelected ? 'Select none' : 'Select all';
  return (
    <Column gap="xxs" style={styles.header}>
      <SectionHeader
        title={title}
        detail={detail}
        trailing={
          <TextButton
            label={selectionLabel}
            accessibilityLabel={`${selectionLabel}: ${title}`}
            onPress={() => planner.selectRows(plan[section], !isAllSelected)}
          />
        }
      />
      {section === 'existing' && (
        <AppText variant="caption" color="textMuted">
          These are skipped unless you tick them.
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.section, paddingBottom: SPACING.sm },
  headerWithButtons: { paddingTop: SPACING.section },
});
