import { chunk, groupBy } from 'es-toolkit';

import type { Transaction } from '../../db/database';
import { upsertRows } from '../../db/upsertRows';
import { DISPLAY_CURRENCIES } from '../../http/schemas';
import { getUtcDate } from './calendarDates';
import { convertPrice, listOfferedCurrencies, type RateTable } from './currencyConversion';
import { loadRateTable } from './exchangeRateRepository';
import { calculateRanges, getSaleWindows, type SaleWindows } from './rangeCalculation';
import { listSales, listSoldItemIds } from './saleRepository';
import { convertSales, type Sale } from './sales';
import { valueComputations, valueRanges } from './tables';

/** Every writer of sales, rates and ranges holds this named lock. */
export const VALUES_LOCK_NAME = 'values';

const ITEM_BATCH_SIZE = 200;

export interface RecomputationSummary {
  itemCount: number;
  saleCount: number;
  /** Sales that are left out of at least one display currency for lack of an exchange rate. */
  unconvertedSaleCount: number;
}

function buildRangeRows(
  itemId: string,
  itemSales: Sale[],
  windows: SaleWindows,
  rateTable: RateTable,
) {
  return DISPLAY_CURRENCIES.flatMap((currency) => {
    const convertedSales = convertSales(itemSales, currency, rateTable);
    if (convertedSales.length === 0) {
      return [];
    }
    return { itemId, currency, gradeRanges: calculateRanges(convertedSales, windows, currency) };
  });
}

/** Replaces all stored ranges. Readers see the previous ones until `transaction` commits. */
export async function recomputeValues(
  transaction: Transaction,
  computedAt: Date,
  reportProgress?: (doneCount: number, totalCount: number) => void,
): Promise<RecomputationSummary> {
  const windows = getSaleWindows(getUtcDate(computedAt));
  const rateTable = await loadRateTable(transaction);
  const offeredCurrencies = listOfferedCurrencies([...rateTable.keys()]);
  const itemIds = await listSoldItemIds(transaction, windows.long);
  const summary = { itemCount: 0, saleCount: 0, unconvertedSaleCount: 0 };

  await transaction.delete(valueRanges);
  for (const itemIdBatch of chunk(itemIds, ITEM_BATCH_SIZE)) {
    const sales = await listSales(transaction, itemIdBatch, windows.long);
    const rows = Object.entries(groupBy(sales, (sale) => sale.itemId)).flatMap(
      ([itemId, itemSales]) => buildRangeRows(itemId, itemSales, windows, rateTable),
    );
    await upsertRows(transaction, valueRanges, rows);
    summary.itemCount += itemIdBatch.length;
    summary.saleCount += sales.length;
    summary.unconvertedSaleCount += sales.filter((sale) =>
      offeredCurrencies.some((currency) => convertPrice(sale, currency, rateTable) === null),
    ).length;
    reportProgress?.(summary.itemCount, itemIds.length);
  }
  await transaction.delete(valueComputations);
  await transaction.insert(valueComputations).values({ computedAt });
  return summary;
}
