import type { MessagePort } from 'node:worker_threads';

import { ImportFileError } from './ImportFileError';
import { parseImportFile, type ImportSummary, type ParseRequest } from './parseImportFile';

export interface ParseTask extends ParseRequest {
  /** Receives each RowBatch as JSON, which is faster than a structured clone, and then null. */
  batchPort: MessagePort;
}

export type ParseFailure = Pick<ImportFileError, 'failureCause' | 'message' | 'lineNumber'>;

export default async function parseImport({
  batchPort,
  ...request
}: ParseTask): Promise<ImportSummary | ParseFailure> {
  try {
    return await parseImportFile(request, (batch) => batchPort.postMessage(JSON.stringify(batch)));
  } catch (error) {
    if (!(error instanceof ImportFileError)) {
      throw error;
    }
    const { failureCause, message, lineNumber } = error;
    return { failureCause, message, lineNumber };
  } finally {
    // An idle thread of the pool is blocked, so closing the port would not reach the receiver.
    batchPort.postMessage(null);
  }
}
