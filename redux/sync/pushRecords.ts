import { toApiError } from '@/lib/apiError';
import type { RootState } from '@/redux/types';
import type { RecordsByType, RecordType, Tombstone } from '@/types/records';
import type { RecordEntry, SyncErrorCode } from '@/types/sync';
import { isTombstone } from '@/utils/tombstones';

import { commitChanges } from './commitChanges';
import { RECORD_DEFINITIONS } from './recordDefinitions';
import { splitIntoBatches } from './splitIntoBatches';
import { updateClockOffset } from './syncClock';
import type { SyncCycle } from './syncCycle';
import { isRefusal } from './syncErrors';
import { type PushResult, requestPush } from './syncRequests';

type SentRecord<T extends RecordType> = RecordsByType[T] | Tombstone;

interface PushOutcome<T extends RecordType> {
  id: string;
  record?: PushResult<T>['record'];
  errorCode?: SyncErrorCode;
}

const TIMESTAMP_FIELDS = ['createdAt', 'updatedAt', 'deletedAt', 'visibilityUpdatedAt'];

function toInput<T extends RecordType>(recordType: T, record: SentRecord<T>): object {
  return isTombstone(record) ? record : RECORD_DEFINITIONS[recordType].toInput(record);
}

function limitTimestamps<R extends object>(record: R, serverTime: string): R {
  const limitedFields = Object.entries(record)
    .filter(([name, value]) => TIMESTAMP_FIELDS.includes(name) && value > serverTime)
    .map(([name]) => [name, serverTime]);
  return { ...record, ...Object.fromEntries(limitedFields) };
}

function hasPendingPhoto(state: RootState, ownerId: string): boolean {
  return Object.values(state.fileOperations).some(
    (operation) =>
      operation.ownerId === ownerId &&
      operation.kind === 'upload' &&
      operation.mediaRole === 'photo' &&
      operation.status === 'pending',
  );
}

/** Returns the entry that replaces `entry`, or null if it stays pending as it is. */
function resolveOutcome<T extends RecordType>(
  state: RootState,
  entry: RecordEntry<T>,
  { record, errorCode }: PushOutcome<T>,
  serverTime: string | null,
): RecordEntry<T> | null {
  if (record) {
    return { record, status: 'synced' };
  }
  if (errorCode === 'clock_skew' && serverTime) {
    return { record: limitTimestamps(entry.record, serverTime), status: 'pending' };
  }
  if (errorCode === 'photo_required' && hasPendingPhoto(state, entry.record.id)) {
    return null;
  }
  if (errorCode === 'photo_required' && !isTombstone(entry.record)) {
    // After a restore from backup, the record can list photos that the server has lost.
    return { record: { ...entry.record, photos: [] }, status: 'failed', errorCode };
  }
  return { record: entry.record, status: 'failed', errorCode };
}

async function sendBatch<T extends RecordType>(
  { session }: SyncCycle,
  recordType: T,
  batch: SentRecord<T>[],
): Promise<{ outcomes: PushOutcome<T>[]; serverTime: string | null }> {
  try {
    const inputs = batch.map((record) => toInput(recordType, record));
    const { results, serverTime } = await requestPush(session, recordType, inputs);
    const outcomes = results.map(({ id, record, error }) => ({
      id,
      record,
      errorCode: error?.code,
    }));
    return { outcomes, serverTime };
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    const errorCode = toApiError(error).code;
    return { outcomes: batch.map(({ id }) => ({ id, errorCode })), serverTime: null };
  }
}

async function pushBatch<T extends RecordType>(
  cycle: SyncCycle,
  recordType: T,
  batch: SentRecord<T>[],
): Promise<void> {
  const { session } = cycle;
  const { outcomes, serverTime } = await sendBatch(cycle, recordType, batch);
  const sentTimestamps = new Map(batch.map(({ id, updatedAt }) => [id, updatedAt]));
  const changedEntries: Record<string, RecordEntry<T>> = {};

  await commitChanges(session, (state) => {
    for (const outcome of outcomes) {
      const entry: RecordEntry<T> | undefined = state.records[recordType][outcome.id];
      // A record that was edited during the request stays pending for the next cycle.
      if (!entry || entry.record.updatedAt !== sentTimestamps.get(outcome.id)) {
        continue;
      }
      const changedEntry = resolveOutcome(state, entry, outcome, serverTime);
      if (changedEntry) {
        changedEntries[outcome.id] = changedEntry;
      } else {
        cycle.timestampsAwaitingPhoto.set(outcome.id, entry.record.updatedAt);
      }
    }
    return {
      records: { [recordType]: changedEntries },
      metadata: serverTime ? updateClockOffset(session, serverTime) : undefined,
    };
  });

  if (outcomes.some(({ errorCode }) => errorCode === 'clock_skew')) {
    cycle.hasCorrectedTimestamps = true;
  }
  if (outcomes.some(({ record }) => record)) {
    cycle.changedRecordTypes.add(recordType);
  }
  const errorCodes = Object.values(changedEntries).flatMap(({ errorCode }) => errorCode ?? []);
  for (const errorCode of new Set(errorCodes)) {
    session.services.crashReporter.reportSyncFailure({ recordType, errorCode });
  }
}

export async function pushRecords<T extends RecordType>(
  cycle: SyncCycle,
  recordType: T,
): Promise<void> {
  const entries: RecordEntry<T>[] = Object.values(cycle.session.getState().records[recordType]);
  const records = entries.filter(({ status }) => status === 'pending').map(({ record }) => record);
  for (const batch of splitIntoBatches(records, (record) => toInput(recordType, record))) {
    await pushBatch(cycle, recordType, batch);
  }
}
