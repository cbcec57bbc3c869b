import { sumBy } from 'es-toolkit';

import type { Copy } from '@/types/records';

import { joinDetails } from './joinDetails';
import { formatCount, formatNumber } from './numbers';

type BoxCondition = NonNullable<Copy['boxCondition']>;

export const NOT_RECORDED_LABEL = 'Not recorded';

export const WEAR_GRADES = [1, 2, 3, 4, 5] as const;

export const WEAR_LABELS: Record<number, string> = {
  1: 'Like new',
  2: 'Light wear',
  3: 'Some wear',
  4: 'Well used',
  5: 'Heavy wear',
};

export const BOX_CONDITION_OPTIONS: { value: BoxCondition; label: string }[] = [
  { value: 'none', label: 'None' },
  { value: 'poor', label: 'Poor' },
  { value: 'fair', label: 'Fair' },
  { value: 'good', label: 'Good' },
  { value: 'mint', label: 'Mint' },
];

export const COMPLETENESS_OPTIONS: { value: Copy['completeness']; label: string }[] = [
  { value: 'complete', label: 'Complete' },
  { value: 'incomplete', label: 'Incomplete' },
  { value: 'unknown', label: 'Unknown' },
];

const BOX_SUMMARIES: Record<BoxCondition, string> = {
  none: 'No box',
  poor: 'Poor box',
  fair: 'Fair box',
  good: 'Good box',
  mint: 'Mint box',
};

/** "Sealed", "Wear 3", or "Used" when the wear was not recorded. */
export function getGradeLabel({ sealed, wearGrade }: Pick<Copy, 'sealed' | 'wearGrade'>): string {
  if (sealed) {
    return 'Sealed';
  }
  return wearGrade === null ? 'Used' : `Wear ${wearGrade}`;
}

export function countMissingPieces({ missingParts }: Pick<Copy, 'missingParts'>): number {
  return sumBy(missingParts, (part) => part.quantity);
}

function getCompletenessSummary(copy: Copy): string | null {
  if (copy.completeness !== 'incomplete') {
    return copy.completeness === 'complete' ? 'Complete' : null;
  }
  const missingCount = countMissingPieces(copy);
  return missingCount > 0 ? `${formatNumber(missingCount)} missing` : 'Incomplete';
}

/** What follows the grade: "Good box · Incomplete", or "Red · 250 pieces" for a lot of parts. */
export function getConditionSummary(copy: Copy, colorName?: string): string {
  const details =
    copy.item.type === 'part'
      ? [colorName, formatCount(copy.quantity, 'piece')]
      : [copy.boxCondition && BOX_SUMMARIES[copy.boxCondition], getCompletenessSummary(copy)];
  const summary = joinDetails([...details, copy.yellowing ? 'Yellowed' : null]);
  return summary || (WEAR_LABELS[copy.wearGrade ?? 0] ?? NOT_RECORDED_LABEL);
}

/** A sealed copy is complete, and has no wear grade and no sticker state. */
export function applySealedRule<Fields extends Partial<Copy>>(copy: Fields): Fields {
  if (!copy.sealed) {
    return copy;
  }
  return {
    ...copy,
    completeness: 'complete',
    missingParts: [],
    missingPartItems: [],
    wearGrade: null,
    stickersApplied: null,
  };
}
