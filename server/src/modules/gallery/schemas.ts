import { z } from '@hono/zod-openapi';

import { createPageSchema, instantSchema, uuidSchema } from '../../http/schemas';
import { mediaFileSchema } from '../media/schemas';
import { mocPartSchema } from '../mocs/schemas';
import { VISIBILITIES } from '../mocs/tables';

const MAX_QUERY_LENGTH = 200;
const MAX_CURSOR_LENGTH = 200;

export const mocParamsSchema = z.object({ id: uuidSchema });

export const galleryQuerySchema = z.object({
  q: z.string().max(MAX_QUERY_LENGTH).optional(),
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
});

const builderSchema = z.object({ id: uuidSchema, displayName: z.string() }).openapi('Builder');

const galleryItemSchema = z
  .object({
    id: uuidSchema,
    title: z.string(),
    builder: builderSchema,
    partCount: z.int(),
    publishedAt: instantSchema,
    coverPhoto: mediaFileSchema,
  })
  .openapi('GalleryItem');

export type GalleryItem = z.infer<typeof galleryItemSchema>;

export const galleryPageSchema = createPageSchema(galleryItemSchema).openapi('GalleryPage');

export type GalleryPage = z.infer<typeof galleryPageSchema>;

export const mocDetailSchema = z
  .object({
    id: uuidSchema,
    title: z.string(),
    description: z.string(),
    visibility: z.enum(VISIBILITIES),
    publishedAt: instantSchema.nullable(),
    takenDownAt: instantSchema.nullable(),
    builder: builderSchema,
    isBuilderBlocked: z.boolean(),
    /** Null unless the MOC is public. */
    shareUrl: z.string().nullable(),
    partCount: z.int(),
    parts: z.array(mocPartSchema),
    photos: z.array(mediaFileSchema),
    instructions: z.array(mediaFileSchema),
  })
  .openapi('MocDetail');
