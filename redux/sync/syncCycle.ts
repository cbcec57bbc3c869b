import type { RecordType } from '@/types/records';

import type { SyncSession } from './syncSession';

/** What the steps of one cycle tell each other. */
export interface SyncCycle {
  session: SyncSession;
  changedRecordTypes: Set<RecordType>;
  /** By record id, the `updatedAt` that the server will accept once a photo is uploaded. */
  timestampsAwaitingPhoto: Map<string, string>;
  /** True after a `clock_skew` rejection. */
  hasCorrectedTimestamps: boolean;
}

export function createSyncCycle(session: SyncSession): SyncCycle {
  return {
    session,
    changedRecordTypes: new Set(),
    timestampsAwaitingPhoto: new Map(),
    hasCorrectedTimestamps: false,
  };
}
