import { describe, expect, it } from 'vitest';

import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer();
await importTestCatalog(server);

function getBagCode(code: string) {
  return server.guest.get(`/catalog/bag/${encodeURIComponent(code)}`);
}

describe('GET /catalog/bag/:code', () => {
  it('returns the figure, its boxed set, its series and its value ranges', async () => {
    const { body } = await getBagCode('6472866');

    expect(body).toMatchObject({
      item: { id: TEST_ITEMS.detective, name: 'Film Noir Detective' },
      boxedSet: { id: TEST_ITEMS.detectiveBox },
      series: { number: '71045', name: 'Series 25' },
      isConfirmed: true,
      valueRanges: [{ grade: 'used' }, { grade: 'new_sealed' }],
    });
  });

  it('returns the set for a box that holds a vehicle', async () => {
    const { body } = await getBagCode('6590734');

    expect(body).toMatchObject({ item: { id: TEST_ITEMS.roadRoller }, boxedSet: null });
  });

  it('marks a code with one source as unconfirmed', async () => {
    expect((await getBagCode('6590734')).body.isConfirmed).toBe(false);
  });

  it('trims the code', async () => {
    expect((await getBagCode(' 6472866\n')).status).toBe(200);
  });

  it.each(['647286', '6472866 249S3 13960369 025303', '%', 'appearances'])(
    'answers 404 for %s, which is no exact match',
    async (code) => {
      expect((await getBagCode(code)).status).toBe(404);
    },
  );
});

describe('GET /catalog/bag-codes', () => {
  it('lists the same entries as the single lookup', async () => {
    const { body } = await server.guest.get('/catalog/bag-codes');

    expect(body.items).toContainEqual((await getBagCode('6472866')).body);
  });

  it('answers 304 while the table is unchanged', async () => {
    const { headers } = await server.guest.get('/catalog/bag-codes');

    const response = await server.guest.request('GET', '/catalog/bag-codes', {
      headers: { 'if-none-match': headers.get('etag') },
    });

    expect(response.status).toBe(304);
  });
});
