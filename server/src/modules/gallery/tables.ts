import { index, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';

import { binaryText, instant, uuid } from '../../db/columns';
import { mocs } from '../mocs/tables';
import { MAX_TERM_LENGTH } from './searchTerms';

const MAX_BYTES_PER_CHARACTER = 4;

/**
 * An inverted index of every MOC that has ever been published. The primary key keeps each term's
 * MOCs in gallery order, so that a page of results needs no sort.
 */
export const mocSearchTerms = mysqlTable(
  'moc_search_terms',
  {
    term: binaryText({ length: MAX_TERM_LENGTH * MAX_BYTES_PER_CHARACTER }).notNull(),
    publishedAt: instant().notNull(),
    mocId: uuid()
      .notNull()
      .references(() => mocs.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.term, table.publishedAt, table.mocId] }),
    index('moc_search_terms_by_moc').on(table.mocId),
  ],
);
