import { z } from '@hono/zod-openapi';

import { errorCodeSchema, instantSchema, uuidSchema } from '../../http/schemas';
import { MAX_PUSH_RECORD_COUNT } from './limits';

const MAX_CURSOR_LENGTH = 500;

/** What every pushed record has. With `deletedAt` it is a deletion, and other fields are ignored. */
export const writeHeaderSchema = z.object({
  id: uuidSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable().optional(),
  createdAt: instantSchema.optional(),
});

export const recordHeaderSchema = z.object({
  id: uuidSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: z.null().meta({ type: 'string', nullable: true, enum: [null] }),
});

const tombstoneSchema = z
  .object({ id: uuidSchema, updatedAt: instantSchema, deletedAt: instantSchema })
  .openapi('Tombstone');

const recordErrorSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .openapi('RecordError');

export const pullQuerySchema = z.object({ cursor: z.string().max(MAX_CURSOR_LENGTH).optional() });

export function createPushRequestSchema<Input extends z.ZodType>(inputSchema: Input) {
  return z.object({ records: z.array(inputSchema).max(MAX_PUSH_RECORD_COUNT) });
}

export function createPushResponseSchema(recordSchema: z.ZodType) {
  const resultSchema = z.object({
    id: z.string(),
    status: z.enum(['applied', 'superseded', 'rejected']),
    record: z.union([recordSchema, tombstoneSchema]).optional(),
    error: recordErrorSchema.optional(),
  });
  return z.object({ results: z.array(resultSchema), serverTime: instantSchema });
}

export function createPullResponseSchema(recordSchema: z.ZodType) {
  return z.object({
    records: z.array(z.union([recordSchema, tombstoneSchema])),
    cursor: z.string(),
    hasMore: z.boolean(),
    serverTime: instantSchema,
  });
}

export type WriteHeader = z.infer<typeof writeHeaderSchema>;
export type RecordHeader = z.infer<typeof recordHeaderSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type RecordError = z.infer<typeof recordErrorSchema>;
