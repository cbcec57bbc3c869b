import { bigint, mysqlEnum, mysqlTable, varchar } from 'drizzle-orm/mysql-core';

import { binaryText, instant, uuid } from '../../db/columns';
import { DISPLAY_CURRENCIES } from '../../http/schemas';

export const users = mysqlTable('users', {
  id: uuid().primaryKey(),
  email: binaryText({ length: 254 }).notNull().unique(),
  passwordHash: varchar({ length: 255 }).notNull(),
  displayName: varchar({ length: 40 }).notNull(),
  displayCurrency: mysqlEnum(DISPLAY_CURRENCIES),
  /** Incremented first in every transaction that changes this user's synchronized records. */
  syncVersion: bigint({ mode: 'number', unsigned: true }).notNull().default(0),
  rulesAcceptedAt: instant(),
  suspendedAt: instant(),
  createdAt: instant().notNull(),
});

export type UserRow = typeof users.$inferSelect;

export const sessions = mysqlTable('sessions', {
  id: uuid().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  createdAt: instant().notNull(),
});

export const passwordResets = mysqlTable('password_resets', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeHash: binaryText({ length: 64 }).notNull(),
  expiresAt: instant().notNull(),
});

/** Lets a device that still holds a token learn that it must erase the account's data. */
export const deletedUsers = mysqlTable('deleted_users', {
  id: uuid().primaryKey(),
});
