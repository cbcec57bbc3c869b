import { and, between, count, eq, isNull, ne } from 'drizzle-orm';

import { isUuidIn } from '../../db/columns';
import type { QueryExecutor } from '../../db/database';
import { users } from '../auth/tables';
import { copies } from '../copies/tables';
import { COMMUNITY_SOURCE, type Grade, type Sale } from './sales';
import { saleObservations } from './tables';

interface DateRange {
  startDate: string;
  endDate: string;
}

export async function countSaleObservations(executor: QueryExecutor): Promise<number> {
  const [row] = await executor.select({ rowCount: count() }).from(saleObservations);
  return row?.rowCount ?? 0;
}

function isSharedSaleBetween({ startDate, endDate }: DateRange) {
  return and(
    eq(copies.isSaleShared, true),
    ne(copies.completeness, 'incomplete'),
    between(copies.soldAt, startDate, endDate),
  );
}

/** Returns the ids of the items with a sale in `dateRange`, in key order. */
export async function listSoldItemIds(
  executor: QueryExecutor,
  dateRange: DateRange,
): Promise<string[]> {
  const importedRows = await executor
    .selectDistinct({ itemId: saleObservations.itemId })
    .from(saleObservations)
    .where(between(saleObservations.soldAt, dateRange.startDate, dateRange.endDate));
  const sharedRows = await executor
    .selectDistinct({ itemId: copies.itemId })
    .from(copies)
    .where(isSharedSaleBetween(dateRange));
  return [...new Set([...importedRows, ...sharedRows].map((row) => row.itemId))].sort();
}

async function listImportedSales(
  executor: QueryExecutor,
  itemIds: string[],
  dateRange: DateRange,
): Promise<Sale[]> {
  const rows = await executor
    .select({
      itemId: saleObservations.itemId,
      grade: saleObservations.grade,
      price: saleObservations.price,
      currency: saleObservations.currency,
      date: saleObservations.soldAt,
      source: saleObservations.source,
    })
    .from(saleObservations)
    .where(
      and(
        isUuidIn(saleObservations.itemId, itemIds),
        between(saleObservations.soldAt, dateRange.startDate, dateRange.endDate),
      ),
    );
  return rows.map(({ itemId, grade, price, currency, date, source }) => ({
    itemId,
    grade,
    amount: Number(price),
    currency,
    date,
    source,
    sellerId: null,
  }));
}

/** Read from the copies, so that undoing a sale or deleting its copy or account withdraws it. */
async function listSharedSales(
  executor: QueryExecutor,
  itemIds: string[],
  dateRange: DateRange,
): Promise<Sale[]> {
  const rows = await executor
    .select({
      itemId: copies.itemId,
      sealed: copies.sealed,
      quantity: copies.quantity,
      salePrice: copies.salePrice,
      currency: copies.saleCurrency,
      date: copies.soldAt,
      sellerId: copies.userId,
    })
    .from(copies)
    .innerJoin(users, eq(users.id, copies.userId))
    .where(
      and(
        isSharedSaleBetween(dateRange),
        isUuidIn(copies.itemId, itemIds),
        isNull(users.suspendedAt),
      ),
    )
    .orderBy(copies.id);
  return rows.flatMap(({ itemId, sealed, quantity, salePrice, currency, date, sellerId }) => {
    if (salePrice === null || currency === null || date === null) {
      return [];
    }
    const grade: Grade = sealed ? 'new_sealed' : 'used';
    return {
      itemId,
      grade,
      amount: Number(salePrice) / quantity,
      currency,
      date,
      source: COMMUNITY_SOURCE,
      sellerId,
    };
  });
}

/** Returns the imported and the shared sales of the given items. */
export async function listSales(
  executor: QueryExecutor,
  itemIds: string[],
  dateRange: DateRange,
): Promise<Sale[]> {
  const importedSales = await listImportedSales(executor, itemIds, dateRange);
  return importedSales.concat(await listSharedSales(executor, itemIds, dateRange));
}
