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

/** Skips the fields that do not apply to the copy: only a set has a box, and a part is whole. */
export function applyConditionChanges(copy: Copy, changes: ConditionChanges): CopyDraft {
  const { id, item } = copy;
  const completeness = item.type === 'part' ? null : changes.completeness;
  return applySealedRule({
    id,
    item,
    sealed: changes.sealed ?? copy.sealed,
    wearGrade: changes.wearGrade ?? copy.wearGrade,
    boxCondition: (item.type === 'set' ? changes.boxCondition : null) ?? copy.boxCondition,
    completeness: completeness ?? copy.completeness,
    ...(completeness === 'complete' && { missingParts: [], missingPartItems: [] }),
  });
}
