import {
  index,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  unique,
  varchar,
} from 'drizzle-orm/mysql-core';

import { instant, uuid } from '../../db/columns';
import { users } from '../auth/tables';
import { mocs } from '../mocs/tables';
import { MAX_REPORT_DETAILS_LENGTH, REPORT_REASONS } from './schemas';

const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const abuseReports = mysqlTable(
  'abuse_reports',
  {
    id: int({ unsigned: true }).autoincrement().primaryKey(),
    mocId: uuid()
      .notNull()
      .references(() => mocs.id, { onDelete: 'cascade' }),
    reporterId: userReference(),
    reason: mysqlEnum(REPORT_REASONS).notNull(),
    details: varchar({ length: MAX_REPORT_DETAILS_LENGTH }).notNull(),
    reportedAt: instant().notNull(),
    resolvedAt: instant(),
  },
  (table) => [
    unique('abuse_reports_by_moc').on(table.mocId, table.reporterId),
    index('abuse_reports_by_resolution').on(table.resolvedAt, table.reportedAt),
  ],
);

export const blockedUsers = mysqlTable(
  'blocked_users',
  { userId: userReference(), blockedUserId: userReference(), blockedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.blockedUserId] })],
);

/** Has no foreign key to `mocs`, so that deleting and restoring a MOC does not lift a take-down. */
export const mocTakedowns = mysqlTable('moc_takedowns', {
  mocId: uuid().primaryKey(),
  userId: userReference(),
  takenDownAt: instant().notNull(),
});
