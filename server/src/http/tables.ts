import { bigint, int, mysqlTable, varchar } from 'drizzle-orm/mysql-core';

/** Read and written by rate-limiter-flexible, which fixes the columns and their order. */
export const rateLimits = mysqlTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: int().notNull().default(0),
  expire: bigint({ mode: 'number', unsigned: true }),
});
