import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { createMocWithPhoto, deleteMoc } from '../../testing/testGallery';
import { listStoredFileNames, uploadTestFile } from '../../testing/testMedia';
import { startTestServer } from '../../testing/testServer';
import { deleteOrphanedFiles } from './orphanedFiles';

const server = await startTestServer();

describe('DELETE /media/:key', () => {
  it('removes the file and its thumbnail from storage', async () => {
    const user = await server.signUp();
    const { id, path } = await uploadTestFile(user);

    await user.delete(path);

    expect(await listStoredFileNames(server, id)).toEqual([]);
  });

  it('answers a repeat with 204', async () => {
    const user = await server.signUp();
    const { path } = await uploadTestFile(user);
    await user.delete(path);

    expect((await user.delete(path)).status).toBe(204);
  });

  it("leaves another user's file alone", async () => {
    const user = await server.signUp();
    const { path } = await uploadTestFile(user);

    const response = await (await server.signUp()).delete(path);

    expect(response.status).toBe(403);
    expect((await user.get(path)).status).toBe(200);
  });

  it('delivers the owner without the file in the next pull', async () => {
    const user = await server.signUp();
    const moc = await createMocWithPhoto(user);
    const { cursor } = (await user.get('/mocs')).body;

    await user.delete(moc.photo.path);

    expect((await user.get(`/mocs?cursor=${cursor}`)).body.records).toMatchObject([{ photos: [] }]);
  });
});

describe('deleting an owner', () => {
  it("removes a MOC's files from storage", async () => {
    const user = await server.signUp();
    const moc = await createMocWithPhoto(user);

    await deleteMoc(user, moc.id);

    expect(await listStoredFileNames(server, moc.photo.id)).toEqual([]);
  });

  it("removes an account's files from storage", async () => {
    const user = await server.signUp();
    const { id } = await uploadTestFile(user, { ownerType: 'copy' });

    await user.delete('/me');

    expect(await listStoredFileNames(server, id)).toEqual([]);
  });
});

describe('deleteOrphanedFiles', () => {
  async function runJobAfterDays(dayCount: number) {
    server.clock.setTime(addDays(new Date(), dayCount));
    await deleteOrphanedFiles(server.dependencies);
  }

  it('removes a file whose owner has not arrived after 30 days', async () => {
    const { id } = await uploadTestFile(await server.signUp(), { ownerId: randomUUID() });

    await runJobAfterDays(31);

    expect(await listStoredFileNames(server, id)).toEqual([]);
  });

  it('keeps a file that has waited 29 days for its owner', async () => {
    const { id } = await uploadTestFile(await server.signUp(), { ownerId: randomUUID() });

    await runJobAfterDays(29);

    expect(await listStoredFileNames(server, id)).toHaveLength(2);
  });

  it('keeps an old file that has an owner', async () => {
    const { photo } = await createMocWithPhoto(await server.signUp());

    await runJobAfterDays(400);

    expect(await listStoredFileNames(server, photo.id)).toHaveLength(2);
  });
});
