import { chunk, partition } from 'es-toolkit';

import { STORAGE_BATCH_SIZE } from '@/lib/storage/storageLimits';
import { getUserKeyPrefix } from '@/lib/storage/userData';
import { readVersionedValues, writeVersionedValues } from '@/lib/storage/versionedValues';
import { INITIAL_METADATA } from '@/redux/slices/syncSlice';
import type { RecordType } from '@/types/records';
import type { ChangeSet, FileOperation, RecordEntry, SyncMetadata } from '@/types/sync';
import { isTombstone } from '@/utils/tombstones';

import { RECORD_DEFINITIONS, RECORD_TYPES } from './recordDefinitions';
import { migrateValue, SCHEMA_VERSION } from './storageMigrations';
import { assertSessionIsActive, isSessionActive, type SyncSession } from './syncSession';

export type ProgressListener = (savedCount: number, totalCount: number) => void;

/** A null value stands for a key that does not exist. */
interface StorageWrite {
  key: string;
  value: unknown;
  previousValue: unknown;
}

const METADATA_ID = 'current';

function getKeyPrefix(session: SyncSession): string {
  return `${getUserKeyPrefix(session.userId)}sync:`;
}

function applyDefaults<T extends RecordType>(recordType: T, entry: RecordEntry<T>): RecordEntry<T> {
  return isTombstone(entry.record)
    ? entry
    : { ...entry, record: { ...RECORD_DEFINITIONS[recordType].defaults, ...entry.record } };
}

/** Reads everything that is stored for the session's user, migrated to `SCHEMA_VERSION`. */
export async function readStoredChanges(session: SyncSession): Promise<ChangeSet> {
  const keyPrefix = getKeyPrefix(session);
  const storedValues = await readVersionedValues(session.services.keyValueStorage, keyPrefix);

  function collectValues<V>(valueType: string, complete: (value: V) => V): Record<string, V> {
    const typePrefix = `${keyPrefix}${valueType}:`;
    const valuesById: Record<string, V> = {};
    storedValues.forEach((storedValue, key) => {
      if (storedValue && key.startsWith(typePrefix)) {
        const value = migrateValue(storedValue, valueType) as V;
        valuesById[key.slice(typePrefix.length)] = complete(value);
      }
    });
    return valuesById;
  }
  const collectEntries = <T extends RecordType>(recordType: T) =>
    collectValues<RecordEntry<T>>(recordType, (entry) => applyDefaults(recordType, entry));

  const storedMetadata = collectValues<SyncMetadata>('metadata', (value) => value)[METADATA_ID];
  const metadata = { ...INITIAL_METADATA, ...storedMetadata };
  // A pull from the start replaces the records that could not be parsed.
  const hasCorruptValue = [...storedValues.values()].includes(null);
  return {
    records: {
      copy: collectEntries('copy'),
      moc: collectEntries('moc'),
      wishlistEntry: collectEntries('wishlistEntry'),
    },
    fileOperations: collectValues<FileOperation>('fileOperation', (operation) => operation),
    metadata: hasCorruptValue ? { ...metadata, cursors: {} } : metadata,
  };
}

/** Metadata comes last, so that a cursor is never stored before the records that it covers. */
function listWrites(session: SyncSession, changes: ChangeSet): StorageWrite[] {
  const { records, fileOperations, sync } = session.getState();
  const listTypeWrites = (
    valueType: string,
    valuesById: Record<string, unknown> | undefined,
    previousValuesById: Record<string, unknown>,
  ) =>
    Object.entries(valuesById ?? {}).map(([id, value]) => ({
      key: `${getKeyPrefix(session)}${valueType}:${id}`,
      value,
      previousValue: previousValuesById[id] ?? null,
    }));

  return [
    ...RECORD_TYPES.flatMap((type) => listTypeWrites(type, changes.records?.[type], records[type])),
    ...listTypeWrites('fileOperation', changes.fileOperations, fileOperations),
    ...listTypeWrites('metadata', changes.metadata && { [METADATA_ID]: changes.metadata }, {
      [METADATA_ID]: sync.metadata,
    }),
  ];
}

async function writeBatch({ services }: SyncSession, writes: StorageWrite[]): Promise<void> {
  const [removals, insertions] = partition(writes, ({ value }) => value === null);
  if (insertions.length > 0) {
    await writeVersionedValues(
      services.keyValueStorage,
      insertions.map(({ key, value }) => [key, { schemaVersion: SCHEMA_VERSION, value }]),
      services.uuidGenerator.generateUuid(),
    );
  }
  if (removals.length > 0) {
    await services.keyValueStorage.multiRemove(removals.map(({ key }) => key));
  }
}

/** New keys are removed first, because on full storage only that can succeed. */
async function revertWrites(session: SyncSession, writes: StorageWrite[]): Promise<void> {
  const reversals = writes.map((write) => ({ ...write, value: write.previousValue }));
  const [removals, restorations] = partition(reversals, ({ value }) => value === null);
  await writeBatch(session, removals);
  if (isSessionActive(session)) {
    await writeBatch(session, restorations);
  }
}

/** Writes `changes` in batches. If one fails, it and the earlier ones are reverted. */
export async function writeStoredChanges(
  session: SyncSession,
  changes: ChangeSet,
  onProgress?: ProgressListener,
): Promise<void> {
  const writes = listWrites(session, changes);
  let startedCount = 0;
  try {
    for (const batch of chunk(writes, STORAGE_BATCH_SIZE)) {
      // After sign-out, a write would put back data that has just been erased.
      assertSessionIsActive(session);
      startedCount += batch.length;
      await writeBatch(session, batch);
      onProgress?.(startedCount, writes.length);
    }
  } catch (error) {
    await revertWrites(session, writes.slice(0, startedCount)).catch(
      session.services.crashReporter.reportError,
    );
    throw error;
  }
}
