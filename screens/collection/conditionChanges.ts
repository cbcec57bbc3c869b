import type { Copy, CopyDraft } from '@/types/records';
import { applySealedRule } from '@/utils/copyCondition';

/** A null field keeps each copy's own value. */
export interface ConditionChanges {
  sealed: boolean | null;
  wearGrade: number | null;
  boxCondition: Copy['boxCondition'];
  completeness: Copy['completeness'] | null;
}

export const NO_CONDITION_CHANGES: ConditionChanges = {
  sealed: null,
  wearGrade: null,
  boxCondition: null,
  completeness: null,
};

/** As in the copy editor, a lot of parts has no box and no completeness. */
export function applyConditionChanges(copy: Copy, changes: ConditionChanges): CopyDraft {
  const { id, item } = copy;
  const { boxCondition, completeness } = item.type === 'part' ? NO_CONDITION_CHANGES : changes;
  return applySealedRule({
    id,
    item,
    sealed: changes.sealed ?? copy.sealed,
    wearGrade: changes.wearGrade ?? copy.wearGrade,
    boxCondition: boxCondition ?? copy.boxCondition,
    completeness: completeness ?? copy.completeness,
    ...(completeness === 'complete' && { missingParts: [], missingPartItems: [] }),
  });
}
