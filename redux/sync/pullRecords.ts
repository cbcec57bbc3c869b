import { isEqual, mapValues } from 'es-toolkit';

import type { RootState } from '@/redux/types';
import type { RecordsByType, RecordType, Tombstone } from '@/types/records';
import type { ChangeSet, RecordEntry } from '@/types/sync';
import { copyFileLists } from '@/utils/recordFiles';
import { isTombstone } from '@/utils/tombstones';

import { commitChanges } from './commitChanges';
import { updateClockOffset } from './syncClock';
import type { SyncCycle } from './syncCycle';
import { requestPull } from './syncRequests';

function mergePulledRecord<T extends RecordType>(
  entry: RecordEntry<T> | undefined,
  pulledRecord: RecordsByType[T] | Tombstone,
): RecordEntry<T> {
  if (!entry || entry.status === 'synced') {
    return { record: pulledRecord, status: 'synced' };
  }
  // The next push decides which content wins. Files are no part of that conflict.
  return isTombstone(entry.record)
    ? entry
    : { ...entry, record: copyFileLists(entry.record, pulledRecord) };
}

/** Returns whether the server has more pages. */
async function pullPage<T extends RecordType>(cycle: SyncCycle, recordType: T): Promise<boolean> {
  const { session } = cycle;
  const page = await requestPull(session, recordType);

  await commitChanges(session, (state) => {
    const changedEntries: Record<string, RecordEntry<T>> = {};
    for (const record of page.records) {
      const entry: RecordEntry<T> | undefined = state.records[recordType][record.id];
      const mergedEntry = mergePulledRecord(entry, record);
      // A pull returns this device's own writes too; skipping them keeps their identity.
      if (!isEqual(entry, mergedEntry)) {
        changedEntries[record.id] = mergedEntry;
        cycle.changedRecordTypes.add(recordType);
      }
    }
    const metadata = updateClockOffset(session, page.serverTime) ?? state.sync.metadata;
    const nextMetadata = {
      ...metadata,
      cursors: { ...metadata.cursors, [recordType]: page.cursor },
    };
    return {
      records: { [recordType]: changedEntries },
      metadata: isEqual(nextMetadata, state.sync.metadata) ? undefined : nextMetadata,
    };
  });
  return page.hasMore;
}

export async function pullRecords(cycle: SyncCycle, recordType: RecordType): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await pullPage(cycle, recordType);
  }
}

/** After a restore from backup the server may lack any record, so all of them are sent again. */
export function computeEpochReset({ records, sync }: RootState): ChangeSet {
  const markPending = <T extends RecordType>({ record }: RecordEntry<T>): RecordEntry<T> => ({
    record,
    status: 'pending',
  });
  return {
    records: {
      copy: mapValues(records.copy, markPending<'copy'>),
      moc: mapValues(records.moc, markPending<'moc'>),
      wishlistEntry: mapValues(records.wishlistEntry, markPending<'wishlistEntry'>),
    },
    metadata: { ...sync.metadata, cursors: {} },
  };
}
