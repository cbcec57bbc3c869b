import { z } from 'zod';

import { ApiError, createValidationError } from '../../http/ApiError';
import { assertNoClockSkew } from './assertNoClockSkew';
import { writeHeaderSchema, type WriteHeader } from './schemas';

export type ParsedWrite<Input> = { id: string; updatedAt: Date } & (
  { deletedAt: Date } | { deletedAt: null; input: Input }
);

const sentIdSchema = z.object({ id: z.string() });

function parseOrThrow<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw createValidationError(result.error);
  }
  return result.data;
}

/** Returns the id as the device spelled it, or an empty string for a record that has none. */
export function getSentId(sentRecord: unknown): string {
  return sentIdSchema.safeParse(sentRecord).data?.id ?? '';
}

/** Returns the error instead of throwing it, because one invalid record never fails the others. */
export function parseWrite<Input extends WriteHeader>(
  sentRecord: unknown,
  inputSchema: z.ZodType<Input>,
  now: Date,
): ParsedWrite<Input> | ApiError {
  try {
    const { id, deletedAt, ...header } = parseOrThrow(writeHeaderSchema, sentRecord);
    const updatedAt = new Date(header.updatedAt);
    assertNoClockSkew('updatedAt', updatedAt, now);
    return deletedAt
      ? { id, updatedAt, deletedAt: new Date(deletedAt) }
      : { id, updatedAt, deletedAt: null, input: parseOrThrow(inputSchema, sentRecord) };
  } catch (error) {
    return expectApiError(error);
  }
}

/** Rethrows anything else, which must fail the whole request. */
export function expectApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  throw error;
}
