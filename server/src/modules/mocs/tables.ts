import { index, int, mysqlEnum, mysqlTable, varchar } from 'drizzle-orm/mysql-core';

import { instant, uuid } from '../../db/columns';
import { jsonText } from '../../db/jsonText';
import { users } from '../auth/tables';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from './limits';

export const VISIBILITIES = ['private', 'published'] as const;

export interface StoredMocPart {
  partItemId: string;
  colorId: number;
  quantity: number;
}

export const mocs = mysqlTable(
  'mocs',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: varchar({ length: MAX_TITLE_LENGTH }).notNull(),
    description: varchar({ length: MAX_DESCRIPTION_LENGTH }).notNull(),
    visibility: mysqlEnum(VISIBILITIES).notNull(),
    visibilityUpdatedAt: instant().notNull(),
    /** The first publication. Unpublishing keeps it. */
    publishedAt: instant(),
    /** The sum of the quantities in `parts`. */
    partCount: int().notNull(),
    parts: jsonText<StoredMocPart[]>().notNull(),
    photoIds: jsonText<string[]>().notNull(),
    instructionIds: jsonText<string[]>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('mocs_gallery').on(table.visibility, table.publishedAt, table.id)],
);

export type MocRow = typeof mocs.$inferSelect;
