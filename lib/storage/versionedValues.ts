import { chunk } from 'es-toolkit';

import type { KeyValueStorage } from '@/types/services';

export interface VersionedValue {
  schemaVersion: number;
  value: unknown;
}

type StoredValue = VersionedValue | { segmentCount: number };

// AsyncStorage's multiGet is quadratic in the number of keys.
export const STORAGE_BATCH_SIZE = 500;
// Android cannot read a value above 2 MB, which a MOC with 5,000 parts can reach.
// A UTF-16 code unit takes at most 3 bytes.
const MAX_SEGMENT_LENGTH = 600_000;
const SEGMENT_SEPARATOR = '#';
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

function getSegmentKey(key: string, segmentIndex: number): string {
  return `${key}${SEGMENT_SEPARATOR}${segmentIndex}`;
}

function splitIntoSegments(text: string): string[] {
  const segments: string[] = [];
  for (let start = 0; start < text.length;) {
    const lastIndex = start + MAX_SEGMENT_LENGTH - 1;
    const splitsSurrogatePair = (text.codePointAt(lastIndex) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT;
    const end = splitsSurrogatePair ? lastIndex : lastIndex + 1;
    segments.push(text.slice(start, end));
    start = end;
  }
  return segments;
}

function serializeValue(key: string, versionedValue: VersionedValue): [string, string][] {
  const text = JSON.stringify(versionedValue);
  if (text.length <= MAX_SEGMENT_LENGTH) {
    return [[key, text]];
  }
  const segments = splitIntoSegments(text);
  return [
    ...segments.map((segment, index): [string, string] => [getSegmentKey(key, index), segment]),
    [key, JSON.stringify({ segmentCount: segments.length })],
  ];
}

/** Writes all of `values` with one `multiSet`. */
export function writeVersionedValues(
  storage: KeyValueStorage,
  values: [key: string, versionedValue: VersionedValue][],
): Promise<void> {
  return storage.multiSet(values.flatMap(([key, value]) => serializeValue(key, value)));
}

/** Maps each key under `keyPrefix` to its value, or to null if the value is not valid JSON. */
export async function readVersionedValues(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<Map<string, VersionedValue | null>> {
  const allKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const valueKeys = allKeys.filter((key) => !key.includes(SEGMENT_SEPARATOR));
  const unusedSegmentKeys = new Set(allKeys.filter((key) => key.includes(SEGMENT_SEPARATOR)));

  async function parseValue(key: string, text: string): Promise<VersionedValue> {
    const storedValue: StoredValue = JSON.parse(text);
    if (!('segmentCount' in storedValue)) {
      return storedValue;
    }
    const segmentKeys = Array.from({ length: storedValue.segmentCount }, (_, index) =>
      getSegmentKey(key, index),
    );
    segmentKeys.forEach((segmentKey) => unusedSegmentKeys.delete(segmentKey));
    const segments = await Promise.all(segmentKeys.map((name) => storage.getItem(name)));
    return JSON.parse(segments.join(''));
  }

  const values = new Map<string, VersionedValue | null>();
  for (const keys of chunk(valueKeys, STORAGE_BATCH_SIZE)) {
    for (const [key, text] of await storage.multiGet(keys)) {
      try {
        values.set(key, await parseValue(key, text ?? ''));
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
