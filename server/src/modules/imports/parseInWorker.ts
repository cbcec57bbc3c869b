import { ApiError } from '../../http/ApiError';
import type { ErrorCode } from '../../http/errorCodes';
import { createWorkerPool } from '../../jobs/workerPool';
import type { ImportFailureCause } from './ImportFileError';
import { MAX_PARSE_HEAP_MEGABYTES, PARSE_TIMEOUT_MS } from './limits';
import type { ParseFailure, SerializedFile } from './parseImport.worker';
import type { ParseRequest } from './parseImportFile';

const MAX_THREAD_COUNT = 2;

const ERROR_CODES_BY_CAUSE: Partial<Record<ImportFailureCause, ErrorCode>> = {
  too_many_rows: 'too_many_rows',
  too_many_copies: 'record_limit_reached',
};

const workerPool = createWorkerPool<ParseRequest, SerializedFile | ParseFailure>(
  'parseImport',
  MAX_THREAD_COUNT,
  { maxOldGenerationSizeMb: MAX_PARSE_HEAP_MEGABYTES },
);

/** Moves `request.bytes` to the worker, which leaves it empty for the caller. */
export async function parseInWorker(request: ParseRequest): Promise<SerializedFile> {
  const result = await workerPool
    .run(request, {
      signal: AbortSignal.timeout(PARSE_TIMEOUT_MS),
      transferList: [request.bytes.buffer],
    })
    .catch(describeExhaustion);
  if (!('failureCause' in result)) {
    return result;
  }
  const { failureCause, message, lineNumber } = result;
  throw new ApiError(ERROR_CODES_BY_CAUSE[failureCause] ?? 'file_unreadable', message, {
    cause: failureCause,
    ...(lineNumber !== null && { lineNumber: String(lineNumber) }),
  });
}

function describeExhaustion(error: NodeJS.ErrnoException): ParseFailure {
  if (error.name !== 'AbortError' && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') {
    throw error;
  }
  return {
    failureCause: 'too_complex',
    message: `parsing exceeds PARSE_TIMEOUT_MS (${PARSE_TIMEOUT_MS}) or MAX_PARSE_HEAP_MEGABYTES (${MAX_PARSE_HEAP_MEGABYTES})`,
    lineNumber: null,
  };
}
