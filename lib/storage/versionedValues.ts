import { chunk, difference, partition } from 'es-toolkit';

import { splitIntoSegments, STORAGE_BATCH_SIZE } from '@/lib/storage/storageLimits';
import type { KeyValueStorage } from '@/types/services';

export interface VersionedValue {
  schemaVersion: number;
  value: unknown;
}

/** A value that is too large for one key, such as a MOC with 5,000 parts, lists its segments. */
type StoredValue = VersionedValue | { segmentKeys: string[] };

const SEGMENT_SEPARATOR = '#';

/**
 * iOS writes each large value to its own file, so a killed app can leave a `multiSet` incomplete.
 * With a new `writeId` in the segment keys, the previous value stays whole until it is replaced.
 */
function serializeValue(key: string, value: VersionedValue, writeId: string): [string, string][] {
  const text = JSON.stringify(value);
  const segmentEntries = splitIntoSegments(text).map((segment, index): [string, string] => [
    `${key}${SEGMENT_SEPARATOR}${writeId}:${index}`,
    segment,
  ]);
  if (segmentEntries.length === 1) {
    return [[key, text]];
  }
  const segmentKeys = segmentEntries.map(([segmentKey]) => segmentKey);
  return [...segmentEntries, [key, JSON.stringify({ segmentKeys })]];
}

function isSegmentKey(key: string): boolean {
  return key.includes(SEGMENT_SEPARATOR);
}

async function removeReplacedSegments(storage: KeyValueStorage, writtenKeys: string[]) {
  const replacedKeys = difference(await storage.getAllKeys(), writtenKeys).filter(
    (key) =>
      isSegmentKey(key) && writtenKeys.includes(key.slice(0, key.indexOf(SEGMENT_SEPARATOR))),
  );
  await storage.multiRemove(replacedKeys);
}

/** Writes all of `values` with one `multiSet`. The next read removes any segment left over. */
export async function writeVersionedValues(
  storage: KeyValueStorage,
  values: [key: string, versionedValue: VersionedValue][],
  writeId: string,
): Promise<void> {
  const entries = values.flatMap(([key, value]) => serializeValue(key, value, writeId));
  await storage.multiSet(entries);
  const writtenKeys = entries.map(([key]) => key);
  if (writtenKeys.some(isSegmentKey)) {
    await removeReplacedSegments(storage, writtenKeys);
  }
}

/** Maps each key under `keyPrefix` to its value, or to null if the value is not valid JSON. */
export async function readVersionedValues(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<Map<string, VersionedValue | null>> {
  const allKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const [storedSegmentKeys, valueKeys] = partition(allKeys, isSegmentKey);
  const unusedSegmentKeys = new Set(storedSegmentKeys);

  async function parseValue(text: string): Promise<VersionedValue> {
    const storedValue: StoredValue = JSON.parse(text);
    if (!('segmentKeys' in storedValue)) {
      return storedValue;
    }
    const { segmentKeys } = storedValue;
    segmentKeys.forEach((segmentKey) => unusedSegmentKeys.delete(segmentKey));
    const segments = await Promise.all(segmentKeys.map((name) => storage.getItem(name)));
    return JSON.parse(segments.join(''));
  }

  const values = new Map<string, VersionedValue | null>();
  for (const keys of chunk(valueKeys, STORAGE_BATCH_SIZE)) {
    for (const [key, text] of await storage.multiGet(keys)) {
      try {
        values.set(key, await parseValue(text ?? ''));
      } catch (error) {
        if (!(error instanceof SyntaxError)) {
          throw error;
        }
        values.set(key, null);
      }
    }
  }
  if (unusedSegmentKeys.size > 0) {
    await storage.multiRemove([...unusedSegmentKeys]);
  }
  return values;
}
