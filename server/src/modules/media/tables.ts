import { bigint, index, mysqlEnum, mysqlTable, primaryKey, smallint } from 'drizzle-orm/mysql-core';

import { binaryText, instant, uuid } from '../../db/columns';
import { users } from '../auth/tables';
import { MEDIA_KINDS, MEDIA_ROLES, OWNER_TYPES } from './schemas';

const objectKey = () => binaryText({ length: 64 });

/** A file can arrive before its owner, so a query by `ownerId` must also match `userId`. */
export const mediaFiles = mysqlTable(
  'media_files',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    ownerType: mysqlEnum(OWNER_TYPES).notNull(),
    ownerId: uuid().notNull(),
    mediaRole: mysqlEnum(MEDIA_ROLES).notNull(),
    /** The user's syncVersion at upload, which gives the upload order. */
    syncVersion: bigint({ mode: 'number', unsigned: true }).notNull(),
    objectKey: objectKey().notNull(),
    kind: mysqlEnum(MEDIA_KINDS).notNull(),
    sizeBytes: bigint({ mode: 'number', unsigned: true }).notNull(),
    width: smallint(),
    height: smallint(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('media_files_by_owner').on(
      table.ownerId,
      table.userId,
      table.ownerType,
      table.mediaRole,
      table.syncVersion,
    ),
    index('media_files_by_user').on(table.userId, table.sizeBytes),
  ],
);

export type MediaFileRow = typeof mediaFiles.$inferSelect;

/** Stops a delayed or repeated upload from restoring a deleted file. */
export const deletedMediaFiles = mysqlTable(
  'deleted_media_files',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** Objects that storage may hold but no file refers to. A null `deleteAfter` is due at once. */
export const mediaDeletionQueue = mysqlTable(
  'media_deletion_queue',
  { objectKey: objectKey().primaryKey(), deleteAfter: instant() },
  (table) => [index('media_deletion_queue_by_time').on(table.deleteAfter)],
);
