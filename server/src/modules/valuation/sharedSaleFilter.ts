import { calculatePercentile } from './percentile';
import { getSortedAmounts, type Sale } from './sales';

const MIN_SELLER_COUNT = 3;
const MAX_RATIO_TO_MEDIAN = 2;

function selectLatestSalePerSeller(sales: readonly Sale[]): Sale[] {
  const salesBySellerId = new Map<string, Sale>();
  for (const sale of sales) {
    if (sale.sellerId === null) {
      continue;
    }
    const latestSale = salesBySellerId.get(sale.sellerId);
    if (!latestSale || sale.date > latestSale.date) {
      salesBySellerId.set(sale.sellerId, sale);
    }
  }
  return [...salesBySellerId.values()];
}

/**
 * Removes the shared sales with which one account could move a range. `windowSales` are the sales
 * of one item, grade and window, in one currency. Imported sales always stay.
 */
export function removeUntrustedSharedSales(windowSales: readonly Sale[]): Sale[] {
  const importedSales = windowSales.filter((sale) => sale.sellerId === null);
  const sharedSales = selectLatestSalePerSeller(windowSales);
  if (sharedSales.length < MIN_SELLER_COUNT) {
    return importedSales;
  }
  const median = calculatePercentile(getSortedAmounts([...importedSales, ...sharedSales]), 0.5);
  const plausibleSales = sharedSales.filter(
    ({ amount }) =>
      amount >= median / MAX_RATIO_TO_MEDIAN && amount <= median * MAX_RATIO_TO_MEDIAN,
  );
  return [...importedSales, ...plausibleSales];
}
