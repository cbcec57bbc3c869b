import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/cards/CardSegment';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { usePageContentStyle } from '@/components/layout/usePageContentStyle';
import { AppText } from '@/components/primitives/AppText';
import { SPACING } from '@/components/theme';
import { useColors } from '@/hooks/useColors';
import type { Copy } from '@/types/records';

import { CheckFilterBar, type CheckFilter } from './CheckFilterBar';
import { ChecklistRow } from './ChecklistRow';
import { FinishCheckButton } from './FinishCheckButton';
import { PartCountSheet } from './PartCountSheet';
import { calculateProgress, getRecordedQuantities, type CheckRow } from './partsCheck';
import { PartsCheckHeader } from './PartsCheckHeader';
import type { PartsCheckDraftState } from './usePartsCheckDraft';

interface PartsChecklistProps {
  copy: Copy;
  rows: CheckRow[];
  draft: PartsCheckDraftState;
}

const EMPTY_FILTER_TITLES = {
  all: 'No parts here',
  unchecked: 'All checked',
  missing: 'Nothing missing',
};

export function PartsChecklist({ copy, rows, draft }: PartsChecklistProps) {
  const { findColor } = useColors();
  const contentStyle = usePageContentStyle({ hasFooter: true });
  const [filter, setFilter] = useState<CheckFilter>({ status: 'all', colorId: null });
  const [countedRow, setCountedRow] = useState<CheckRow | null>(null);
  const recordedQuantities = useMemo(() => getRecordedQuantities(copy, rows), [copy, rows]);
  const missingQuantities = draft.missingQuantities ?? recordedQuantities;
  const progress = calculateProgress(rows, missingQuantities);

  const visibleRows = rows.filter((row) => {
    const missingQuantity = missingQuantities[row.key];
    const matchesByStatus = {
      all: true,
      unchecked: missingQuantity === undefined,
      missing: Boolean(missingQuantity),
    };
    return (
      matchesByStatus[filter.status] && (filter.colorId === null || row.colorId === filter.colorId)
    );
  });

  function setMissingQuantity(row: CheckRow, missingQuantity: number | undefined) {
    draft.saveQuantities({ ...missingQuantities, [row.key]: missingQuantity });
  }

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <PartsCheckHeader
          item={copy.item}
          progress={progress}
          onRestart={() => draft.saveQuantities({})}
        />
      }
      footer={
        <FinishCheckButton
          copy={copy}
          rows={rows}
          missingQuantities={missingQuantities}
          onSaved={draft.removeDraft}
        />
      }
    >
      <CheckFilterBar rows={rows} filter={filter} onChange={setFilter} />
      <FlashList
        // A new filter starts at the top of its list.
        key={`${filter.status}:${filter.colorId}`}
        data={visibleRows}
        keyExtractor={(row) => row.key}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...contentStyle, paddingTop: SPACING.xs }}
        ListHeaderComponent={
          visibleRows.length > 0 ? (
            <AppText variant="caption" color="textMuted" style={styles.hint}>
              Tick a part when all its pieces are there. Tap its name if some are missing.
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="checkmark"
            title={EMPTY_FILTER_TITLES[filter.status]}
            message={
              filter.colorId === null
                ? 'Finish the check to save the result.'
                : 'Choose another colour to go on.'
            }
          />
        }
        renderItem={({ item: row, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === visibleRows.length - 1}>
            <ChecklistRow
              row={row}
              color={findColor(row.colorId)}
              missingQuantity={missingQuantities[row.key]}
              onChange={(missingQuantity) => setMissingQuantity(row, missingQuantity)}
              onCount={() => setCountedRow(row)}
            />
          </CardSegment>
        )}
      />
      {countedRow && (
        <PartCountSheet
          row={countedRow}
          color={findColor(countedRow.colorId)}
          missingQuantity={missingQuantities[countedRow.key]}
          onChange={(missingQuantity) => setMissingQuantity(countedRow, missingQuantity)}
          onClose={() => setCountedRow(null)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: SPACING.section } });
