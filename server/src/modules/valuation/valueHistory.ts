import type { Database } from '../../db/database';
import type { DisplayCurrency } from '../../http/schemas';
import { listMonthEnds } from './calendarDates';
import type { RateTable } from './currencyConversion';
import { calculateRanges, getSaleWindows } from './rangeCalculation';
import { listSales } from './saleRepository';
import { convertSales } from './sales';
import type { ValueHistory } from './schemas';

const MONTH_COUNT = 12;

interface ValueHistoryQuery {
  itemId: string;
  currency: DisplayCurrency;
  currentDate: string;
}

/** Calculated on request, so that it includes sales imported late and omits withdrawn ones. */
export async function getValueHistory(
  database: Database,
  { itemId, currency, currentDate }: ValueHistoryQuery,
  rateTable: RateTable,
): Promise<ValueHistory> {
  const monthEnds = listMonthEnds(currentDate, MONTH_COUNT);
  const { startDate } = getSaleWindows(monthEnds[0] ?? currentDate).long;
  const sales = await listSales(database, [itemId], { startDate, endDate: currentDate });
  const convertedSales = convertSales(sales, currency, rateTable);
  return {
    currency,
    months: monthEnds.map((date) => ({
      date,
      valueRanges: calculateRanges(convertedSales, getSaleWindows(date), currency),
    })),
  };
}
