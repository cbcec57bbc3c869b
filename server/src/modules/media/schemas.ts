import { z } from '@hono/zod-openapi';

import { uuidSchema } from '../../http/schemas';

export const OWNER_TYPES = ['copy', 'moc'] as const;
export const MEDIA_ROLES = ['photo', 'instruction'] as const;
export const MEDIA_KINDS = ['image', 'pdf'] as const;

export type OwnerType = (typeof OWNER_TYPES)[number];
export type MediaRole = (typeof MEDIA_ROLES)[number];
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const mediaFileSchema = z
  .object({
    id: uuidSchema,
    storageKey: uuidSchema,
    kind: z.enum(MEDIA_KINDS),
    sizeBytes: z.int(),
    width: z.int().nullable(),
    height: z.int().nullable(),
  })
  .openapi('MediaFile');

export type MediaFile = z.infer<typeof mediaFileSchema>;

export const uploadRequestSchema = z
  .object({
    id: uuidSchema,
    ownerType: z.enum(OWNER_TYPES),
    ownerId: uuidSchema,
    mediaRole: z.enum(MEDIA_ROLES),
    file: z.instanceof(File).openapi({ type: 'string', format: 'binary' }),
  })
  .refine(({ ownerType, mediaRole }) => ownerType === 'moc' || mediaRole === 'photo', {
    path: ['mediaRole'],
    error: 'must be photo when ownerType is copy',
  })
  .openapi('UploadRequest');

export const uploadResponseSchema = z.object({ storageKey: uuidSchema }).openapi('UploadResponse');

export const storageKeyParamsSchema = z.object({ key: uuidSchema });
export const mediaQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).optional() });
