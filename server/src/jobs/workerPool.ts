import path from 'node:path';
import type { ResourceLimits } from 'node:worker_threads';

import { Piscina } from 'piscina';

import { BUILD_DIRECTORY } from '../paths';

const IDLE_TIMEOUT_MS = 60_000;

/**
 * Creates a pool for the default export of `<workerName>.worker.ts`. Threads start on demand and
 * exit when idle, which returns their memory.
 */
export function createWorkerPool<Input, Output>(
  workerName: string,
  maxThreads: number,
  resourceLimits?: ResourceLimits,
) {
  return new Piscina<Input, Output>({
    filename: path.join(BUILD_DIRECTORY, `${workerName}.worker.js`),
    minThreads: 0,
    maxThreads,
    resourceLimits,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
}
