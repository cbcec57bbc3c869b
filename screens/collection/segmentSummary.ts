import type { ItemType } from '@/redux/api/generated/studshelfApi';
import type { Copy, WishlistEntry } from '@/types/records';
import {
  calculateCollectionTotals,
  calculatePaidTotal,
  calculateSalesTotals,
  formatCoverage,
} from '@/utils/collectionTotals';
import { formatMoneyRange, formatRoundedMoney, formatSignedMoney } from '@/utils/money';
import { formatCount, formatNumber } from '@/utils/numbers';
import type { ValuationIndex } from '@/utils/valuation';
import { addBounds } from '@/utils/valueRanges';

import { getWishlistValue } from './collectionRows';

/** The texts of the header above a segment's list. */
export interface SegmentSummary {
  label: string;
  /** Null when no record has an amount. */
  headline: string | null;
  /** Says how many records the headline covers. */
  coverageText: string;
  coverageFraction: number;
  /** The headline comes from value ranges, which can be stale or sample data. */
  isMarketValue: boolean;
  stats: { label: string; value: string }[];
}

function buildTypeStats(getCount: (type: ItemType) => number): SegmentSummary['stats'] {
  return [
    { label: 'Sets', value: formatNumber(getCount('set')) },
    { label: 'Minifigures', value: formatNumber(getCount('minifig')) },
    { label: 'Parts', value: formatNumber(getCount('part')) },
  ];
}

export function summarizeOwnedCopies(
  copies: readonly Copy[],
  valuation: ValuationIndex,
): SegmentSummary {
  const { currency } = valuation;
  const { copyCount, value, valuedCopyCount, quantitiesByType } = calculateCollectionTotals(
    copies,
    valuation,
  );
  const stats = buildTypeStats((type) => quantitiesByType[type]);
  const paid = value ? null : calculatePaidTotal(copies, valuation);
  if (paid && paid.copyCount > 0) {
    return {
      label: 'Total paid',
      headline: formatRoundedMoney(paid.amount, currency),
      coverageText: `${formatCoverage(paid.copyCount, copyCount)} priced`,
      coverageFraction: paid.copyCount / copyCount,
      isMarketValue: false,
      stats,
    };
  }
  return {
    label: 'Estimated value',
    headline: value && formatMoneyRange(value.low, value.high, currency),
    coverageText: `${formatCoverage(valuedCopyCount, copyCount)} valued`,
    coverageFraction: valuedCopyCount / Math.max(copyCount, 1),
    isMarketValue: value !== null,
    stats,
  };
}

export function summarizeWishlist(
  entries: readonly WishlistEntry[],
  valuation: ValuationIndex,
): SegmentSummary {
  const values = entries.flatMap((entry) => getWishlistValue(entry, valuation) ?? []);
  const value = values.reduce(addBounds, null);
  return {
    label: 'Estimated cost',
    headline: value && formatMoneyRange(value.low, value.high, valuation.currency),
    coverageText: `${formatNumber(values.length)} of ${formatCount(entries.length, 'item')} valued`,
    coverageFraction: values.length / Math.max(entries.length, 1),
    isMarketValue: value !== null,
    stats: buildTypeStats((type) => entries.filter(({ item }) => item.type === type).length),
  };
}

export function summarizeSoldCopies(
  copies: readonly Copy[],
  valuation: ValuationIndex,
): SegmentSummary {
  const { currency } = valuation;
  const { copyCount, proceeds, gain } = calculateSalesTotals(copies, valuation);
  return {
    label: 'Sold for',
    headline: proceeds.copyCount > 0 ? formatRoundedMoney(proceeds.amount, currency) : null,
    coverageText: `${formatCoverage(proceeds.copyCount, copyCount)} priced`,
    coverageFraction: proceeds.copyCount / Math.max(copyCount, 1),
    isMarketValue: false,
    stats: [
      { label: 'Copies sold', value: formatNumber(copyCount) },
      {
        label:
          gain.copyCount > 0 ? `Gain on ${formatCount(gain.copyCount, 'copy', 'copies')}` : 'Gain',
        value: gain.copyCount > 0 ? formatSignedMoney(gain.amount, currency) : '–',
      },
    ],
  };
}
