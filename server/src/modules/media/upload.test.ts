import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createMocWithPhoto, deleteMoc, writeMoc } from '../../testing/testGallery';
import { listStoredFileNames, TEST_PDF, uploadTestFile } from '../../testing/testMedia';
import { startTestServer } from '../../testing/testServer';
import { MAX_PHOTO_COUNT, MAX_STORAGE_BYTES_PER_USER, MAX_UPLOAD_BYTES } from './limits';
import { mediaFiles } from './tables';

const server = await startTestServer();

describe('POST /media', () => {
  it('returns the upload id as the storage key', async () => {
    const upload = await uploadTestFile(await server.signUp());

    expect(upload).toMatchObject({ status: 201, body: { storageKey: upload.id } });
  });

  it('stores one file and one thumbnail for concurrent repeats of an id', async () => {
    const user = await server.signUp();
    const fields = { id: randomUUID(), ownerId: randomUUID() };

    const uploads = await Promise.all([1, 2, 3].map(() => uploadTestFile(user, fields)));

    expect(uploads.map((upload) => upload.status)).toEqual([201, 201, 201]);
    expect(await listStoredFileNames(server, fields.id)).toHaveLength(2);
  });

  it('admits exactly 20 photos from 22 concurrent uploads', async () => {
    const user = await server.signUp();
    const ownerId = randomUUID();

    const uploads = await Promise.all(
      Array.from({ length: MAX_PHOTO_COUNT + 2 }, () => uploadTestFile(user, { ownerId })),
    );

    expect(uploads.filter((upload) => upload.status !== 201)).toMatchObject([
      { status: 409, body: { error: { code: 'file_limit_reached' } } },
      { status: 409, body: { error: { code: 'file_limit_reached' } } },
    ]);
  });

  it.each([MAX_UPLOAD_BYTES + 1, 16 * 1024 * 1024])('refuses %i bytes with 413', async (size) => {
    const upload = await uploadTestFile(await server.signUp(), { bytes: Buffer.alloc(size) });

    expect(upload).toMatchObject({ status: 413, body: { error: { code: 'file_too_large' } } });
  });

  it('refuses text named photo.jpg with 415', async () => {
    const upload = await uploadTestFile(await server.signUp(), { bytes: Buffer.from('a list') });

    expect(upload.status).toBe(415);
  });

  it('refuses instructions for a copy', async () => {
    const fields = { ownerType: 'copy', mediaRole: 'instruction', bytes: TEST_PDF };

    const upload = await uploadTestFile(await server.signUp(), fields);

    expect(upload.body.error.fields).toHaveProperty('mediaRole');
  });

  it('answers a malformed multipart body with 400', async () => {
    const user = await server.signUp();
    const headers = { 'content-type': 'multipart/form-data; boundary=missing' };

    const response = await user.request('POST', '/media', { body: 'text', headers });

    expect(response.status).toBe(400);
  });

  it('refuses a deleted id with 410', async () => {
    const user = await server.signUp();
    const { id, path } = await uploadTestFile(user);
    await user.delete(path);

    expect((await uploadTestFile(user, { id })).status).toBe(410);
  });

  it('refuses an upload that arrives after its own deletion', async () => {
    const user = await server.signUp();
    const id = randomUUID();
    await user.delete(`/media/${id}`);

    expect((await uploadTestFile(user, { id })).status).toBe(410);
  });

  it('refuses a deleted owner with 410', async () => {
    const user = await server.signUp();
    const moc = await createMocWithPhoto(user);
    await deleteMoc(user, moc.id);

    expect((await uploadTestFile(user, { ownerId: moc.id })).status).toBe(410);
  });

  it("refuses another user's owner", async () => {
    const moc = await createMocWithPhoto(await server.signUp());

    expect((await uploadTestFile(await server.signUp(), { ownerId: moc.id })).status).toBe(403);
  });

  it("refuses the id of another user's file", async () => {
    const { id } = await uploadTestFile(await server.signUp());

    expect((await uploadTestFile(await server.signUp(), { id })).status).toBe(403);
  });

  it('refuses a user who has reached the storage limit', async () => {
    const user = await server.signUp();
    const { id } = await uploadTestFile(user);
    await server.dependencies.database
      .update(mediaFiles)
      .set({ sizeBytes: MAX_STORAGE_BYTES_PER_USER })
      .where(eq(mediaFiles.id, id));

    expect((await uploadTestFile(user)).body.error.code).toBe('storage_limit_reached');
  });

  it('delivers the owner in the next pull with the same updatedAt', async () => {
    const user = await server.signUp();
    const moc = await writeMoc(user, randomUUID(), { title: 'Tugboat' });
    const { cursor } = (await user.get('/mocs')).body;

    const { id } = await uploadTestFile(user, { ownerId: moc.id });

    expect((await user.get(`/mocs?cursor=${cursor}`)).body.records).toMatchObject([
      { updatedAt: moc.updatedAt, photos: [{ storageKey: id }] },
    ]);
  });
});
