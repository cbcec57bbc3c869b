import { groupBy, sumBy } from 'es-toolkit';

import type { Copy } from '@/types/records';
import {
  calculateCollectionTotals,
  calculateSalesTotals,
  sumAmounts,
} from '@/utils/collectionTotals';
import { countMissingPieces } from '@/utils/copyCondition';
import { formatCount } from '@/utils/numbers';
import { getCopyValue, getPurchaseAmount, type ValuationIndex } from '@/utils/valuation';
import { addBounds, type Bounds } from '@/utils/valueRanges';

export interface ValuedCopy {
  copy: Copy;
  value: Bounds;
}

export interface ThemeValue {
  label: string;
  value: Bounds;
  copyCount: number;
}

/** Covers only the copies that have both a purchase price and a range. */
export interface PaidComparison {
  paidAmount: number;
  value: Bounds;
  copyCount: number;
}

const MAX_THEME_ROW_COUNT = 6;
const MOST_VALUABLE_COUNT = 20;
const NO_VALUE: Bounds = { low: 0, high: 0 };

function compareByValue(first: { value: Bounds }, second: { value: Bounds }): number {
  return second.value.low + second.value.high - (first.value.low + first.value.high);
}

function sumValues(entries: readonly { value: Bounds }[]): Bounds {
  return entries.map(({ value }) => value).reduce(addBounds, null) ?? NO_VALUE;
}

/** Keeps a short sorted list, because sorting all copies takes longer than every other figure. */
function listMostValuable(valuedCopies: ValuedCopy[]): ValuedCopy[] {
  const mostValuable: ValuedCopy[] = [];
  for (const valuedCopy of valuedCopies) {
    const lastEntry = mostValuable[MOST_VALUABLE_COUNT - 1];
    if (!lastEntry || compareByValue(valuedCopy, lastEntry) < 0) {
      mostValuable.push(valuedCopy);
      mostValuable.sort(compareByValue).splice(MOST_VALUABLE_COUNT);
    }
  }
  return mostValuable;
}

function comparePaidWithValue(
  valuedCopies: ValuedCopy[],
  valuation: ValuationIndex,
): PaidComparison | null {
  const comparison = { paidAmount: 0, value: { low: 0, high: 0 }, copyCount: 0 };
  for (const { copy, value } of valuedCopies) {
    const purchaseAmount = getPurchaseAmount(copy, valuation);
    if (purchaseAmount !== null) {
      comparison.paidAmount += purchaseAmount;
      comparison.value.low += value.low;
      comparison.value.high += value.high;
      comparison.copyCount += 1;
    }
  }
  return comparison.copyCount > 0 ? comparison : null;
}

function getThemeLabel({ item }: Copy): string {
  return item.type === 'part' ? 'Loose parts' : (item.theme ?? 'No theme');
}

/** Returns the most valuable themes, and then the rest as one row. */
function calculateThemeValues(valuedCopies: ValuedCopy[]): ThemeValue[] {
  const themes = Object.entries(groupBy(valuedCopies, ({ copy }) => getThemeLabel(copy)))
    .map(([label, themeCopies]) => ({
      label,
      value: sumValues(themeCopies),
      copyCount: themeCopies.length,
    }))
    .sort(compareByValue);
  if (themes.length <= MAX_THEME_ROW_COUNT) {
    return themes;
  }
  const otherThemes = themes.slice(MAX_THEME_ROW_COUNT - 1);
  return [
    ...themes.slice(0, MAX_THEME_ROW_COUNT - 1),
    {
      label: formatCount(otherThemes.length, 'other theme'),
      value: sumValues(otherThemes),
      copyCount: sumBy(otherThemes, ({ copyCount }) => copyCount),
    },
  ];
}

/** Null when the catalog has no piece count for the item. */
function countPieces(copy: Copy): number | null {
  const { item, quantity } = copy;
  if (item.type === 'part') {
    return quantity;
  }
  return item.pieces ? Math.max(item.pieces * quantity - countMissingPieces(copy), 0) : null;
}

export function calculateCollectionStatistics(copies: readonly Copy[], valuation: ValuationIndex) {
  const unsoldCopies = copies.filter((copy) => copy.soldAt === null);
  const valuedCopies = unsoldCopies.flatMap((copy) => {
    const value = getCopyValue(copy, valuation);
    return value ? { copy, value } : [];
  });
  return {
    totals: calculateCollectionTotals(unsoldCopies, valuation),
    sales: calculateSalesTotals(copies, valuation),
    paidComparison: comparePaidWithValue(valuedCopies, valuation),
    themeValues: calculateThemeValues(valuedCopies),
    mostValuableCopies: listMostValuable(valuedCopies),
    pieces: sumAmounts(unsoldCopies, countPieces),
  };
}

export type CollectionStatistics = ReturnType<typeof calculateCollectionStatistics>;
