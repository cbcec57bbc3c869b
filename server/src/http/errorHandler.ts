import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';

import { isDiskFullError, isTransientError } from '../db/errors';
import type { Logger } from '../logger';
import { ApiError } from './ApiError';
import { ERROR_STATUSES } from './errorCodes';
import type { AppEnv } from './router';

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('invalid_request', error.message);
  }
  if (isDiskFullError(error)) {
    return new ApiError('storage_full', 'the server has no disk space left; nothing was stored');
  }
  if (isTransientError(error)) {
    return new ApiError('service_unavailable', 'a backing service is unavailable; retry later');
  }
  return new ApiError('internal_error', 'unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorHandler<AppEnv> {
  return (error, context) => {
    const { code, message, fields } = convertToApiError(error);
    const { requestId } = context.var;
    const status = ERROR_STATUSES[code];
    if (status >= 500) {
      logger.error({ err: error, requestId }, 'request failed');
    }
    return context.json({ error: { code, message, requestId, fields } }, status);
  };
}
