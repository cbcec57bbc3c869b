import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import { createTimestamp, pushRecord } from '../../testing/testRecords';
import { startTestServer } from '../../testing/testServer';
import { wishlistDefinition } from '../wishlist/wishlistDefinition';
import { pushRecords } from './pushRecords';

const server = await startTestServer();
await importTestCatalog(server);

describe('the record limit', () => {
  async function pushWithLimit(userId: string, records: object[]) {
    const definition = { ...wishlistDefinition, maxRecordCount: 1 };
    const results = await pushRecords(server.dependencies, definition, userId, records);
    return results.map((result) => result.error?.code ?? result.status);
  }

  function buildEntry(id = randomUUID(), seconds = 0) {
    return { id, updatedAt: createTimestamp(seconds), itemId: TEST_ITEMS.falcon };
  }

  it('rejects only the records beyond it', async () => {
    const user = await server.signUp();

    expect(await pushWithLimit(user.id, [buildEntry(), buildEntry()])).toEqual([
      'applied',
      'record_limit_reached',
    ]);
  });

  it('allows an edit when it is reached', async () => {
    const user = await server.signUp();
    const { id } = await pushRecord(user, '/wishlist', buildEntry());

    expect(await pushWithLimit(user.id, [buildEntry(id, 1)])).toEqual(['applied']);
  });

  it('does not count a deleted record', async () => {
    const user = await server.signUp();
    const { id } = await pushRecord(user, '/wishlist', buildEntry());
    const deletion = { ...buildEntry(id, 1), deletedAt: createTimestamp(1) };

    expect(await pushWithLimit(user.id, [deletion, buildEntry()])).toEqual(['applied', 'applied']);
  });
});
