import { pino, type DestinationStream, type Logger } from 'pino';

import type { Config } from './config';
import { getErrorCode, getRootCause } from './db/errors';

export type { Logger };

/** Query errors quote their parameters, which hold users' text, so only their code is logged. */
function serializeError(error: unknown) {
  const cause = getRootCause(error);
  if (!(cause instanceof Error)) {
    return { message: String(cause) };
  }
  const stackFrames = cause.stack?.replace(cause.message, '').split('\n').slice(1);
  return {
    name: cause.name,
    code: getErrorCode(cause),
    message: 'sqlState' in cause ? undefined : cause.message,
    stackFrames: stackFrames?.map((frame) => frame.trim()),
  };
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
