import type { Copy } from '@/types/records';
import { formatCount, formatNumber } from '@/utils/numbers';
import {
  getCopyValue,
  getPurchaseAmount,
  getRealizedGain,
  getSaleAmount,
  type ValuationIndex,
} from '@/utils/valuation';
import { addBounds, type Bounds } from '@/utils/valueRanges';

/** A sum, and the number of copies that it covers. */
export interface AmountTotal {
  amount: number;
  copyCount: number;
}

export interface CollectionTotals {
  copyCount: number;
  /** The sum of lows and the sum of highs; null when no copy has a range. */
  value: Bounds | null;
  valuedCopyCount: number;
  paid: AmountTotal;
  quantitiesByType: Record<Copy['item']['type'], number>;
}

export interface SalesTotals {
  copyCount: number;
  proceeds: AmountTotal;
  gain: AmountTotal;
}

export function sumAmounts(
  copies: readonly Copy[],
  getAmount: (copy: Copy) => number | null,
): AmountTotal {
  const total = { amount: 0, copyCount: 0 };
  for (const copy of copies) {
    const amount = getAmount(copy);
    if (amount !== null) {
      total.amount += amount;
      total.copyCount += 1;
    }
  }
  return total;
}

/** Totals the unsold ones among `copies`. A set's minifigures are part of the set's value. */
export function calculateCollectionTotals(
  copies: readonly Copy[],
  valuation: ValuationIndex,
): CollectionTotals {
  const unsoldCopies = copies.filter((copy) => copy.soldAt === null);
  const totals: CollectionTotals = {
    copyCount: unsoldCopies.length,
    value: null,
    valuedCopyCount: 0,
    paid: sumAmounts(unsoldCopies, (copy) => getPurchaseAmount(copy, valuation)),
    quantitiesByType: { set: 0, minifig: 0, part: 0 },
  };
  for (const copy of unsoldCopies) {
    const value = getCopyValue(copy, valuation);
    totals.value = addBounds(totals.value, value);
    totals.valuedCopyCount += value ? 1 : 0;
    totals.quantitiesByType[copy.item.type] += copy.quantity;
  }
  return totals;
}

/** Totals the sold ones among `copies`. */
export function calculateSalesTotals(
  copies: readonly Copy[],
  valuation: ValuationIndex,
): SalesTotals {
  const soldCopies = copies.filter((copy) => copy.soldAt !== null);
  return {
    copyCount: soldCopies.length,
    proceeds: sumAmounts(soldCopies, (copy) => getSaleAmount(copy, valuation)),
    gain: sumAmounts(soldCopies, (copy) => getRealizedGain(copy, valuation)),
  };
}

/** "38 of 42 copies". */
export function formatCoverage(coveredCount: number, copyCount: number): string {
  return `${formatNumber(coveredCount)} of ${formatCount(copyCount, 'copy', 'copies')}`;
}
