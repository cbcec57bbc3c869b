export const MAX_PUSH_RECORD_COUNT = 200;
export const MAX_PULL_RECORD_COUNT = 1000;
export const MAX_PULL_BYTES = 1_000_000;
export const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;
/** For each user and record type. Only the deletion of a record that was never pushed is refused. */
export const MAX_TOMBSTONE_COUNT = 1_000_000;
