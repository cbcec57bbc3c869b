import { z } from '@hono/zod-openapi';

import { currencyCodeSchema, dateSchema, moneySchema, uuidSchema } from '../../http/schemas';
import { itemSummarySchema } from '../catalog/schemas';
import { MAX_PHOTO_COUNT } from '../media/limits';
import { mediaFileSchema } from '../media/schemas';
import { recordHeaderSchema, writeHeaderSchema } from '../sync/schemas';
import {
  MAX_LOCATION_LENGTH,
  MAX_LOT_QUANTITY,
  MAX_MISSING_PART_ROW_COUNT,
  MAX_MISSING_PARTS_NOTE_LENGTH,
  MAX_NOTES_LENGTH,
} from './limits';
import { BOX_CONDITIONS, COMPLETENESS_VALUES } from './tables';

const quantitySchema = z.int().min(1).max(MAX_LOT_QUANTITY);

const missingPartSchema = z
  .object({ itemId: uuidSchema, colorId: z.int().nullable(), quantity: quantitySchema })
  .openapi('MissingPart');

/** Every field of a copy that a device writes. A null condition field was not recorded. */
export const copyFieldsSchema = z.object({
  itemId: uuidSchema,
  colorId: z.int().nullable(),
  quantity: quantitySchema,
  sealed: z.boolean(),
  boxCondition: z.enum(BOX_CONDITIONS).nullable(),
  instructionsPresent: z.boolean().nullable(),
  completeness: z.enum(COMPLETENESS_VALUES),
  missingPartsNote: z.string().max(MAX_MISSING_PARTS_NOTE_LENGTH).nullable(),
  missingParts: z.array(missingPartSchema).max(MAX_MISSING_PART_ROW_COUNT),
  wearGrade: z.int().min(1).max(5).nullable(),
  yellowing: z.boolean().nullable(),
  stickersApplied: z.boolean().nullable(),
  isKeptBuilt: z.boolean(),
  purchasePrice: moneySchema.nullable(),
  purchaseCurrency: currencyCodeSchema.nullable(),
  purchaseDate: dateSchema.nullable(),
  location: z.string().max(MAX_LOCATION_LENGTH).nullable(),
  notes: z.string().max(MAX_NOTES_LENGTH),
  soldAt: dateSchema.nullable(),
  salePrice: moneySchema.nullable(),
  saleCurrency: currencyCodeSchema.nullable(),
  isSaleShared: z.boolean(),
  photoIds: z.array(uuidSchema).max(MAX_PHOTO_COUNT),
});

export const copyInputSchema = writeHeaderSchema
  .extend(copyFieldsSchema.partial().shape)
  .openapi('CopyInput');

export const copySchema = recordHeaderSchema
  .extend({
    ...copyFieldsSchema.shape,
    item: itemSummarySchema,
    missingPartItems: z.array(itemSummarySchema),
    photos: z.array(mediaFileSchema),
  })
  .openapi('Copy');

export type CopyFields = z.infer<typeof copyFieldsSchema>;
export type CopyInput = z.infer<typeof copyInputSchema>;
export type Copy = z.infer<typeof copySchema>;
