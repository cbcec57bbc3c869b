import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import {
  createTimestamp,
  pullAllRecords,
  pushDeletion,
  pushRecord,
  pushRecords,
} from '../../testing/testRecords';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer();
await importTestCatalog(server);

describe.each([
  { path: '/copies', requiredFields: { itemId: TEST_ITEMS.falcon }, textField: 'notes' },
  { path: '/wishlist', requiredFields: { itemId: TEST_ITEMS.falcon }, textField: 'notes' },
  { path: '/mocs', requiredFields: { title: 'Crane' }, textField: 'description' },
])('PUT $path', ({ path, requiredFields, textField }) => {
  function buildEdit(id: string, seconds: number, text: string) {
    return { id, updatedAt: createTimestamp(seconds), ...requiredFields, [textField]: text };
  }

  async function createStoredRecord() {
    const user = await server.signUp();
    const id = randomUUID();
    const { record } = await pushRecord(user, path, buildEdit(id, 10, 'stored'));
    return { user, id, record };
  }

  it('returns a new record in the form that a pull returns', async () => {
    const { user, record } = await createStoredRecord();

    expect((await pullAllRecords(user, path)).records).toEqual([record]);
  });

  it('applies a write with a later updatedAt', async () => {
    const { user, id } = await createStoredRecord();

    const result = await pushRecord(user, path, buildEdit(id, 11, 'later'));

    expect(result).toMatchObject({ status: 'applied', record: { [textField]: 'later' } });
  });

  it.each([9, 10])('answers a write at second %i of 10 with the stored record', async (seconds) => {
    const { user, id, record } = await createStoredRecord();

    const result = await pushRecord(user, path, buildEdit(id, seconds, 'not later'));

    expect(result).toEqual({ id, status: 'superseded', record });
  });

  it('reports no change to devices when a request is repeated', async () => {
    const { user, id } = await createStoredRecord();
    const { cursor } = await pullAllRecords(user, path);

    await pushRecord(user, path, buildEdit(id, 10, 'stored'));

    expect((await pullAllRecords(user, path, cursor)).records).toEqual([]);
  });

  it('keeps the stored value of every omitted field', async () => {
    const { user, id, record } = await createStoredRecord();

    const result = await pushRecord(user, path, { id, updatedAt: createTimestamp(11) });

    expect(result.record).toEqual({ ...record, updatedAt: createTimestamp(11) });
  });

  it('rejects a new record that lacks a required field', async () => {
    const result = await pushRecord(await server.signUp(), path, {});

    expect(Object.keys(result.error.fields)).toEqual(Object.keys(requiredFields));
  });

  it('applies the valid records of a batch that has invalid ones', async () => {
    const user = await server.signUp();
    const records = [
      null,
      { ...buildEdit(randomUUID(), 0, ''), [textField]: 7 },
      buildEdit(randomUUID(), 0, ''),
    ];

    const { body } = await user.put(path, { records });

    expect(body.results.map((result) => result.status)).toEqual([
      'rejected',
      'rejected',
      'applied',
    ]);
  });

  it('keeps only a tombstone of a deleted record', async () => {
    const { user, id } = await createStoredRecord();
    const deletedAt = createTimestamp(11);

    await pushDeletion(user, path, id, deletedAt);

    expect((await pullAllRecords(user, path)).records).toEqual([
      { id, updatedAt: deletedAt, deletedAt },
    ]);
  });

  it('ignores a deletion that is earlier than the last edit', async () => {
    const { user, id, record } = await createStoredRecord();

    const result = await pushDeletion(user, path, id, createTimestamp(9));

    expect(result).toEqual({ id, status: 'superseded', record });
  });

  it('keeps a record deleted when its creation arrives after its deletion', async () => {
    const user = await server.signUp();
    const id = randomUUID();
    await pushDeletion(user, path, id, createTimestamp(11));

    const result = await pushRecord(user, path, buildEdit(id, 10, 'delayed'));

    expect(result).toMatchObject({
      status: 'superseded',
      record: { deletedAt: createTimestamp(11) },
    });
  });

  it('restores a deleted record on a later edit, without the erased content', async () => {
    const { user, id } = await createStoredRecord();
    await pushDeletion(user, path, id, createTimestamp(11));

    const result = await pushRecord(user, path, {
      id,
      updatedAt: createTimestamp(12),
      ...requiredFields,
    });

    expect(result.record).toMatchObject({ deletedAt: null, [textField]: '' });
  });

  it('stores the latest of several writes to one id in a batch', async () => {
    const user = await server.signUp();
    const id = randomUUID();

    await pushRecords(user, path, [
      buildEdit(id, 1, 'first'),
      buildEdit(id, 3, 'latest'),
      buildEdit(id, 2, 'second'),
    ]);

    expect((await pullAllRecords(user, path)).records).toMatchObject([{ [textField]: 'latest' }]);
  });

  it("rejects an edit and a deletion of another user's id, and changes nothing", async () => {
    const { user, id, record } = await createStoredRecord();
    const deletion = { id, updatedAt: createTimestamp(12), deletedAt: createTimestamp(12) };

    const results = await pushRecords(await server.signUp(), path, [
      buildEdit(id, 11, 'other'),
      deletion,
    ]);

    const rejection = {
      id,
      status: 'rejected',
      error: { code: 'forbidden', message: expect.any(String) },
    };
    expect(results).toEqual([rejection, rejection]);
    expect((await pullAllRecords(user, path)).records).toEqual([record]);
  });

  it('gives an id that several users create at once to one of them', async () => {
    const users = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
    const edit = buildEdit(randomUUID(), 0, '');

    const results = await Promise.all(users.map((user) => pushRecord(user, path, edit)));

    expect(results.map((result) => result.status).sort()).toEqual([
      'applied',
      'rejected',
      'rejected',
    ]);
  });

  it('stores text as typed', async () => {
    const user = await server.signUp();
    const text = " <script>'; --%_ \\ ? 🧱\n";

    await pushRecord(user, path, buildEdit(randomUUID(), 0, text));

    expect((await pullAllRecords(user, path)).records[0][textField]).toBe(text);
  });
});

describe('the push request', () => {
  const itemId = TEST_ITEMS.falcon;

  it.each([
    { aheadSeconds: 300, errorCode: undefined },
    { aheadSeconds: 301, errorCode: 'clock_skew' },
  ])(
    'gives $errorCode for an updatedAt $aheadSeconds s ahead',
    async ({ aheadSeconds, errorCode }) => {
      const user = await server.signUp();
      server.clock.setTime(createTimestamp(0));

      const result = await pushRecord(user, '/copies', {
        itemId,
        updatedAt: createTimestamp(aheadSeconds),
      });

      expect(result.error?.code).toBe(errorCode);
    },
  );

  it('reports the server time', async () => {
    const user = await server.signUp();
    server.clock.setTime(createTimestamp(5));

    const { body } = await user.put('/copies', { records: [] });

    expect(body).toEqual({ results: [], serverTime: createTimestamp(5) });
  });

  it('refuses more than 200 records', async () => {
    const user = await server.signUp();

    const { status } = await user.put('/copies', { records: Array(201).fill({ itemId }) });

    expect(status).toBe(400);
  });

  it('keeps the createdAt of the first write', async () => {
    const user = await server.signUp();
    const { id } = await pushRecord(user, '/copies', { itemId, createdAt: createTimestamp(-5) });

    const result = await pushRecord(user, '/copies', {
      id,
      updatedAt: createTimestamp(2),
      createdAt: createTimestamp(1),
    });

    expect(result.record.createdAt).toBe(createTimestamp(-5));
  });

  it('ignores a field that the server does not know', async () => {
    const result = await pushRecord(await server.signUp(), '/copies', { itemId, futureField: 1 });

    expect(result.status).toBe('applied');
  });
});
