import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { PAGE_SIZE } from '../../http/schemas';
import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import { createMocWithPhoto, listGalleryIds, writeMoc } from '../../testing/testGallery';
import { TEST_PDF, uploadTestFile } from '../../testing/testMedia';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer({ environment: { PUBLIC_URL: 'https://studshelf.example/' } });
await importTestCatalog(server);

describe('GET /gallery', () => {
  it('lists the newest publication first, whatever was edited later', async () => {
    const builder = await server.signUp();
    const olderMoc = await createMocWithPhoto(builder);
    const newerMoc = await createMocWithPhoto(builder);

    await writeMoc(builder, olderMoc.id, { description: 'Edited' });

    expect((await listGalleryIds(server.guest)).slice(0, 2)).toEqual([newerMoc.id, olderMoc.id]);
  });

  it('uses the first of photoIds as the cover', async () => {
    const builder = await server.signUp();
    const moc = await createMocWithPhoto(builder);
    const secondPhoto = await uploadTestFile(builder, { ownerId: moc.id });

    await writeMoc(builder, moc.id, { photoIds: [secondPhoto.id] });

    const [item] = (await server.guest.get('/gallery')).body.items;
    expect(item.coverPhoto.storageKey).toBe(secondPhoto.id);
  });

  it('uses the next photo as the cover until the first has been uploaded', async () => {
    const builder = await server.signUp();
    const moc = await createMocWithPhoto(builder);

    await writeMoc(builder, moc.id, { photoIds: [randomUUID(), moc.photo.id] });

    const [item] = (await server.guest.get('/gallery')).body.items;
    expect(item.coverPhoto.storageKey).toBe(moc.photo.id);
  });

  it('names the builder without an email address', async () => {
    const builder = await server.signUp({ displayName: 'Tomas Reyl' });
    await createMocWithPhoto(builder);

    const [item] = (await server.guest.get('/gallery')).body.items;

    expect(item.builder).toEqual({ id: builder.id, displayName: 'Tomas Reyl' });
  });

  it.each([
    { title: 'Windmill', query: '' },
    { title: 'Lighthouse', query: 'lighthouse' },
  ])('pages through MOCs published in one millisecond for q=$query', async ({ title, query }) => {
    const builder = await server.signUp();
    server.clock.setTime(new Date());
    const mocs = await Promise.all(
      Array.from({ length: PAGE_SIZE + 2 }, () => createMocWithPhoto(builder, { title })),
    );

    const firstPage = (await server.guest.get(`/gallery?q=${query}`)).body;
    const secondPage = (
      await server.guest.get(`/gallery?q=${query}&cursor=${firstPage.nextCursor}`)
    ).body;

    const listedIds = [...firstPage.items, ...secondPage.items]
      .filter((item) => item.title === title)
      .map((item) => item.id);
    expect(listedIds.sort()).toEqual(mocs.map((moc) => moc.id).sort());
    expect(secondPage.nextCursor).toBeNull();
  });

  it('refuses a malformed cursor', async () => {
    expect((await server.guest.get('/gallery?cursor=abc')).body.error.code).toBe('invalid_cursor');
  });
});

describe('GET /mocs/:id', () => {
  it('returns the parts, files and share link of a published MOC', async () => {
    const builder = await server.signUp();
    const parts = [{ partItemId: TEST_ITEMS.brick2x4, colorId: 0, quantity: 12 }];
    const moc = await createMocWithPhoto(builder, { parts });
    await uploadTestFile(builder, { ownerId: moc.id, mediaRole: 'instruction', bytes: TEST_PDF });

    const response = await server.guest.get(moc.path);

    expect(response.body).toMatchObject({
      partCount: 12,
      parts: [{ quantity: 12, item: { number: '3001' } }],
      photos: [{ storageKey: moc.photo.id }],
      instructions: [{ kind: 'pdf' }],
      shareUrl: `https://studshelf.example/m/${moc.id}`,
    });
  });

  it('returns markup and emoji as typed', async () => {
    const texts = { title: "<script>'; --%_", description: 'Lift-off 🚀👩‍🚀' };
    const moc = await createMocWithPhoto(await server.signUp(), texts);

    expect((await server.guest.get(moc.path)).body).toMatchObject(texts);
  });

  it('contains no email address', async () => {
    const builder = await server.signUp();
    const moc = await createMocWithPhoto(builder);

    expect((await server.guest.get(moc.path)).text).not.toContain(builder.email);
  });
});
