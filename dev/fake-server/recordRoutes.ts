import { Hono } from 'hono';

import {
  createErrorBody,
  requireAccount,
  type FakeRecord,
  type FakeState,
} from '@/dev/fake-server/fakeState';
import { serializeRecord } from '@/dev/fake-server/serializeRecord';

const RESOURCE_PATHS = ['/copies', '/mocs', '/wishlist'];

export function createRecordRoutes(state: FakeState) {
  const routes = new Hono();

  function applyRecord(userId: string, resourcePath: string, input: FakeRecord) {
    const { id, updatedAt, deletedAt } = input;
    const stored = state.recordsById.get(id);
    if (stored && stored.userId !== userId) {
      return { id, status: 'rejected', ...createErrorBody('forbidden') };
    }
    if (stored && stored.record.updatedAt >= updatedAt) {
      return {
        id,
        status: 'superseded',
        record: serializeRecord(state, resourcePath, stored.record),
      };
    }
    const record = deletedAt
      ? { id, updatedAt, deletedAt }
      : { ...stored?.record, ...input, deletedAt: null };
    state.recordsById.set(id, { userId, resourcePath, record, syncVersion: ++state.syncVersion });
    return { id, status: 'applied', record: serializeRecord(state, resourcePath, record) };
  }

  for (const resourcePath of RESOURCE_PATHS) {
    routes.put(resourcePath, async (context) => {
      const { user } = requireAccount(state, context);
      const { records } = await context.req.json<{ records: FakeRecord[] }>();
      const results = records.map((record) => applyRecord(user.id, resourcePath, record));
      return context.json({ results, serverTime: new Date() });
    });

    routes.get(resourcePath, (context) => {
      const { user } = requireAccount(state, context);
      const cursor = Number(context.req.query('cursor') ?? 0);
      const records = [...state.recordsById.values()]
        .filter((stored) => stored.userId === user.id && stored.resourcePath === resourcePath)
        .filter((stored) => stored.syncVersion > cursor)
        .map((stored) => serializeRecord(state, resourcePath, stored.record));
      const nextCursor = String(state.syncVersion);
      return context.json({ records, cursor: nextCursor, hasMore: false, serverTime: new Date() });
    });
  }

  return routes;
}
