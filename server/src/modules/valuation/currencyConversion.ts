import { DISPLAY_CURRENCIES, type DisplayCurrency } from '../../http/schemas';

/** The European Central Bank quotes every rate as units per euro. */
export const BASE_CURRENCY = 'EUR';

export interface DatedRate {
  date: string;
  unitsPerEuro: number;
}

/** Each currency's rates, oldest first. */
export type RateTable = ReadonlyMap<string, readonly DatedRate[]>;

export interface Price {
  amount: number;
  currency: string;
  date: string;
}

/** Returns the latest rate on or before `date`, by binary search. */
function findRate(rateTable: RateTable, currency: string, date: string): number | undefined {
  if (currency === BASE_CURRENCY) {
    return 1;
  }
  const rates = rateTable.get(currency) ?? [];
  let startIndex = 0;
  let endIndex = rates.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const middleRate = rates[middleIndex];
    if (middleRate && middleRate.date <= date) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  return rates[startIndex - 1]?.unitsPerEuro;
}

/** Converts at the rates of the price's own date. Returns null if either currency has no rate. */
export function convertPrice(
  price: Price,
  targetCurrency: string,
  rateTable: RateTable,
): number | null {
  if (price.currency === targetCurrency) {
    return price.amount;
  }
  const sourceRate = findRate(rateTable, price.currency, price.date);
  const targetRate = findRate(rateTable, targetCurrency, price.date);
  if (sourceRate === undefined || targetRate === undefined) {
    return null;
  }
  return (price.amount / sourceRate) * targetRate;
}

/** Returns the display currencies among `rateCurrencies`, and USD, which is every client's default. */
export function listOfferedCurrencies(rateCurrencies: readonly string[]): DisplayCurrency[] {
  return DISPLAY_CURRENCIES.filter(
    (currency) => currency === 'USD' || rateCurrencies.includes(currency),
  );
}
