import type { z } from '@hono/zod-openapi';

import { errorResponseSchema } from './schemas';

export function describeJsonBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
) {
  return { description, content: { 'application/json': { schema } } };
}

/** Spread into every route's `responses`. Handlers report an error by throwing an ApiError. */
export const ERROR_RESPONSES = {
  default: describeJsonResponse(errorResponseSchema, 'An error'),
};
