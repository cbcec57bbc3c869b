const CONNECTION_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
  'PROTOCOL_CONNECTION_LOST',
  'ER_CON_COUNT_ERROR',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_SERVER_SHUTDOWN',
]);
const DISK_FULL_ERROR_CODES = new Set(['ENOSPC', 'EDQUOT', 'ER_DISK_FULL', 'ER_RECORD_FILE_FULL']);

/** Drizzle wraps the driver's error, which holds the code, in its own. */
export function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? getRootCause(error.cause) : error;
}

export function getErrorCode(error: unknown): string | undefined {
  const cause = getRootCause(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : undefined;
}

export function isDuplicateKeyError(error: unknown): boolean {
  return getErrorCode(error) === 'ER_DUP_ENTRY';
}

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_ERROR_CODES.has(getErrorCode(error) ?? '');
}

/** True when repeating the request later can succeed. mysql2 marks a closed connection `fatal`. */
export function isTransientError(error: unknown): boolean {
  const cause = getRootCause(error);
  const isConnectionClosed = cause instanceof Error && 'fatal' in cause && cause.fatal === true;
  return isConnectionClosed || CONNECTION_ERROR_CODES.has(getErrorCode(error) ?? '');
}
