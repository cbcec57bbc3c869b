import type { Grade, GradeRange, Valuation } from '@/redux/api/generated/studshelfApi';
import type { Copy } from '@/types/records';
import { findBounds, isSampleRange, type Bounds } from '@/utils/valueRanges';

/** The server's Valuation, indexed for look-up by copy. Every amount is in `currency`. */
export interface ValuationIndex {
  currency: string;
  computedAt: string | null;
  hasSampleData: boolean;
  rangesByItemId: ReadonlyMap<string, GradeRange[]>;
  /** Parsed once, because totals read them for every copy on every edit. */
  unitBoundsByItemId: ReadonlyMap<string, Record<Grade, Bounds | null>>;
  convertedAmountsByPriceKey: ReadonlyMap<string, number>;
}

export interface Price {
  amount: string | null;
  currency: string | null;
  date: string | null;
}

/** A conversion is keyed by the price, not by its copy, so that an edited price never reuses it. */
export function getPriceKey({ amount, currency, date }: Price): string {
  return `${Number(amount)} ${currency} ${date}`;
}

export function indexValuation({
  currency,
  computedAt,
  items,
  convertedPrices,
}: Valuation): ValuationIndex {
  return {
    currency,
    computedAt,
    hasSampleData: items.some(({ valueRanges }) => valueRanges.some(isSampleRange)),
    rangesByItemId: new Map(items.map(({ itemId, valueRanges }) => [itemId, valueRanges])),
    unitBoundsByItemId: new Map(
      items.map(({ itemId, valueRanges }) => [
        itemId,
        {
          used: findBounds(valueRanges, 'used'),
          new_sealed: findBounds(valueRanges, 'new_sealed'),
        },
      ]),
    ),
    convertedAmountsByPriceKey: new Map(
      convertedPrices.map((price) => [getPriceKey(price), Number(price.convertedAmount)]),
    ),
  };
}

export function getCopyGrade({ sealed }: Pick<Copy, 'sealed'>): Grade {
  return sealed ? 'new_sealed' : 'used';
}

/** Returns the range of the copy's grade times its quantity, or null if it has none. */
export function getCopyValue(copy: Copy, valuation: ValuationIndex): Bounds | null {
  const unitBounds = valuation.unitBoundsByItemId.get(copy.itemId)?.[getCopyGrade(copy)];
  if (!unitBounds || copy.quantity === 1) {
    return unitBounds ?? null;
  }
  return { low: unitBounds.low * copy.quantity, high: unitBounds.high * copy.quantity };
}

export function getPurchasePrice(copy: Copy): Price {
  return { amount: copy.purchasePrice, currency: copy.purchaseCurrency, date: copy.purchaseDate };
}

export function getSalePrice(copy: Copy): Price {
  return { amount: copy.salePrice, currency: copy.saleCurrency, date: copy.soldAt };
}

function convertPrice(price: Price, valuation: ValuationIndex): number | null {
  if (price.amount === null) {
    return null;
  }
  return price.currency === valuation.currency
    ? Number(price.amount)
    : (valuation.convertedAmountsByPriceKey.get(getPriceKey(price)) ?? null);
}

/** Null if the copy has no purchase price, or the server has not converted it. */
export function getPurchaseAmount(copy: Copy, valuation: ValuationIndex): number | null {
  return convertPrice(getPurchasePrice(copy), valuation);
}

export function getSaleAmount(copy: Copy, valuation: ValuationIndex): number | null {
  return convertPrice(getSalePrice(copy), valuation);
}

/** Null unless both prices are known. */
export function getRealizedGain(copy: Copy, valuation: ValuationIndex): number | null {
  const purchaseAmount = getPurchaseAmount(copy, valuation);
  const saleAmount = getSaleAmount(copy, valuation);
  return purchaseAmount === null || saleAmount === null ? null : saleAmount - purchaseAmount;
}
