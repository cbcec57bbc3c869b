import type { SyncMetadata } from '@/types/sync';

import type { SyncSession } from './syncSession';

/** Smaller changes are network latency, and storing them would cost a write for each response. */
const MIN_OFFSET_CHANGE_MS = 1000;

/** Returns the corrected current time, or 1 ms after the latest of `previousTimestamps`. */
export function createTimestamp(
  session: SyncSession,
  ...previousTimestamps: (string | undefined)[]
): string {
  const { clockOffsetMs } = session.getState().sync.metadata;
  const correctedTime = session.services.clock.getCurrentTime() + clockOffsetMs;
  const minimumTimes = previousTimestamps.map((timestamp) =>
    timestamp ? Date.parse(timestamp) + 1 : 0,
  );
  return new Date(Math.max(correctedTime, ...minimumTimes)).toISOString();
}

/** Returns the metadata with the offset from `serverTime`, or undefined if that is unchanged. */
export function updateClockOffset(
  session: SyncSession,
  serverTime: string,
): SyncMetadata | undefined {
  const { metadata } = session.getState().sync;
  const clockOffsetMs = Date.parse(serverTime) - session.services.clock.getCurrentTime();
  return Math.abs(clockOffsetMs - metadata.clockOffsetMs) < MIN_OFFSET_CHANGE_MS
    ? undefined
    : { ...metadata, clockOffsetMs };
}
