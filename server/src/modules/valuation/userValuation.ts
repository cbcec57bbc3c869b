import type { RowDataPacket } from 'mysql2/promise';

import { decodeUuid, encodeUuid } from '../../db/columns';
import type { Database } from '../../db/database';
import type { DisplayCurrency } from '../../http/schemas';
import { formatAmount } from './amounts';
import { convertPrice } from './currencyConversion';
import type { RateTableGetter } from './rateTableCache';
import type { ConvertedPrice, Valuation } from './schemas';
import { readStoredRanges } from './valueRangeRepository';

interface ValuationQuery {
  userId: string;
  currency: DisplayCurrency;
  currentDate: string;
}

interface ItemIdRow extends RowDataPacket {
  item_id: Buffer;
}

type PriceRow = RowDataPacket & Omit<ConvertedPrice, 'convertedAmount'>;

async function readUserRanges(database: Database, { userId, currency }: ValuationQuery) {
  const [rows] = await database.$client.query<ItemIdRow[]>(
    `SELECT item_id FROM copies WHERE user_id = ?
     UNION SELECT item_id FROM wishlist_entries WHERE user_id = ?`,
    [encodeUuid(userId), encodeUuid(userId)],
  );
  return readStoredRanges(
    database,
    rows.map((row) => decodeUuid(row.item_id)),
    currency,
  );
}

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
): Promise<Valuation> {
  const [storedRanges, convertedPrices] = await Promise.all([
    readUserRanges(database, query),
    convertUserPrices(database, query, getRateTable),
  ]);
  return { currency: query.currency, ...storedRanges, convertedPrices };
}
