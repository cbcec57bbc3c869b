import {
  boolean,
  char,
  date,
  decimal,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  tinyint,
  varchar,
} from 'drizzle-orm/mysql-core';

import { instant, uuid } from '../../db/columns';
import { jsonText } from '../../db/jsonText';
import { users } from '../auth/tables';
import { MAX_LOCATION_LENGTH, MAX_MISSING_PARTS_NOTE_LENGTH, MAX_NOTES_LENGTH } from './limits';

export const BOX_CONDITIONS = ['none', 'poor', 'fair', 'good', 'mint'] as const;
export const COMPLETENESS_VALUES = ['complete', 'incomplete', 'unknown'] as const;

export interface MissingPart {
  itemId: string;
  /** Null for a minifig or a set. */
  colorId: number | null;
  quantity: number;
}

const money = () => decimal({ precision: 12, scale: 2 });

export const copies = mysqlTable(
  'copies',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    itemId: uuid().notNull(),
    colorId: int(),
    quantity: int().notNull(),
    sealed: boolean().notNull(),
    boxCondition: mysqlEnum(BOX_CONDITIONS),
    instructionsPresent: boolean(),
    completeness: mysqlEnum(COMPLETENESS_VALUES).notNull(),
    missingPartsNote: varchar({ length: MAX_MISSING_PARTS_NOTE_LENGTH }),
    missingParts: jsonText<MissingPart[]>().notNull(),
    wearGrade: tinyint(),
    yellowing: boolean(),
    stickersApplied: boolean(),
    isKeptBuilt: boolean().notNull(),
    purchasePrice: money(),
    purchaseCurrency: char({ length: 3 }),
    purchaseDate: date({ mode: 'string' }),
    location: varchar({ length: MAX_LOCATION_LENGTH }),
    notes: varchar({ length: MAX_NOTES_LENGTH }).notNull(),
    soldAt: date({ mode: 'string' }),
    salePrice: money(),
    saleCurrency: char({ length: 3 }),
    isSaleShared: boolean().notNull(),
    photoIds: jsonText<string[]>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('copies_user_item').on(table.userId, table.itemId),
    index('copies_shared_sales').on(table.isSaleShared),
  ],
);

export type CopyRow = typeof copies.$inferSelect;
