import type { RowDataPacket } from 'mysql2/promise';

import { encodeUuid } from '../../db/columns';
import type { Database } from '../../db/database';
import type { DisplayCurrency } from '../../http/schemas';
import { formatAmount } from './amounts';
import { convertPrice } from './currencyConversion';
import type { RateTableGetter } from './rateTableCache';
import type { ConvertedPrice, Valuation } from './schemas';
import { getLastComputationTime, listUserItemRanges } from './valueRangeRepository';

interface ValuationQuery {
  userId: string;
  currency: DisplayCurrency;
  currentDate: string;
}

type PriceRow = RowDataPacket & Omit<ConvertedPrice, 'convertedAmount'>;

async function convertUserPrices(
  database: Database,
  { userId, currency, currentDate }: ValuationQuery,
  getRateTable: RateTableGetter,
): Promise<ConvertedPrice[]> {
  const [prices] = await database.$client.query<PriceRow[]>(
    `SELECT purchase_price AS amount, purchase_currency AS currency, purchase_date AS date FROM copies
     WHERE user_id = ? AND purchase_price IS NOT NULL AND purchase_currency <> ?
     UNION SELECT sale_price, sale_currency, sold_at FROM copies
     WHERE user_id = ? AND sale_price IS NOT NULL AND sale_currency <> ?`,
    [encodeUuid(userId), currency, encodeUuid(userId), currency],
  );
  if (prices.length === 0) {
    return [];
  }
  const rateTable = await getRateTable();
  return prices.flatMap((price) => {
    const datedPrice = {
      amount: Number(price.amount),
      currency: price.currency,
      date: price.date ?? currentDate,
    };
    const amount = convertPrice(datedPrice, currency, rateTable);
    return amount === null ? [] : { ...price, convertedAmount: formatAmount(amount, currency) };
  });
}

/** Returns what a device needs to total its own copies, including those edited offline. */
export async function getUserValuation(
  database: Database,
  query: ValuationQuery,
  getRateTable: RateTableGetter,
): Promise<Omit<Valuation, 'items'> & { serializedItems: string[] }> {
  const [computedAt, itemRanges, convertedPrices] = await Promise.all([
    getLastComputationTime(database),
    listUserItemRanges(database, query.userId, query.currency),
    convertUserPrices(database, query, getRateTable),
  ]);
  return {
    currency: query.currency,
    computedAt: computedAt?.toISOString() ?? null,
    // Parsing the stored ranges only to serialize them again would double the time.
    serializedItems: itemRanges.map(
      ({ itemId, rangesJson }) => `{"itemId":"${itemId}","valueRanges":${rangesJson}}`,
    ),
    convertedPrices,
  };
}
