import type { ZodError } from 'zod';

import type { ErrorCode } from './errorCodes';

const MAX_REPORTED_FIELD_COUNT = 20;

/** An expected failure. Its code, message and fields are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export function createValidationError(error: ZodError): ApiError {
  const entries = error.issues
    .slice(0, MAX_REPORTED_FIELD_COUNT)
    .map((issue) => [issue.path.join('.') || 'body', issue.message] as const);
  const message = entries.map(([field, problem]) => `${field}: ${problem}`).join('; ');
  return new ApiError('invalid_request', message, Object.fromEntries(entries));
}
