import { isTransientError, toApiError } from '@/lib/apiError';

// A 401 ends the session, and the change goes out after the next sign-in.
const RETRYABLE_STATUSES = [401, 408];

/** True if the server refused the request itself, so that repeating it would not help. */
export function isRefusal(error: unknown): boolean {
  const apiError = toApiError(error);
  return !isTransientError(apiError) && !RETRYABLE_STATUSES.includes(apiError.status ?? 0);
}
