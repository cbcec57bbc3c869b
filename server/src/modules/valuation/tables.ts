import {
  char,
  date,
  decimal,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  varchar,
} from 'drizzle-orm/mysql-core';

import { instant, uuid } from '../../db/columns';
import { jsonText } from '../../db/jsonText';
import { GRADES, MAX_SOURCE_LENGTH } from './sales';
import type { GradeRange } from './schemas';

export const exchangeRates = mysqlTable(
  'exchange_rates',
  {
    currency: char({ length: 3 }).notNull(),
    rateDate: date({ mode: 'string' }).notNull(),
    unitsPerEuro: decimal({ precision: 20, scale: 10 }).notNull(),
  },
  (table) => [
    primaryKey({ name: 'exchange_rates_key', columns: [table.currency, table.rateDate] }),
  ],
);

/** The highest id tells a running server whether the rates that it has cached are current. */
export const exchangeRateImports = mysqlTable('exchange_rate_imports', {
  id: int().autoincrement().primaryKey(),
  importedAt: instant().notNull(),
});

/** Imported sales. Shared sales are read from the copies that they belong to. */
export const saleObservations = mysqlTable(
  'sale_observations',
  {
    id: uuid().notNull(),
    itemId: uuid().notNull(),
    grade: mysqlEnum(GRADES).notNull(),
    price: decimal({ precision: 14, scale: 4 }).notNull(),
    currency: char({ length: 3 }).notNull(),
    soldAt: date({ mode: 'string' }).notNull(),
    source: varchar({ length: MAX_SOURCE_LENGTH }).notNull(),
  },
  // This key stores an item's sales together and in date order, which is how they are read.
  (table) => [
    primaryKey({ name: 'sale_observations_key', columns: [table.itemId, table.soldAt, table.id] }),
  ],
);

/** One row for each item that has sales, in each display currency. */
export const valueRanges = mysqlTable(
  'value_ranges',
  {
    itemId: uuid().notNull(),
    currency: char({ length: 3 }).notNull(),
    /** Both grades are always read together, and one row halves that work. */
    gradeRanges: jsonText<GradeRange[]>().notNull(),
  },
  // Currency first, so that the pages of the currencies in use fit in MySQL's buffer pool.
  (table) => [primaryKey({ name: 'value_ranges_key', columns: [table.currency, table.itemId] })],
);

/** At most one row: the computation that produced the rows of value_ranges. */
export const valueComputations = mysqlTable('value_computations', {
  computedAt: instant().primaryKey(),
});
