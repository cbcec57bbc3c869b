import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createMocWithPhoto, listGalleryIds } from '../../testing/testGallery';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer();

async function blockNewBuilder() {
  const viewer = await server.signUp();
  const builder = await server.signUp({ displayName: 'Priya Nand' });
  const moc = await createMocWithPhoto(builder, { title: 'Rocket' });
  const blockPath = `/me/blocked-users/${builder.id}`;
  await viewer.put(blockPath);
  return { viewer, builder, moc, blockPath };
}

describe('blocking a builder', () => {
  it.each(['', 'rocket'])("hides the builder's MOCs for q=%j", async (query) => {
    const { viewer, moc } = await blockNewBuilder();

    expect(await listGalleryIds(viewer, query)).not.toContain(moc.id);
  });

  it('hides nothing from other users', async () => {
    const { moc } = await blockNewBuilder();

    expect(await listGalleryIds(await server.signUp())).toContain(moc.id);
  });

  it('marks a MOC that is opened by its link', async () => {
    const { viewer, moc } = await blockNewBuilder();

    expect((await viewer.get(moc.path)).body.isBuilderBlocked).toBe(true);
  });

  it('lists the builder once, also after a repeat', async () => {
    const { viewer, builder, blockPath } = await blockNewBuilder();

    await viewer.put(blockPath);

    expect((await viewer.get('/me/blocked-users')).body.items).toEqual([
      { id: builder.id, displayName: 'Priya Nand', blockedAt: expect.any(String) },
    ]);
  });

  it('is undone by DELETE', async () => {
    const { viewer, moc, blockPath } = await blockNewBuilder();

    await viewer.delete(blockPath);

    expect(await listGalleryIds(viewer)).toContain(moc.id);
  });

  it("refuses the user's own id", async () => {
    const user = await server.signUp();

    expect((await user.put(`/me/blocked-users/${user.id}`)).status).toBe(400);
  });

  it('refuses an unknown id', async () => {
    const user = await server.signUp();

    expect((await user.put(`/me/blocked-users/${randomUUID()}`)).status).toBe(404);
  });
});
