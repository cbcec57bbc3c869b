import { z } from '@hono/zod-openapi';

import { uuidSchema } from '../../http/schemas';
import { itemSummarySchema } from '../catalog/schemas';
import { MAX_NOTES_LENGTH } from '../copies/limits';
import { recordHeaderSchema, writeHeaderSchema } from '../sync/schemas';

const wishlistFieldsSchema = z.object({
  itemId: uuidSchema,
  notes: z.string().max(MAX_NOTES_LENGTH),
});

export const wishlistEntryInputSchema = writeHeaderSchema
  .extend(wishlistFieldsSchema.partial().shape)
  .openapi('WishlistEntryInput');

export const wishlistEntrySchema = recordHeaderSchema
  .extend({ ...wishlistFieldsSchema.shape, item: itemSummarySchema })
  .openapi('WishlistEntry');

export type WishlistEntryInput = z.infer<typeof wishlistEntryInputSchema>;
export type WishlistEntry = z.infer<typeof wishlistEntrySchema>;
