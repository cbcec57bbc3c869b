import type { Copy, CopyDraft } from '@/types/records';

export type SaleFields = Pick<Copy, 'soldAt' | 'salePrice' | 'saleCurrency' | 'isSaleShared'>;

export const UNSOLD_FIELDS: SaleFields = {
  soldAt: null,
  salePrice: null,
  saleCurrency: null,
  isSaleShared: false,
};

const CENTS_PER_UNIT = 100;

/** Returns the sold and the remaining share of a lot's price, which add up to the price. */
function splitPrice(price: string | null, soldFraction: number): [string | null, string | null] {
  if (price === null) {
    return [null, null];
  }
  const totalCents = Math.round(Number(price) * CENTS_PER_UNIT);
  const soldCents = Math.round(totalCents * soldFraction);
  return [
    (soldCents / CENTS_PER_UNIT).toFixed(2),
    ((totalCents - soldCents) / CENTS_PER_UNIT).toFixed(2),
  ];
}

/**
 * Returns the drafts that record a sale. When part of a lot is sold, the lot keeps its id and its
 * photos, and the sold pieces become a second copy.
 */
export function buildSaleDrafts(copy: Copy, sale: SaleFields, soldQuantity: number): CopyDraft[] {
  if (soldQuantity >= copy.quantity) {
    return [{ ...copy, ...sale }];
  }
  const [soldPrice, remainingPrice] = splitPrice(copy.purchasePrice, soldQuantity / copy.quantity);
  return [
    { ...copy, quantity: copy.quantity - soldQuantity, purchasePrice: remainingPrice },
    {
      ...copy,
      ...sale,
      id: undefined,
      photoIds: [],
      photos: [],
      quantity: soldQuantity,
      purchasePrice: soldPrice,
    },
  ];
}
