import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { createContractClient } from './contractClient';
import { startFakeContractServer, startRealContractServer } from './startContractServers';

const EARLIER_TIME = '2025-01-01T10:00:00.000Z';
const LATER_TIME = '2025-01-01T11:00:00.000Z';

describe.each([
  ['fake server', startFakeContractServer],
  ['real server', startRealContractServer],
])('%s', (_name, startServer) => {
  let server, sendRequest, signUp, itemId;

  beforeAll(async () => {
    server = await startServer();
    ({ sendRequest, signUp } = createContractClient(server.url));
    itemId = (await sendRequest('GET /catalog', { query: { q: '75192-1' } })).body.items[0].id;
  });

  afterAll(() => server.stop());

  describe('public reads', () => {
    it.each([
      '/catalog',
      '/catalog/facets',
      '/catalog/set-index',
      '/catalog/bag-codes',
      '/catalog/{id}',
      '/catalog/{id}/value-history',
      '/colors',
      '/currencies',
      '/gallery',
    ])('answers a guest at %s', async (path) => {
      const response = await sendRequest(`GET ${path}`, { pathParams: { id: itemId } });

      expect(response.status).toBe(200);
    });

    it('answers 404 for an unknown item', async () => {
      const response = await sendRequest('GET /catalog/{id}', { pathParams: { id: randomUUID() } });

      expect(response.status).toBe(404);
    });
  });

  describe('calculated answers', () => {
    it('reports the part coverage of a set', async () => {
      const request = { ...(await signUp()), query: { setId: itemId } };

      const { body } = await sendRequest('GET /me/part-coverage', request);

      expect(body.requiredQuantity).toBeGreaterThan(0);
    });

    it.each([
      ['collection', 'Set Number\n75192-1'],
      ['parts', 'Part,Color,Quantity\n3001,4,2'],
    ])('previews a %s import', async (target, csv) => {
      const body = new FormData();
      body.set('file', new Blob([csv]), 'list.csv');

      const response = await sendRequest(`POST /imports/${target}`, { ...(await signUp()), body });

      expect(response.body.rows).not.toHaveLength(0);
    });

    it('exports the collection', async () => {
      const { status } = await sendRequest('GET /exports/collection.csv', await signUp());

      expect(status).toBe(200);
    });
  });

  describe('authentication', () => {
    it('signs in with the login of a sign-up', async () => {
      const { login } = await signUp();

      const { body } = await sendRequest('POST /auth/signin', { body: login });

      expect((await sendRequest('GET /me', { token: body.token })).body.email).toBe(login.email);
    });

    it('refuses a wrong password', async () => {
      const { login } = await signUp();

      const response = await sendRequest('POST /auth/signin', {
        body: { ...login, password: 'x' },
      });

      expect([response.status, response.body.error.code]).toEqual([401, 'invalid_credentials']);
    });

    it('refuses a second account for an email', async () => {
      const { login } = await signUp();

      const { body } = await sendRequest('POST /auth/signup', {
        body: { ...login, displayName: 'Al' },
      });

      expect(body.error.code).toBe('email_taken');
    });

    it('revokes the token at sign-out', async () => {
      const { token } = await signUp();

      await sendRequest('POST /auth/signout', { token });

      expect((await sendRequest('GET /me', { token })).body.error.code).toBe('unauthenticated');
    });

    it("answers account_deleted to a deleted user's token", async () => {
      const { token } = await signUp();

      await sendRequest('DELETE /me', { token });

      expect((await sendRequest('GET /me', { token })).body.error.code).toBe('account_deleted');
    });
  });

  describe.each([
    ['/copies', 'notes'],
    ['/wishlist', 'notes'],
    ['/mocs', 'title'],
  ])('records at %s', (path, textField) => {
    function buildRecord(fields = {}) {
      return { id: randomUUID(), itemId, updatedAt: EARLIER_TIME, [textField]: 'first', ...fields };
    }

    async function pushRecord(token, record) {
      return (await sendRequest(`PUT ${path}`, { token, body: { records: [record] } })).body
        .results[0];
    }

    async function pullRecords(token, query = {}) {
      return (await sendRequest(`GET ${path}`, { token, query })).body;
    }

    it('requires a token', async () => {
      expect((await sendRequest(`GET ${path}`)).status).toBe(401);
    });

    it('applies a write with a later updatedAt', async () => {
      const { token } = await signUp();
      const { id } = await pushRecord(token, buildRecord());

      await pushRecord(token, buildRecord({ id, updatedAt: LATER_TIME, [textField]: 'second' }));

      expect((await pullRecords(token)).records).toMatchObject([{ id, [textField]: 'second' }]);
    });

    it('supersedes a write with an earlier updatedAt', async () => {
      const { token } = await signUp();
      const { id } = await pushRecord(token, buildRecord({ updatedAt: LATER_TIME }));

      const result = await pushRecord(token, buildRecord({ id, [textField]: 'second' }));

      expect(result).toMatchObject({ status: 'superseded', record: { [textField]: 'first' } });
    });

    it('delivers a deletion after the cursor as a tombstone', async () => {
      const { token } = await signUp();
      await pushRecord(token, buildRecord());
      const { id } = await pushRecord(token, buildRecord());
      const { cursor } = await pullRecords(token);
      const tombstone = { id, updatedAt: LATER_TIME, deletedAt: LATER_TIME };

      await pushRecord(token, tombstone);

      expect((await pullRecords(token, { cursor })).records).toEqual([tombstone]);
    });

    it("does not deliver another user's record", async () => {
      await pushRecord((await signUp()).token, buildRecord());

      expect((await pullRecords((await signUp()).token)).records).toEqual([]);
    });

    it("rejects a write to another user's record", async () => {
      const { id } = await pushRecord((await signUp()).token, buildRecord());

      const result = await pushRecord(
        (await signUp()).token,
        buildRecord({ id, updatedAt: LATER_TIME }),
      );

      expect(result.status).toBe('rejected');
    });
  });

  describe('media', () => {
    async function uploadCopyPhoto(token) {
      const copy = { id: randomUUID(), itemId, updatedAt: EARLIER_TIME };
      await sendRequest('PUT /copies', { token, body: { records: [copy] } });
      const create = { width: 8, height: 8, channels: 3, background: 'red' };
      const jpeg = await sharp({ create }).jpeg().toBuffer();
      const body = new FormData();
      const fields = { id: randomUUID(), ownerType: 'copy', ownerId: copy.id, mediaRole: 'photo' };
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append('file', new Blob([jpeg], { type: 'image/jpeg' }), 'photo.jpg');
      return (await sendRequest('POST /media', { token, body })).body.storageKey;
    }

    async function getFileStatus(token, key) {
      return (await sendRequest('GET /media/{key}', { token, pathParams: { key } })).status;
    }

    it('lists an upload on its owner', async () => {
      const { token } = await signUp();

      const storageKey = await uploadCopyPhoto(token);

      const { body } = await sendRequest('GET /copies', { token });
      expect(body.records).toMatchObject([{ photos: [{ storageKey }] }]);
    });

    it('serves a file only to its owner', async () => {
      const [owner, otherUser] = [await signUp(), await signUp()];

      const key = await uploadCopyPhoto(owner.token);

      expect(await getFileStatus(owner.token, key)).toBe(200);
      expect(await getFileStatus(otherUser.token, key)).toBeGreaterThanOrEqual(403);
    });

    it('stops serving a deleted file', async () => {
      const { token } = await signUp();
      const key = await uploadCopyPhoto(token);

      await sendRequest('DELETE /media/{key}', { token, pathParams: { key } });

      expect(await getFileStatus(token, key)).toBe(404);
    });
  });
});
