import { on } from 'node:events';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { MessageChannel, type MessagePort } from 'node:worker_threads';

import { ApiError } from '../../http/ApiError';
import type { ErrorCode } from '../../http/errorCodes';
import { createWorkerPool } from '../../jobs/workerPool';
import type { ImportFailureCause } from './ImportFileError';
import { MAX_PARSE_HEAP_MEGABYTES, PARSE_TIMEOUT_MS } from './limits';
import type { ParseFailure, ParseTask } from './parseImport.worker';
import type { ImportSummary, ParseRequest, RowBatch } from './parseImportFile';

type BatchVisitor = (batch: RowBatch) => Promise<void>;

const MAX_THREAD_COUNT = 2;

const ERROR_CODES_BY_CAUSE: Partial<Record<ImportFailureCause, ErrorCode>> = {
  too_many_rows: 'too_many_rows',
  too_many_copies: 'record_limit_reached',
};

const workerPool = createWorkerPool<ParseTask, ImportSummary | ParseFailure>(
  'parseImport',
  MAX_THREAD_COUNT,
  { maxOldGenerationSizeMb: MAX_PARSE_HEAP_MEGABYTES },
);

/**
 * Calls `visitBatch` for one batch at a time while the worker reads the next ones.
 * `request.bytes` moves to the worker and is empty afterwards.
 */
export async function parseInWorker(
  request: ParseRequest,
  visitBatch: BatchVisitor,
): Promise<ImportSummary> {
  const { port1: receivingPort, port2: batchPort } = new MessageChannel();
  try {
    const [summary] = await Promise.all([
      runParseTask({ ...request, batchPort }),
      receiveBatches(receivingPort, visitBatch),
    ]);
    return summary;
  } finally {
    receivingPort.close();
  }
}

async function receiveBatches(port: MessagePort, visitBatch: BatchVisitor): Promise<void> {
  for await (const [batchJson] of on(port, 'message', { close: ['close'] })) {
    if (batchJson === null) {
      return;
    }
    await visitBatch(JSON.parse(batchJson));
    await yieldToEventLoop();
  }
}

async function runParseTask(task: ParseTask): Promise<ImportSummary> {
  const result = await workerPool
    .run(task, {
      signal: AbortSignal.timeout(PARSE_TIMEOUT_MS),
      transferList: [task.bytes.buffer, task.batchPort],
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
