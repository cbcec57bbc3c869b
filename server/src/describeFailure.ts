import { getErrorCode, getRootCause, isTransientError } from './db/errors';

const ACCESS_ERROR_PATTERN = /^ER_(DB)?ACCESS_DENIED/;
const SCHEMA_ERROR_CODES = new Set(['ER_BAD_DB_ERROR', 'ER_NO_SUCH_TABLE']);

/** Words a fatal error for the operator's terminal. */
export function describeFailure(error: unknown): string {
  const code = getErrorCode(error) ?? '';
  const isQueryError = error instanceof Error && 'query' in error;
  const reportedError = isQueryError ? getRootCause(error) : error;
  const message = reportedError instanceof Error ? reportedError.message : String(reportedError);

  if (SCHEMA_ERROR_CODES.has(code)) {
    return `${message}. Run "npm run cli -- db migrate" first.`;
  }
  if (isTransientError(error) || ACCESS_ERROR_PATTERN.test(code)) {
    return `Cannot use the MySQL server that DATABASE_URL names: ${message || code}`;
  }
  return message;
}
