import { describe, expect, it } from 'vitest';

import { createMocWithPhoto, deleteMoc, listGalleryIds, writeMoc } from '../../testing/testGallery';
import { TEST_PDF, uploadTestFile } from '../../testing/testMedia';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer();
const otherUser = await server.signUp();

const HIDDEN = { isListed: false, isFound: false, detail: 403, instructions: 403, page: 404 };

async function createMoc(fields = {}) {
  const builder = await server.signUp();
  const moc = await createMocWithPhoto(builder, { title: 'Crane', ...fields });
  const instructions = await uploadTestFile(builder, {
    ownerId: moc.id,
    mediaRole: 'instruction',
    bytes: TEST_PDF,
  });
  return { ...moc, builder, instructions };
}

/** Tries every public read of `moc`. */
async function readMoc(viewer, moc) {
  return {
    isListed: (await listGalleryIds(viewer)).includes(moc.id),
    isFound: (await listGalleryIds(viewer, 'crane')).includes(moc.id),
    detail: (await viewer.get(moc.path)).status,
    photo: (await viewer.get(moc.photo.path)).status,
    thumbnail: (await viewer.get(`${moc.photo.path}?size=thumbnail`)).status,
    instructions: (await viewer.get(moc.instructions.path)).status,
    page: (await viewer.get(`/m/${moc.id}`)).status,
  };
}

describe.each([
  ['a guest', server.guest],
  ['another user', otherUser],
])('%s', (_viewerName, viewer) => {
  it('reads a published MOC and its files', async () => {
    expect(await readMoc(viewer, await createMoc())).toEqual({
      isListed: true,
      isFound: true,
      detail: 200,
      photo: 200,
      thumbnail: 200,
      instructions: 200,
      page: 200,
    });
  });

  it('gets nothing before publishing', async () => {
    const moc = await createMoc({ visibility: 'private' });

    expect(await readMoc(viewer, moc)).toEqual({ ...HIDDEN, photo: 403, thumbnail: 403 });
  });

  it('gets nothing after unpublishing', async () => {
    const moc = await createMoc();

    await writeMoc(moc.builder, moc.id, { visibility: 'private' });

    expect(await readMoc(viewer, moc)).toEqual({ ...HIDDEN, photo: 403, thumbnail: 403 });
  });

  it('gets nothing after the last photo is deleted', async () => {
    const moc = await createMoc();

    await moc.builder.delete(moc.photo.path);

    expect(await readMoc(viewer, moc)).toMatchObject(HIDDEN);
  });

  it('gets nothing while the builder is suspended', async () => {
    const moc = await createMoc();

    await server.runCommand('users', 'suspend', moc.builder.email);

    expect(await readMoc(viewer, moc)).toEqual({ ...HIDDEN, photo: 403, thumbnail: 403 });
  });

  it('gets 404 for a deleted MOC', async () => {
    const moc = await createMoc();

    await deleteMoc(moc.builder, moc.id);

    expect(await readMoc(viewer, moc)).toMatchObject({ isFound: false, detail: 404, photo: 404 });
  });
});

describe('the builder', () => {
  it('reads a private MOC and its files', async () => {
    const moc = await createMoc({ visibility: 'private' });

    expect(await readMoc(moc.builder, moc)).toMatchObject({ detail: 200, photo: 200 });
  });

  it('gets no share link for a private MOC', async () => {
    const moc = await createMoc({ visibility: 'private' });

    expect((await moc.builder.get(moc.path)).body.shareUrl).toBeNull();
  });
});
