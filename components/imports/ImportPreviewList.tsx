import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';

import { CardSegment } from '@/components/cards/CardSegment';
import { usePageContentStyle } from '@/components/layout/usePageContentStyle';
import type { ImportTarget } from '@/types/imports';
import type { ErrorEntry, ImportPlan, RowEntry } from '@/utils/importPlan';

import { ImportErrorRow } from './ImportErrorRow';
import { ImportMatchRow } from './ImportMatchRow';
import { ImportSectionHeader, type ImportSection } from './ImportSectionHeader';
import type { ImportPlanner } from './useImportPlan';

interface ImportPreviewListProps {
  target: ImportTarget;
  headerText: string;
  planner: ImportPlanner;
  summary: ReactElement;
  onFixRow: (entry: ErrorEntry) => void;
}

/** An item without an entry is its section's header. */
interface ListItem {
  section: ImportSection;
  entry?: RowEntry | ErrorEntry;
}

const SECTIONS: readonly ImportSection[] = ['unresolved', 'matched', 'existing', 'skipped'];

function createListItems(plan: ImportPlan): ListItem[] {
  return SECTIONS.filter((section) => plan[section].length > 0).flatMap((section) => [
    { section },
    ...plan[section].map((entry) => ({ section, entry })),
  ]);
}

export function ImportPreviewList({
  target,
  headerText,
  planner,
  summary,
  onFixRow,
}: ImportPreviewListProps) {
  const { plan } = planner;
  const listItems = useMemo(() => createListItems(plan), [plan]);
  const contentStyle = usePageContentStyle({ hasFooter: true });

  function renderRow(section: ImportSection, entry: RowEntry | ErrorEntry) {
    if (!('row' in entry)) {
      return (
        <ImportErrorRow
          rowError={entry.rowError}
          isSkipped={section === 'skipped'}
          onFix={() => onFixRow(entry)}
        />
      );
    }
    const { key, row, isSelected, rowError } = entry;
    return (
      <ImportMatchRow
        row={row}
        isSelected={isSelected}
        onSelectionChange={(isNowSelected) => planner.selectRows([entry], isNowSelected)}
        onEdit={rowError && (() => onFixRow({ key, rowError }))}
      />
    );
  }

  return (
    <FlashList
      data={listItems}
      keyExtractor={({ section, entry }) => entry?.key ?? section}
      getItemType={({ section, entry }) => (entry ? section : 'header')}
      // A corrected row moves to another section, and the list must not follow it there.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={summary}
      renderItem={({ item: { section, entry } }) =>
        entry ? (
          <CardSegment isFirst={entry === plan[section][0]} isLast={entry === plan[section].at(-1)}>
            {renderRow(section, entry)}
          </CardSegment>
        ) : (
          <ImportSectionHeader
            section={section}
            target={target}
            headerText={headerText}
            planner={planner}
          />
        )
      }
    />
  );
}
