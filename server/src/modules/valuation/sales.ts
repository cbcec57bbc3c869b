import { convertPrice, type Price, type RateTable } from './currencyConversion';

export const GRADES = ['used', 'new_sealed'] as const;

export type Grade = (typeof GRADES)[number];

export const COMMUNITY_SOURCE = 'community';
export const MAX_SOURCE_LENGTH = 60;

/** The price of one piece. */
export interface Sale extends Price {
  itemId: string;
  grade: Grade;
  source: string;
  /** The user who shared the sale, or null for an imported one. Never leaves the server. */
  sellerId: string | null;
}

/** Returns the sales in `targetCurrency`, without those that have no rate. */
export function convertSales(
  sales: readonly Sale[],
  targetCurrency: string,
  rateTable: RateTable,
): Sale[] {
  return sales
    .map((sale) => {
      const amount = convertPrice(sale, targetCurrency, rateTable);
      return amount === null ? null : { ...sale, amount, currency: targetCurrency };
    })
    .filter((sale) => sale !== null);
}

export function getSortedAmounts(sales: readonly Sale[]): number[] {
  return sales.map((sale) => sale.amount).sort((first, second) => first - second);
}
