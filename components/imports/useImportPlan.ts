import { useMemo, useState } from 'react';

import type { ImportPreview, ImportRow } from '@/types/imports';
import {
  createImportPlan,
  getSuggestedFix,
  NO_IMPORT_CHOICES,
  type ImportChoices,
  type RowEntry,
  type RowFix,
} from '@/utils/importPlan';

export type ImportPlanner = ReturnType<typeof useImportPlan>;

/** Holds the user's decisions about the rows of a preview. `isExistingRow` must be memoized. */
export function useImportPlan(preview: ImportPreview, isExistingRow: (row: ImportRow) => boolean) {
  const [choices, setChoices] = useState(NO_IMPORT_CHOICES);
  const plan = useMemo(
    () => createImportPlan(preview, choices, isExistingRow),
    [preview, choices, isExistingRow],
  );
  const suggestedFixes = useMemo(
    () =>
      plan.unresolved
        .map(({ key, rowError }) => [key, getSuggestedFix(rowError)] as const)
        .filter(([, fix]) => fix !== null),
    [plan],
  );

  function addFixes(fixes: ImportChoices['fixes']) {
    setChoices((current) => ({ ...current, fixes: { ...current.fixes, ...fixes } }));
  }

  return {
    plan,
    choices,
    hasSuggestions: suggestedFixes.length > 0,
    /** A null `fix` skips the row. */
    fixRow: (key: string, fix: RowFix | null) => addFixes({ [key]: fix }),
    acceptAllSuggestions: () => addFixes(Object.fromEntries(suggestedFixes)),
    skipAllErrors: () =>
      addFixes(Object.fromEntries(plan.unresolved.map(({ key }) => [key, null]))),
    selectRows(entries: readonly RowEntry[], isSelected: boolean) {
      const selections = Object.fromEntries(entries.map(({ key }) => [key, isSelected]));
      setChoices((current) => ({
        ...current,
        selections: { ...current.selections, ...selections },
      }));
    },
  };
}
