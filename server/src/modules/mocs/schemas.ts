import { z } from '@hono/zod-openapi';

import { instantSchema, uuidSchema } from '../../http/schemas';
import { itemSummarySchema } from '../catalog/schemas';
import { MAX_INSTRUCTION_COUNT, MAX_PHOTO_COUNT } from '../media/limits';
import { mediaFileSchema } from '../media/schemas';
import { recordHeaderSchema, writeHeaderSchema } from '../sync/schemas';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_PART_QUANTITY,
  MAX_PART_ROW_COUNT,
  MAX_TITLE_LENGTH,
} from './limits';
import { VISIBILITIES } from './tables';

const partFields = {
  partItemId: uuidSchema,
  colorId: z.int(),
  quantity: z.int().min(1).max(MAX_PART_QUANTITY),
};

const mocPartInputSchema = z.object(partFields).openapi('MocPartInput');

export const mocPartSchema = z
  .object({ ...partFields, item: itemSummarySchema })
  .openapi('MocPart');

const mocFieldsSchema = z.object({
  title: z.string().min(1).max(MAX_TITLE_LENGTH).regex(/\S/, 'must not be blank'),
  description: z.string().max(MAX_DESCRIPTION_LENGTH),
  visibility: z.enum(VISIBILITIES),
  visibilityUpdatedAt: instantSchema,
  parts: z.array(mocPartInputSchema).max(MAX_PART_ROW_COUNT),
  photoIds: z.array(uuidSchema).max(MAX_PHOTO_COUNT),
  instructionIds: z.array(uuidSchema).max(MAX_INSTRUCTION_COUNT),
});

export const mocInputSchema = writeHeaderSchema
  .extend(mocFieldsSchema.partial().shape)
  .openapi('MocInput');

export const mocSchema = recordHeaderSchema
  .extend({
    ...mocFieldsSchema.shape,
    parts: z.array(mocPartSchema),
    publishedAt: instantSchema.nullable(),
    takenDownAt: instantSchema.nullable(),
    photos: z.array(mediaFileSchema),
    instructions: z.array(mediaFileSchema),
  })
  .openapi('Moc');

export type MocPart = z.infer<typeof mocPartSchema>;
export type MocInput = z.infer<typeof mocInputSchema>;
export type Moc = z.infer<typeof mocSchema>;
