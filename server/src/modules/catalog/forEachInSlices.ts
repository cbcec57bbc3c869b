import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const MAX_SLICE_DURATION_MS = 5;

/** Visits every value, and yields to the event loop often enough that requests are not delayed. */
export async function forEachInSlices<Value>(
  values: Iterable<Value>,
  visitValue: (value: Value, index: number) => void,
): Promise<void> {
  let sliceStartMs = performance.now();
  let index = 0;
  for (const value of values) {
    visitValue(value, index);
    index += 1;
    if (performance.now() - sliceStartMs > MAX_SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
  }
}
