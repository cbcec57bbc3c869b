import {
  createMemoryKeyValueStorage,
  interruptNextWrite,
} from '@/dev/testing/memoryKeyValueStorage';

import { createResponseCache } from './responseCache';

const SMALL_POOLS = { reference: 10, ownedSets: 10, browsing: 10 };

function buildResponse(fields = {}) {
  return { body: 'abcd', pool: 'browsing', savedAt: 1, etag: null, ...fields };
}

it('stores a body that is larger than one storage value', async () => {
  const cache = createResponseCache(createMemoryKeyValueStorage());
  const body = '€'.repeat(2_000_000);

  await cache.writeResponse('key', buildResponse({ body }));

  expect((await cache.readResponse('key')).body === body).toBe(true);
});

it('keeps an emoji whole at a segment boundary', async () => {
  const cache = createResponseCache(createMemoryKeyValueStorage());
  const body = `x${'🧱'.repeat(400_000)}`;

  await cache.writeResponse('key', buildResponse({ body }));

  expect((await cache.readResponse('key')).body === body).toBe(true);
});

it('removes the surplus segments when a body shrinks', async () => {
  const storage = createMemoryKeyValueStorage();
  const cache = createResponseCache(storage);
  await cache.writeResponse('key', buildResponse({ body: 'x'.repeat(2_000_000) }));

  await cache.writeResponse('key', buildResponse());

  expect(await storage.getAllKeys()).toHaveLength(2);
});

it('evicts the oldest response of a full pool, also after a restart', async () => {
  const storage = createMemoryKeyValueStorage();
  const firstCache = createResponseCache(storage, SMALL_POOLS);
  await firstCache.writeResponse('second', buildResponse({ savedAt: 2 }));
  await firstCache.writeResponse('first', buildResponse({ savedAt: 1 }));
  const restartedCache = createResponseCache(storage, SMALL_POOLS);

  await restartedCache.writeResponse('third', buildResponse({ savedAt: 3 }));

  expect((await restartedCache.listKeys('browsing')).sort()).toEqual(['second', 'third']);
});

it.each(['reference', 'ownedSets'])('never evicts the %s pool for browsing', async (pool) => {
  const cache = createResponseCache(createMemoryKeyValueStorage(), SMALL_POOLS);
  await cache.writeResponse('kept', buildResponse({ pool }));

  await cache.writeResponse('browsed', buildResponse({ body: '0123456789', savedAt: 2 }));

  expect(await cache.readResponse('kept')).not.toBeNull();
});

it('keeps an owned set in its pool when it is browsed', async () => {
  const cache = createResponseCache(createMemoryKeyValueStorage());
  await cache.writeResponse('set', buildResponse({ pool: 'ownedSets' }));

  await cache.writeResponse('set', buildResponse({ pool: 'browsing' }));

  expect(await cache.listKeys('ownedSets')).toEqual(['set']);
});

it('keeps the previous response after a failed write', async () => {
  const storage = createMemoryKeyValueStorage();
  const cache = createResponseCache(storage);
  await cache.writeResponse('key', buildResponse({ body: 'old' }));
  jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));

  await expect(cache.writeResponse('key', buildResponse())).rejects.toThrow('disk full');

  expect((await cache.readResponse('key')).body).toBe('old');
});

it('discards a response whose write was interrupted', async () => {
  const storage = createMemoryKeyValueStorage();
  const cache = createResponseCache(storage);
  await cache.writeResponse('key', buildResponse({ body: 'x'.repeat(2_000_000) }));
  const interruption = interruptNextWrite(storage);

  void cache.writeResponse('key', buildResponse());
  await interruption;

  expect(await createResponseCache(storage).readResponse('key')).toBeNull();
});
