import type { SyncRecord, Tombstone } from '@/types/records';

export function isTombstone(record: SyncRecord | Tombstone): record is Tombstone {
  return record.deletedAt !== null;
}

/** Returns undefined for a missing or deleted record. */
export function getLiveRecord<R extends SyncRecord>(
  entry: { record: R | Tombstone } | undefined,
): R | undefined {
  return entry && !isTombstone(entry.record) ? entry.record : undefined;
}
