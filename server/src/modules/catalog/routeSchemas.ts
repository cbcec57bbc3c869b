import { z } from '@hono/zod-openapi';

import { valueRangeSchema } from '../valuation/schemas';
import { MAX_QUERY_LENGTH, MAX_THEME_LENGTH } from './limits';
import {
  bagCodeSchema,
  catalogSortSchema,
  colorSchema,
  colorVariantSchema,
  itemSummarySchema,
  itemTypeSchema,
  seriesSchema,
} from './schemas';

export const cursorQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,7}$/, 'cursor must be the nextCursor of an earlier page')
    .optional(),
});

export const searchQuerySchema = cursorQuerySchema.extend({
  q: z.string().max(MAX_QUERY_LENGTH).optional(),
  type: itemTypeSchema.optional(),
  theme: z.string().max(MAX_THEME_LENGTH).optional(),
  year: z
    .string()
    .regex(/^\d{4}(-\d{4})?$/, 'year must be a year (2022) or a range (2019-2023)')
    .optional(),
  sort: catalogSortSchema.optional(),
});

const pageFields = { nextCursor: z.string().nullable(), totalCount: z.int() };

export const catalogPageSchema = z
  .object({ items: z.array(itemSummarySchema), ...pageFields })
  .openapi('CatalogPage');

const appearanceSchema = z
  .object({ item: itemSummarySchema, quantity: z.int() })
  .openapi('Appearance');

export const appearancePageSchema = z
  .object({ items: z.array(appearanceSchema), ...pageFields })
  .openapi('AppearancePage');

const contentRowSchema = z
  .object({
    item: itemSummarySchema,
    colorId: z.int().nullable(),
    quantity: z.int(),
    isSpare: z.boolean(),
    imageUrl: z.string().nullable(),
  })
  .openapi('ContentRow');

export const catalogItemSchema = z
  .object({
    ...itemSummarySchema.shape,
    bagCodes: z.array(z.string()),
    series: z.object(seriesSchema.shape).nullable(),
    counterparts: z.array(itemSummarySchema).openapi({
      description: "A collectable figure's boxed sets, or a boxed set's figure",
    }),
    colorVariants: z.array(colorVariantSchema).openapi({
      description: 'The colors that a part is known in, most common first',
    }),
    contents: z.array(contentRowSchema),
    appearances: appearancePageSchema,
    valueRanges: z.array(valueRangeSchema),
  })
  .openapi('CatalogItem');

export const bagCodeEntrySchema = bagCodeSchema
  .extend({ valueRanges: z.array(valueRangeSchema) })
  .openapi('BagCodeEntry');

export const bagCodeTableSchema = z
  .object({ items: z.array(bagCodeEntrySchema) })
  .openapi('BagCodeTable');

export const colorListSchema = z.object({ items: z.array(colorSchema) }).openapi('ColorList');

const themeFacetSchema = z.object({ name: z.string(), itemCount: z.int() }).openapi('ThemeFacet');

export const catalogFacetsSchema = z
  .object({
    themes: z.array(themeFacetSchema),
    minYear: z.int().nullable(),
    maxYear: z.int().nullable(),
  })
  .openapi('CatalogFacets');

export const setIndexPageSchema = z
  .object({
    ids: z.array(z.uuid()),
    numbers: z.array(z.string()),
    names: z.array(z.string()),
    themes: z.array(z.string().nullable()),
    years: z.array(z.int().nullable()),
    pieceCounts: z.array(z.int().nullable()),
    nextCursor: z.string().nullable(),
  })
  .openapi('SetIndexPage', {
    description: 'Sets in relevance order, as arrays of equal length with one element per set',
  });

export type CatalogItem = z.infer<typeof catalogItemSchema>;
export type AppearancePage = z.infer<typeof appearancePageSchema>;
export type CatalogFacets = z.infer<typeof catalogFacetsSchema>;
export type SetIndexPage = z.infer<typeof setIndexPageSchema>;
