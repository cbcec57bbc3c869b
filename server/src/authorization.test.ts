import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createApiClient } from './testing/apiClient';
import { OPERATIONS } from './testing/openApiOperations';
import { importTestCatalog, TEST_ITEMS } from './testing/testCatalog';
import { uploadTestFile } from './testing/testMedia';
import { createTimestamp, pushDeletion, pushRecord } from './testing/testRecords';
import { startTestServer } from './testing/testServer';
import { createUserData, PRIVATE_NOTE } from './testing/userData';

const server = await startTestServer();
await importTestCatalog(server);

const requiresToken = (operation) =>
  operation.security?.every((scheme) => 'sessionToken' in scheme);

it('leaves only these operations open to guests, apart from catalog reads', () => {
  const openOperations = OPERATIONS.filter((operation) => !requiresToken(operation))
    .map((operation) => operation.name)
    .filter((name) => !name.startsWith('GET /catalog'));

  expect(openOperations.sort()).toEqual([
    'GET /colors',
    'GET /currencies',
    'GET /gallery',
    'GET /health',
    'GET /media/{key}',
    'GET /mocs/{id}',
    'POST /auth/password-reset',
    'POST /auth/password-reset/confirm',
    'POST /auth/signin',
    'POST /auth/signup',
    'POST /exports/parts',
  ]);
});

const signedOutUser = await server.signUp();
await signedOutUser.post('/auth/signout');
const deletedUser = await server.signUp();
await deletedUser.delete('/me');
const unsignedToken = (await server.signUp()).token.replace(/[^.]+$/, '');

describe.each(OPERATIONS.filter(requiresToken).map((operation) => [operation.name, operation]))(
  '%s',
  (_name, { method, path }) => {
    it.each([
      ['no token', server.guest, 'unauthenticated'],
      [
        'a token without a signature',
        createApiClient(server.url, unsignedToken),
        'unauthenticated',
      ],
      ['a revoked token', signedOutUser, 'unauthenticated'],
      ["a deleted account's token", deletedUser, 'account_deleted'],
    ])('refuses %s', async (_description, client, expectedCode) => {
      const response = await client.request(method, path.replace(/{\w+}/g, randomUUID()));

      expect([response.status, response.body.error.code]).toEqual([401, expectedCode]);
    });
  },
);

describe("another user's data", async () => {
  const owner = await server.signUp();
  const ownerData = await createUserData(owner);
  const otherUser = await server.signUp();
  const recordCases = [
    ['/copies', ownerData.copyId],
    ['/mocs', ownerData.mocId],
    ['/wishlist', ownerData.wishlistEntryId],
  ];

  it.each([
    '/copies',
    '/mocs',
    '/wishlist',
    '/me/valuation',
    '/exports/collection.csv',
    '/gallery',
  ])('is absent from GET %s', async (route) => {
    const response = await otherUser.get(route);

    expect(response.status).toBe(200);
    expect(response.text).not.toMatch(
      new RegExp([PRIVATE_NOTE, TEST_ITEMS.falcon, ownerData.mocId].join('|')),
    );
  });

  it.each(recordCases)('cannot be overwritten through PUT %s', async (route, id) => {
    const record = {
      id,
      updatedAt: createTimestamp(1),
      itemId: TEST_ITEMS.xWing,
      title: 'Crane',
      notes: '',
      description: '',
    };

    const result = await pushRecord(otherUser, route, record);

    expect(result.status).toBe('rejected');
    expect(JSON.stringify(result)).not.toContain(PRIVATE_NOTE);
    expect((await owner.get(route)).text).toContain(PRIVATE_NOTE);
  });

  it.each(recordCases)('cannot be deleted through PUT %s', async (route, id) => {
    await pushDeletion(otherUser, route, id, createTimestamp(1));

    expect((await owner.get(route)).text).toContain(PRIVATE_NOTE);
  });

  it.each([
    ['a private MOC', `/mocs/${ownerData.mocId}`],
    ["a private MOC's part coverage", `/me/part-coverage?mocId=${ownerData.mocId}`],
    ["a private MOC's photo", `/media/${ownerData.mocPhotoId}`],
    ["a copy's photo", `/media/${ownerData.copyPhotoId}`],
    ["a copy's thumbnail", `/media/${ownerData.copyPhotoId}?size=thumbnail`],
  ])('is unreadable: %s', async (_description, path) => {
    expect((await owner.get(path)).status).toBe(200);
    expect((await otherUser.get(path)).status).toBeOneOf([403, 404]);
    expect((await server.guest.get(path)).status).toBeOneOf([401, 403, 404]);
  });

  it('keeps its file after DELETE /media/:key', async () => {
    await otherUser.delete(`/media/${ownerData.copyPhotoId}`);

    expect((await owner.get(`/media/${ownerData.copyPhotoId}`)).status).toBe(200);
  });

  it('gains no photo through POST /media', async () => {
    await uploadTestFile(otherUser, { ownerType: 'copy', ownerId: ownerData.copyId });

    expect((await owner.get('/copies')).body.records[0].photos).toHaveLength(1);
  });
});
