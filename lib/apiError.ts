import { AxiosError, isAxiosError } from 'axios';

import type { ErrorResponse } from '@/redux/api/generated/studshelfApi';

type ServerError = ErrorResponse['error'];

export type ApiErrorCode = ServerError['code'] | 'network_error' | 'timeout' | 'unknown_error';

/** A serializable description of a failed request. `status` is null when no response arrived. */
export interface ApiError {
  status: number | null;
  code: ApiErrorCode;
  fields?: ServerError['fields'];
}

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

/** Accepts an axios error, an RTK Query error or any thrown value. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
    return isApiError(error) ? error : { status: null, code: 'unknown_error' };
  }
  if (!error.response) {
    return {
      status: null,
      code: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error',
    };
  }
  // A proxy's error page has no error body.
  const serverError = error.response.data?.error;
  return {
    status: error.response.status,
    code: serverError?.code ?? 'unknown_error',
    fields: serverError?.fields,
  };
}

/** True when repeating the same request later can succeed. */
export function isTransientError({ status }: ApiError): boolean {
  return status === null || status === 429 || status >= 500;
}
