import { eq, max, sql } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../../db/database';
import { upsertRows } from '../../db/upsertRows';
import { BASE_CURRENCY, type DatedRate, type RateTable } from './currencyConversion';
import type { ExchangeRate } from './parseExchangeRates';
import { exchangeRateImports, exchangeRates } from './tables';

/** Adds the rates, and replaces those that exist for the same currency and date. */
export async function saveExchangeRates(
  transaction: Transaction,
  rates: ExchangeRate[],
  importedAt: Date,
): Promise<void> {
  await upsertRows(transaction, exchangeRates, rates);
  await transaction.insert(exchangeRateImports).values({ importedAt });
}

export async function getLatestRateImportId(executor: QueryExecutor): Promise<number | null> {
  const [row] = await executor
    .select({ id: max(exchangeRateImports.id) })
    .from(exchangeRateImports);
  return row?.id ?? null;
}

/** Returns the currencies that have rates, in alphabetical order. */
export async function listRateCurrencies(executor: QueryExecutor): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ currency: exchangeRates.currency })
    .from(exchangeRates);
  const currencies = rows.map((row) => row.currency);
  return currencies.length === 0 ? [] : [...new Set([BASE_CURRENCY, ...currencies])].sort();
}

function listDatedRates(executor: QueryExecutor, currency: string): Promise<DatedRate[]> {
  return executor
    .select({
      date: exchangeRates.rateDate,
      unitsPerEuro: sql`${exchangeRates.unitsPerEuro}`.mapWith(Number),
    })
    .from(exchangeRates)
    .where(eq(exchangeRates.currency, currency))
    .orderBy(exchangeRates.rateDate);
}

export async function loadRateTable(executor: QueryExecutor): Promise<RateTable> {
  const rateTable = new Map<string, DatedRate[]>();
  for (const currency of await listRateCurrencies(executor)) {
    rateTable.set(currency, await listDatedRates(executor, currency));
  }
  return rateTable;
}
