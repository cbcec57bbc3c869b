import { z } from '@hono/zod-openapi';

export const ITEM_TYPES = ['set', 'minifig', 'part'] as const;

export const itemTypeSchema = z.enum(ITEM_TYPES).openapi('ItemType');

export const itemSummarySchema = z
  .object({
    id: z.uuid(),
    type: itemTypeSchema,
    number: z.string(),
    name: z.string(),
    theme: z.string().nullable(),
    year: z.int().nullable(),
    pieces: z.int().nullable(),
    imageUrl: z.string().nullable(),
  })
  .openapi('ItemSummary');

export const colorSchema = z
  .object({
    id: z.int(),
    name: z.string(),
    rgb: z.string().openapi({ description: 'Six hexadecimal digits, without "#"' }),
    isTransparent: z.boolean(),
  })
  .openapi('Color');

export const colorVariantSchema = z
  .object({ colorId: z.int(), imageUrl: z.string().nullable() })
  .openapi('ColorVariant');

export const seriesSchema = z.object({ number: z.string(), name: z.string() }).openapi('Series');

export const bagCodeSchema = z.object({
  code: z.string(),
  item: itemSummarySchema,
  /** The set that holds `item`; null when `item` is that set, as for a vehicle. */
  boxedSet: z.object(itemSummarySchema.shape).nullable(),
  series: seriesSchema,
  isConfirmed: z.boolean(),
});

export const catalogSortSchema = z
  .enum(['relevance', 'newest', 'oldest', 'pieces', 'name'])
  .openapi('CatalogSort');

export type ItemType = z.infer<typeof itemTypeSchema>;
export type ItemSummary = z.infer<typeof itemSummarySchema>;
export type Color = z.infer<typeof colorSchema>;
export type ColorVariant = z.infer<typeof colorVariantSchema>;
export type BagCode = z.infer<typeof bagCodeSchema>;
export type CatalogSort = z.infer<typeof catalogSortSchema>;
