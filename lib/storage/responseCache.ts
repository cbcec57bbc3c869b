import { Mutex } from 'async-mutex';
import { chunk } from 'es-toolkit';

import { splitIntoSegments, STORAGE_BATCH_SIZE } from '@/lib/storage/storageLimits';
import type { KeyValueStorage } from '@/types/services';

/** Each pool has its own size limit, so that browsing never evicts another pool's responses. */
export type CachePool = 'reference' | 'ownedSets' | 'browsing';

const MEGABYTE = 1024 * 1024;
const MAX_POOL_LENGTHS: Record<CachePool, number> = {
  reference: 32 * MEGABYTE,
  ownedSets: 256 * MEGABYTE,
  browsing: 16 * MEGABYTE,
};
const METADATA_SUFFIX = '#response';

export interface StoredResponse {
  body: string;
  pool: CachePool;
  savedAt: number;
  etag: string | null;
  /** The `currency` parameter of the request, which is no part of the key. */
  currency?: unknown;
}

interface ResponseMetadata extends Omit<StoredResponse, 'body'> {
  length: number;
  segmentCount: number;
}

export type ResponseCache = ReturnType<typeof createResponseCache>;

function getSegmentKey(key: string, segmentIndex: number): string {
  return `${key}#segment${segmentIndex}`;
}

function getSegmentKeys(key: string, segmentCount: number): string[] {
  return Array.from({ length: segmentCount }, (_, segmentIndex) =>
    getSegmentKey(key, segmentIndex),
  );
}

async function readIndex(storage: KeyValueStorage): Promise<Map<string, ResponseMetadata>> {
  const metadataKeys = (await storage.getAllKeys()).filter((key) => key.endsWith(METADATA_SUFFIX));
  const index = new Map<string, ResponseMetadata>();
  for (const keys of chunk(metadataKeys, STORAGE_BATCH_SIZE)) {
    for (const [metadataKey, value] of await storage.multiGet(keys)) {
      if (value !== null) {
        index.set(metadataKey.slice(0, -METADATA_SUFFIX.length), JSON.parse(value));
      }
    }
  }
  return index;
}

/** Stores response bodies. A pool that exceeds its limit evicts its least recently saved ones. */
export function createResponseCache(storage: KeyValueStorage, maxPoolLengths = MAX_POOL_LENGTHS) {
  let loadedIndex: Map<string, ResponseMetadata> | undefined;
  // Operations run one at a time, so that a read never mixes the segments of two responses.
  const lock = new Mutex();

  async function getIndex() {
    loadedIndex ??= await readIndex(storage);
    return loadedIndex;
  }

  async function removeEntries(entries: [string, ResponseMetadata][]) {
    await storage.multiRemove(
      entries.flatMap(([key, { segmentCount }]) => [
        key + METADATA_SUFFIX,
        ...getSegmentKeys(key, segmentCount),
      ]),
    );
    entries.forEach(([key]) => loadedIndex?.delete(key));
  }

  async function evictOldestEntries(pool: CachePool) {
    const newestFirst = [...(await getIndex())]
      .filter(([, metadata]) => metadata.pool === pool)
      .sort(([, first], [, second]) => second.savedAt - first.savedAt);
    let totalLength = 0;
    await removeEntries(
      newestFirst.filter(([, { length }]) => (totalLength += length) > maxPoolLengths[pool]),
    );
  }

  async function readResponse(key: string): Promise<StoredResponse | null> {
    const storedMetadata = await storage.getItem(key + METADATA_SUFFIX);
    if (storedMetadata === null) {
      return null;
    }
    const { length, segmentCount, ...details }: ResponseMetadata = JSON.parse(storedMetadata);
    const segments = await storage.multiGet(getSegmentKeys(key, segmentCount));
    const body = segments.map(([, segment]) => segment).join('');
    // iOS writes each large value to its own file, so a killed app can leave a write incomplete.
    return body.length === length ? { ...details, body } : null;
  }

  async function writeResponse(key: string, { body, ...details }: StoredResponse) {
    const index = await getIndex();
    const previous = index.get(key);
    const segments = splitIntoSegments(body);
    const pool = previous?.pool === 'ownedSets' ? previous.pool : details.pool;
    const metadata = { ...details, pool, length: body.length, segmentCount: segments.length };

    await storage.multiSet([
      ...segments.map(
        (segment, segmentIndex) => [getSegmentKey(key, segmentIndex), segment] as const,
      ),
      [key + METADATA_SUFFIX, JSON.stringify(metadata)],
    ]);
    index.set(key, metadata);
    await storage.multiRemove(
      getSegmentKeys(key, previous?.segmentCount ?? 0).slice(segments.length),
    );
    await evictOldestEntries(pool);
  }

  return {
    readResponse: (key: string) => lock.runExclusive(() => readResponse(key)),
    /** A response that is in the `ownedSets` pool stays there. */
    writeResponse: (key: string, response: StoredResponse) =>
      lock.runExclusive(() => writeResponse(key, response)),
    removeResponses: (isRemoved: (key: string, pool: CachePool) => boolean) =>
      lock.runExclusive(async () =>
        removeEntries([...(await getIndex())].filter(([key, { pool }]) => isRemoved(key, pool))),
      ),
    listKeys: (pool: CachePool) =>
      lock.runExclusive(async () =>
        [...(await getIndex())].filter(([, entry]) => entry.pool === pool).map(([key]) => key),
      ),
  };
}
