import type { Copy } from '@/types/records';
import { formatCount, formatNumber } from '@/utils/numbers';
import {
  getCopyValue,
  getPurchaseAmount,
  getRealizedGain,
  getSaleAmount,
  type ValuationIndex,
} from '@/utils/valuation';
import type { Bounds } from '@/utils/valueRanges';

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
  const quantitiesByType = { set: 0, minifig: 0, part: 0 };
  const value = { low: 0, high: 0 };
  let valuedCopyCount = 0;
  for (const copy of unsoldCopies) {
    const copyValue = getCopyValue(copy, valuation);
    if (copyValue) {
      value.low += copyValue.low;
      value.high += copyValue.high;
      valuedCopyCount += 1;
    }
    quantitiesByType[copy.item.type] += copy.quantity;
  }
  return {
    copyCount: unsoldCopies.length,
    value: valuedCopyCount > 0 ? value : null,
    valuedCopyCount,
    quantitiesByType,
  };
}

/** Totals the purchase prices of the unsold ones among `copies`. */
export function calculatePaidTotal(
  copies: readonly Copy[],
  valuation: ValuationIndex,
): AmountTotal {
  return sumAmounts(copies, (copy) =>
    copy.soldAt === null ? getPurchaseAmount(copy, valuation) : null,
  );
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
