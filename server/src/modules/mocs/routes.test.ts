import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import { uploadTestFile } from '../../testing/testMedia';
import {
  createTimestamp,
  pullAllRecords,
  pushDeletion,
  pushRecord,
} from '../../testing/testRecords';
import { startTestServer } from '../../testing/testServer';
import { takeDownMoc } from '../moderation/takedowns';

const server = await startTestServer();
await importTestCatalog(server);
const builder = await server.signUp();

const RED_BRICKS = { partItemId: TEST_ITEMS.brick2x4, colorId: 4, quantity: 36 };

function pushMoc(id: string, seconds: number, fields: object) {
  return pushRecord(builder, '/mocs', {
    id,
    updatedAt: createTimestamp(seconds),
    title: 'Crane',
    ...fields,
  });
}

/** Creates a MOC with one photo, last written at second 10. */
async function createMoc(visibility: string) {
  const id = randomUUID();
  await uploadTestFile(builder, { ownerId: id });
  return (await pushMoc(id, 10, { visibility })).record;
}

function chooseVisibility(visibility: string, seconds: number) {
  return { visibility, visibilityUpdatedAt: createTimestamp(seconds) };
}

describe('fields', () => {
  it('makes a new MOC private', async () => {
    const { record } = await pushMoc(randomUUID(), 10, {});

    expect(record).toMatchObject({
      ...chooseVisibility('private', 10),
      publishedAt: null,
      takenDownAt: null,
    });
  });

  it('returns each part with its catalog item', async () => {
    const { record } = await pushMoc(randomUUID(), 10, { parts: [RED_BRICKS] });

    expect(record.parts).toMatchObject([{ ...RED_BRICKS, item: { number: '3001' } }]);
  });

  it('ignores a publishedAt and a takenDownAt that the client sends', async () => {
    const timestamp = createTimestamp(0);

    const { record } = await pushMoc(randomUUID(), 10, {
      publishedAt: timestamp,
      takenDownAt: timestamp,
    });

    expect(record).toMatchObject({ publishedAt: null, takenDownAt: null });
  });

  it.each([
    ['title', { title: '  ' }],
    ['title', { title: 'x'.repeat(81) }],
    ['description', { description: 'x'.repeat(4001) }],
    ['parts', { parts: Array(5001).fill(RED_BRICKS) }],
    ['parts.0.quantity', { parts: [{ ...RED_BRICKS, quantity: 10_000 }] }],
    ['parts.0.partItemId', { parts: [{ ...RED_BRICKS, partItemId: TEST_ITEMS.falcon }] }],
  ])('names an invalid %s', async (fieldName, fields) => {
    const { error } = await pushMoc(randomUUID(), 10, fields);

    expect(Object.keys(error.fields)).toEqual([fieldName]);
  });
});

describe('publishing', () => {
  it('needs an uploaded photo, not just a listed one', async () => {
    const result = await pushMoc(randomUUID(), 10, {
      visibility: 'published',
      photoIds: [randomUUID()],
    });

    expect(result).toMatchObject({ status: 'rejected', error: { code: 'photo_required' } });
  });

  it('accepts the same write once the photo has arrived', async () => {
    const id = randomUUID();
    await pushMoc(id, 10, { visibility: 'published' });
    await uploadTestFile(builder, { ownerId: id });

    const result = await pushMoc(id, 10, { visibility: 'published' });

    expect(result).toMatchObject({ status: 'applied', record: { visibility: 'published' } });
  });

  it("sets publishedAt to the server's time", async () => {
    const { id } = await createMoc('private');
    server.clock.setTime(createTimestamp(50));

    const { record } = await pushMoc(id, 11, { visibility: 'published' });

    expect(record.publishedAt).toBe(createTimestamp(50));
  });

  it('keeps the first publishedAt through unpublishing and republishing', async () => {
    const { id, publishedAt } = await createMoc('published');

    const unpublished = await pushMoc(id, 11, { visibility: 'private' });
    const republished = await pushMoc(id, 12, { visibility: 'published' });

    expect([unpublished.record.publishedAt, republished.record.publishedAt]).toEqual([
      publishedAt,
      publishedAt,
    ]);
  });

  it.each(['title', 'description'])(
    'refuses an objectionable %s on a published MOC',
    async (fieldName) => {
      const { id } = await createMoc('published');

      const { error } = await pushMoc(id, 11, { [fieldName]: 'A shit crane' });

      expect(error).toMatchObject({
        code: 'objectionable_text',
        fields: { [fieldName]: expect.any(String) },
      });
    },
  );

  it('allows any text on a private MOC', async () => {
    expect((await pushMoc(randomUUID(), 10, { title: 'A shit crane' })).status).toBe('applied');
  });
});

describe('visibility conflicts', () => {
  it('stays private when another device edits the description later', async () => {
    const { id } = await createMoc('published');
    await pushMoc(id, 11, chooseVisibility('private', 11));

    const { record } = await pushMoc(id, 12, {
      description: 'Edited',
      ...chooseVisibility('published', 10),
    });

    expect(record).toMatchObject({ description: 'Edited', visibility: 'private' });
  });

  it('unpublishes from a superseded write, and sends that to other devices', async () => {
    const { id } = await createMoc('published');
    await pushMoc(id, 12, { description: 'Edited', ...chooseVisibility('published', 10) });
    const { cursor } = await pullAllRecords(builder, '/mocs');

    const { status } = await pushMoc(id, 11, {
      description: '',
      ...chooseVisibility('private', 11),
    });

    expect(status).toBe('superseded');
    expect((await pullAllRecords(builder, '/mocs', cursor)).records).toMatchObject([
      { description: 'Edited', visibility: 'private', updatedAt: createTimestamp(12) },
    ]);
  });

  it.each([
    ['published', 'private'],
    ['private', 'published'],
  ])(
    'is private when stored %s ties with pushed %s',
    async (storedVisibility, pushedVisibility) => {
      const { id } = await createMoc(storedVisibility);

      const { record } = await pushMoc(id, 11, chooseVisibility(pushedVisibility, 10));

      expect(record.visibility).toBe('private');
    },
  );

  it('rejects a visibilityUpdatedAt in the future', async () => {
    const { id } = await createMoc('private');

    const { error } = await pushMoc(id, 11, {
      visibility: 'published',
      visibilityUpdatedAt: '2999-01-01T00:00:00.000Z',
    });

    expect(error.code).toBe('clock_skew');
  });

  it('restores a deleted MOC private and without its files', async () => {
    const { id } = await createMoc('published');
    await pushDeletion(builder, '/mocs', id, createTimestamp(11));

    const { record } = await pushMoc(id, 12, chooseVisibility('published', 12));

    expect(record).toMatchObject({ visibility: 'private', photos: [] });
  });
});

describe('a MOC that was taken down', () => {
  async function createTakenDownMoc() {
    const { id } = await createMoc('published');
    await server.dependencies.database.transaction((transaction) =>
      takeDownMoc(transaction, { id, userId: builder.id }, new Date(createTimestamp(11))),
    );
    return id;
  }

  it('takes an edit but stays private', async () => {
    const id = await createTakenDownMoc();

    const { record } = await pushMoc(id, 12, { title: 'Edited', visibility: 'published' });

    expect(record).toMatchObject({
      title: 'Edited',
      visibility: 'private',
      takenDownAt: createTimestamp(11),
    });
  });

  it('keeps takenDownAt through deletion and restoration', async () => {
    const id = await createTakenDownMoc();
    await pushDeletion(builder, '/mocs', id, createTimestamp(12));

    const { record } = await pushMoc(id, 13, {});

    expect(record.takenDownAt).toBe(createTimestamp(11));
  });
});
