const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 300_000;

/** `jitter`, from 0 to 1, keeps devices from returning all at once after an outage. */
export function getRetryDelay(consecutiveFailureCount: number, jitter: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (consecutiveFailureCount - 1), MAX_DELAY_MS);
  return delayMs * (1 - jitter / 2);
}
