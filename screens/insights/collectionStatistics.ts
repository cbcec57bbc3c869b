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
const NO_VALUE: Bounds = { low: 0, high: 0 };

function compareByValue(first: { value: Bounds }, second: { value: Bounds }): number {
  return second.value.low + second.value.high - (first.value.low + first.value.high);
}

function sumValues(entries: readonly { value: Bounds }[]): Bounds {
  return entries.map(({ value }) => value).reduce(addBounds, null) ?? NO_VALUE;
}

function comparePaidWithValue(
  valuedCopies: ValuedCopy[],
  valuation: ValuationIndex,
): PaidComparison | null {
  const pricedCopies = valuedCopies.filter(
    ({ copy }) => getPurchaseAmount(copy, valuation) !== null,
  );
  const paid = sumAmounts(
    pricedCopies.map(({ copy }) => copy),
    (copy) => getPurchaseAmount(copy, valuation),
  );
  return paid.copyCount === 0
    ? null
    : { paidAmount: paid.amount, value: sumValues(pricedCopies), copyCount: paid.copyCount };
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
  const valuedCopies = unsoldCopies
    .flatMap((copy) => {
      const value = getCopyValue(copy, valuation);
      return value ? { copy, value } : [];
    })
    .sort(compareByValue);
  return {
    totals: calculateCollectionTotals(unsoldCopies, valuation),
    sales: calculateSalesTotals(copies, valuation),
    paidComparison: comparePaidWithValue(valuedCopies, valuation),
    themeValues: calculateThemeValues(valuedCopies),
    valuedCopies,
    pieces: sumAmounts(unsoldCopies, countPieces),
  };
}

export type CollectionStatistics = ReturnType<typeof calculateCollectionStatistics>;
