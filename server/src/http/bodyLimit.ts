import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';

import { ApiError } from './ApiError';
import type { ErrorCode } from './errorCodes';

const MAX_JSON_BODY_BYTES = 4 * 1024 * 1024;
const UPLOAD_PATH_PATTERN = /^\/(media|imports\/\w+)$/;

export function limitBodySize(maxBytes: number, errorCode: ErrorCode) {
  return bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new ApiError(errorCode, `request body exceeds the limit of ${maxBytes} bytes`);
    },
  });
}

/** Limits every body except an upload's: those routes call limitBodySize after authentication. */
export function limitJsonBodySize() {
  const checkBodySize = limitBodySize(MAX_JSON_BODY_BYTES, 'body_too_large');
  return createMiddleware((context, next) => {
    const isExempt = context.req.method === 'GET' || UPLOAD_PATH_PATTERN.test(context.req.path);
    return isExempt ? next() : checkBodySize(context, next);
  });
}
