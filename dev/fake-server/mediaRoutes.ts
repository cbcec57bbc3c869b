import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Hono } from 'hono';

import { createHttpError, requireAccount, type FakeState } from '@/dev/fake-server/fakeState';

export function createMediaRoutes(state: FakeState, mediaDirectory: string) {
  const getFilePath = (key: string) => path.join(mediaDirectory, encodeURIComponent(key));

  function markOwnerChanged(ownerId: string) {
    const owner = state.recordsById.get(ownerId);
    if (owner) {
      owner.syncVersion = ++state.syncVersion;
    }
  }

  return new Hono()
    .post('/media', async (context) => {
      const { user } = requireAccount(state, context);
      const { id, ownerId, mediaRole, file } = await context.req.parseBody();
      if (typeof id !== 'string' || typeof file !== 'object') {
        throw createHttpError(400, 'invalid_request');
      }
      await writeFile(getFilePath(id), new Uint8Array(await file.arrayBuffer()));
      state.filesByKey.set(id, {
        userId: user.id,
        ownerId: String(ownerId),
        mediaRole: String(mediaRole),
        mimeType: file.type,
        sizeBytes: file.size,
      });
      markOwnerChanged(String(ownerId));
      return context.json({ storageKey: id }, 201);
    })
    .get('/media/:key', async (context) => {
      const key = context.req.param('key');
      const file = state.filesByKey.get(key);
      if (!file || file.userId !== requireAccount(state, context).user.id) {
        throw createHttpError(404, 'not_found');
      }
      const content = new Uint8Array(await readFile(getFilePath(key)));
      return context.body(content, 200, { 'Content-Type': file.mimeType });
    })
    .delete('/media/:key', async (context) => {
      const key = context.req.param('key');
      const file = state.filesByKey.get(key);
      if (file?.userId === requireAccount(state, context).user.id) {
        state.filesByKey.delete(key);
        markOwnerChanged(file.ownerId);
        await rm(getFilePath(key));
      }
      return context.body(null, 204);
    });
}
