import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createMocWithPhoto, writeMoc } from '../../testing/testGallery';
import { createTestImage, TEST_PDF, uploadTestFile } from '../../testing/testMedia';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer();

describe('GET /media/:key', () => {
  it('serves a thumbnail of 640 px', async () => {
    const user = await server.signUp();
    const bytes = await createTestImage({ width: 1600, height: 1200 }).jpeg().toBuffer();
    const { path } = await uploadTestFile(user, { bytes });

    const response = await user.get(`${path}?size=thumbnail`);

    expect(await sharp(response.bytes).metadata()).toMatchObject({ width: 640, height: 480 });
  });

  it('serves a PDF with its content type', async () => {
    const user = await server.signUp();
    const { path } = await uploadTestFile(user, { mediaRole: 'instruction', bytes: TEST_PDF });

    const response = await user.get(path);

    expect(response.headers.get('content-type')).toBe('application/pdf');
    expect(response.bytes).toEqual(TEST_PDF);
  });

  it('answers HEAD with the size of the file', async () => {
    const user = await server.signUp();
    const { path } = await uploadTestFile(user, { mediaRole: 'instruction', bytes: TEST_PDF });

    const response = await user.request('HEAD', path);

    expect(response.headers.get('content-length')).toBe(String(TEST_PDF.length));
  });

  it('forbids shared caches to store a public file', async () => {
    const { photo } = await createMocWithPhoto(await server.signUp());

    const response = await server.guest.get(photo.path);

    expect(response.headers.get('cache-control')).toBe('private, no-cache');
  });

  it('checks access before it confirms a cached file', async () => {
    const builder = await server.signUp();
    const moc = await createMocWithPhoto(builder);
    const etag = (await server.guest.get(moc.photo.path)).headers.get('etag');
    const revalidateFile = () =>
      server.guest.request('GET', moc.photo.path, { headers: { 'if-none-match': etag } });
    expect((await revalidateFile()).status).toBe(304);

    await writeMoc(builder, moc.id, { visibility: 'private' });

    expect((await revalidateFile()).status).toBe(403);
  });

  it("keeps a copy's photo private when the copy has the id of a published MOC", async () => {
    const user = await server.signUp();
    const moc = await createMocWithPhoto(user);

    const { path } = await uploadTestFile(user, { ownerType: 'copy', ownerId: moc.id });

    expect((await server.guest.get(path)).status).toBe(403);
  });

  it("keeps a file private when another user publishes a MOC under its owner's id", async () => {
    const ownerId = randomUUID();
    const { path } = await uploadTestFile(await server.signUp(), { ownerId });
    const otherUser = await server.signUp();

    await uploadTestFile(otherUser, { ownerId });
    await writeMoc(otherUser, ownerId, { title: 'Same id', visibility: 'published' });

    expect((await otherUser.get(path)).status).toBe(403);
  });
});
