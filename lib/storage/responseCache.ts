import type { KeyValueStorage } from '@/types/services';

/** Each pool has its own size limit, so that browsing never evicts another pool's responses. */
export type CachePool = 'reference' | 'ownedSets' | 'browsing';

const MEGABYTE = 1024 * 1024;
const MAX_POOL_LENGTHS: Record<CachePool, number> = {
  reference: 32 * MEGABYTE,
  ownedSets: 256 * MEGABYTE,
  browsing: 16 * MEGABYTE,
};
// Android limits a value to 2 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 600_000;
const READ_BATCH_SIZE = 500;
const METADATA_SUFFIX = '#response';

interface ResponseMetadata {
  pool: CachePool;
  savedAt: number;
  etag: string | null;
  length: number;
  chunkCount: number;
}

type ResponseDetails = Pick<ResponseMetadata, 'pool' | 'savedAt' | 'etag'>;

export type StoredResponse = ResponseDetails & { body: string };

export type ResponseCache = ReturnType<typeof createResponseCache>;

function splitIntoChunks(body: string): string[] {
  const chunks = [];
  for (let start = 0; start < body.length;) {
    const limit = start + MAX_CHUNK_LENGTH;
    const splitsSurrogatePair = (body.codePointAt(limit - 1) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    chunks.push(body.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKey(key: string, chunkIndex: number): string {
  return `${key}#chunk${chunkIndex}`;
}

function getChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, chunkIndex) => getChunkKey(key, chunkIndex));
}

async function readIndex(storage: KeyValueStorage): Promise<Map<string, ResponseMetadata>> {
  const metadataKeys = (await storage.getAllKeys()).filter((key) => key.endsWith(METADATA_SUFFIX));
  const index = new Map<string, ResponseMetadata>();
  for (let start = 0; start < metadataKeys.length; start += READ_BATCH_SIZE) {
    const entries = await storage.multiGet(metadataKeys.slice(start, start + READ_BATCH_SIZE));
    for (const [metadataKey, value] of entries) {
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
  let lastOperation: Promise<unknown> = Promise.resolve();

  // Operations run one at a time, so that a read never mixes the chunks of two responses.
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  async function getIndex() {
    loadedIndex ??= await readIndex(storage);
    return loadedIndex;
  }

  async function removeEntries(entries: [string, ResponseMetadata][]) {
    await storage.multiRemove(
      entries.flatMap(([key, { chunkCount }]) => [
        key + METADATA_SUFFIX,
        ...getChunkKeys(key, chunkCount),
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
    const { pool, savedAt, etag, chunkCount }: ResponseMetadata = JSON.parse(storedMetadata);
    const chunks = await storage.multiGet(getChunkKeys(key, chunkCount));
    return { pool, savedAt, etag, body: chunks.map(([, chunk]) => chunk).join('') };
  }

  async function writeResponse(key: string, { body, ...details }: StoredResponse) {
    const index = await getIndex();
    const previous = index.get(key);
    const chunks = splitIntoChunks(body);
    const pool = previous?.pool === 'ownedSets' ? previous.pool : details.pool;
    const metadata = { ...details, pool, length: body.length, chunkCount: chunks.length };

    await storage.multiSet([
      ...chunks.map((chunk, chunkIndex) => [getChunkKey(key, chunkIndex), chunk] as const),
      [key + METADATA_SUFFIX, JSON.stringify(metadata)],
    ]);
    index.set(key, metadata);
    await storage.multiRemove(getChunkKeys(key, previous?.chunkCount ?? 0).slice(chunks.length));
    await evictOldestEntries(pool);
  }

  return {
    readResponse: (key: string) => enqueueOperation(() => readResponse(key)),
    /** A response that is in the `ownedSets` pool stays there. */
    writeResponse: (key: string, response: StoredResponse) =>
      enqueueOperation(() => writeResponse(key, response)),
    removeResponses: (isRemoved: (key: string, pool: CachePool) => boolean) =>
      enqueueOperation(async () =>
        removeEntries([...(await getIndex())].filter(([key, { pool }]) => isRemoved(key, pool))),
      ),
    listKeys: (pool: CachePool) =>
      enqueueOperation(async () =>
        [...(await getIndex())].filter(([, entry]) => entry.pool === pool).map(([key]) => key),
      ),
  };
}
