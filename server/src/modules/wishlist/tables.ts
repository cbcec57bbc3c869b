import { index, mysqlTable, varchar } from 'drizzle-orm/mysql-core';

import { instant, uuid } from '../../db/columns';
import { users } from '../auth/tables';
import { MAX_NOTES_LENGTH } from '../copies/limits';

export const wishlistEntries = mysqlTable(
  'wishlist_entries',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    itemId: uuid().notNull(),
    notes: varchar({ length: MAX_NOTES_LENGTH }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('wishlist_entries_user_item').on(table.userId, table.itemId)],
);

export type WishlistEntryRow = typeof wishlistEntries.$inferSelect;
