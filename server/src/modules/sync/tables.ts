import {
  bigint,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  tinyint,
} from 'drizzle-orm/mysql-core';

import { instant, uuid } from '../../db/columns';
import { users } from '../auth/tables';

const RECORD_TYPES = ['copy', 'moc', 'wishlistEntry'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/**
 * One row for each record and each tombstone. The content of a record is in the table of its type,
 * which therefore holds no deleted record.
 */
export const syncRecords = mysqlTable(
  'sync_records',
  {
    recordType: mysqlEnum(RECORD_TYPES).notNull(),
    id: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    syncVersion: bigint({ mode: 'number', unsigned: true }).notNull(),
    updatedAt: instant().notNull(),
    deletedAt: instant(),
    /** The content's size as JSON, so that a pull can end its page before loading any content. */
    contentBytes: int({ unsigned: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recordType, table.id] }),
    // The last three columns make the index cover pulls and record counts.
    index('sync_records_changes').on(
      table.userId,
      table.recordType,
      table.syncVersion,
      table.id,
      table.updatedAt,
      table.deletedAt,
      table.contentBytes,
    ),
  ],
);

export type SyncRecord = typeof syncRecords.$inferSelect;

/** Empty until the first `db reset-sync-epoch`, then one row. */
export const syncEpochs = mysqlTable('sync_epochs', {
  id: tinyint().primaryKey(),
  epoch: uuid().notNull(),
});
