import { toApiError, type ApiErrorCode } from '@/lib/apiError';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  network_error: "Couldn't connect. Check your connection and try again.",
  timeout: 'The server took too long to answer. Please try again.',
};

/** Returns the text that users see for an error code. */
export function getErrorCodeMessage(code: ApiErrorCode): string {
  return ERROR_MESSAGES[code] ?? DEFAULT_MESSAGE;
}

export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(toApiError(error).code);
}
