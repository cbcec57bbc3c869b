import {
  boolean,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  smallint,
  varchar,
} from 'drizzle-orm/mysql-core';

import { binaryText, uuid } from '../../db/columns';
import { jsonText } from '../../db/jsonText';
import {
  MAX_NAME_LENGTH,
  MAX_NUMBER_LENGTH,
  MAX_SUBTHEMES_LENGTH,
  MAX_THEME_LENGTH,
  MAX_URL_LENGTH,
} from './limits';
import type { PackedContents } from './packedContents';
import { ITEM_TYPES } from './schemas';
import type { ColorVariant } from './schemas';

/** BrickLink, Brickset, LDraw and LEGO. */
export const EXTERNAL_SYSTEMS = ['BL', 'BS', 'LD', 'LE'] as const;
export type ExternalSystem = (typeof EXTERNAL_SYSTEMS)[number];

export const CATALOG_STATE_ID = 1;

/** One row. An import locks it and changes `version`, which running servers poll. */
export const catalogState = mysqlTable('catalog_state', {
  id: int().primaryKey(),
  version: uuid().notNull(),
});

/**
 * Rows are never deleted, because users' records refer to them. Contents are only read whole, so
 * they are a column: an import writes 110,000 rows instead of 1.6 million.
 */
export const catalogItems = mysqlTable('catalog_items', {
  /** Counts up from 0 without gaps, so it is also an array index in memory. */
  itemKey: int().primaryKey(),
  id: uuid().notNull().unique(),
  type: mysqlEnum(ITEM_TYPES).notNull(),
  number: varchar({ length: MAX_NUMBER_LENGTH }).notNull(),
  name: varchar({ length: MAX_NAME_LENGTH }).notNull(),
  theme: varchar({ length: MAX_THEME_LENGTH }),
  subthemes: varchar({ length: MAX_SUBTHEMES_LENGTH }),
  year: smallint(),
  pieces: int(),
  /** Null for a part, which takes the first image in `colorVariants`. */
  imageUrl: varchar({ length: MAX_URL_LENGTH }),
  isListed: boolean().notNull(),
  moldGroupKey: int(),
  contents: jsonText<PackedContents>(),
  colorVariants: jsonText<ColorVariant[]>(),
});

export const catalogColors = mysqlTable('catalog_colors', {
  id: int().primaryKey(),
  name: varchar({ length: MAX_NAME_LENGTH }).notNull(),
  rgb: varchar({ length: 6 }).notNull(),
  isTransparent: boolean().notNull(),
});

export const catalogBagCodes = mysqlTable('catalog_bag_codes', {
  code: binaryText({ length: MAX_NUMBER_LENGTH }).primaryKey(),
  itemId: uuid().notNull(),
  boxedSetId: uuid(),
  seriesNumber: varchar({ length: MAX_NUMBER_LENGTH }).notNull(),
  seriesName: varchar({ length: MAX_NAME_LENGTH }).notNull(),
  isConfirmed: boolean().notNull(),
});

function createExternalColumns() {
  return {
    externalSystem: mysqlEnum(EXTERNAL_SYSTEMS).notNull(),
    externalId: varchar({ length: MAX_NUMBER_LENGTH }).notNull(),
    isImportId: boolean().notNull(),
    isExportId: boolean().notNull(),
  };
}

export const catalogItemMappings = mysqlTable(
  'catalog_item_mappings',
  {
    ...createExternalColumns(),
    itemId: uuid().notNull(),
    itemType: mysqlEnum(ITEM_TYPES).notNull(),
  },
  (table) => [
    primaryKey({
      name: 'catalog_item_mappings_pk',
      columns: [table.externalSystem, table.externalId, table.itemId],
    }),
    index('catalog_item_mappings_item').on(table.itemId),
  ],
);

export const catalogColorMappings = mysqlTable(
  'catalog_color_mappings',
  {
    ...createExternalColumns(),
    colorId: int().notNull(),
    externalNames: jsonText<string[]>().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'catalog_color_mappings_pk',
      columns: [table.externalSystem, table.externalId, table.colorId],
    }),
  ],
);

export const catalogElements = mysqlTable(
  'catalog_elements',
  {
    elementId: varchar({ length: MAX_NUMBER_LENGTH }).primaryKey(),
    itemId: uuid().notNull(),
    colorId: int().notNull(),
    designId: varchar({ length: MAX_NUMBER_LENGTH }),
  },
  (table) => [index('catalog_elements_design').on(table.designId)],
);
