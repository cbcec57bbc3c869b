import { ApiError } from '../../http/ApiError';
import { MAX_CLOCK_SKEW_MS } from './limits';

/** A timestamp far in the future would win every conflict until that time. */
export function assertNoClockSkew(fieldName: string, timestamp: Date, now: Date): void {
  if (timestamp.getTime() - now.getTime() > MAX_CLOCK_SKEW_MS) {
    throw new ApiError(
      'clock_skew',
      `${fieldName} ${timestamp.toISOString()} is more than ${MAX_CLOCK_SKEW_MS} ms after serverTime`,
    );
  }
}
