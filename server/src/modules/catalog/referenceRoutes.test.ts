import { describe, expect, it } from 'vitest';

import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import { startTestServer } from '../../testing/testServer';
import { buildSetIndexPage, SET_INDEX_PAGE_SIZE } from './setIndex';

const server = await startTestServer();
await importTestCatalog(server);

describe('GET /catalog/facets', () => {
  it('counts the items of each top-level theme and gives the year span', async () => {
    const { body } = await server.guest.get('/catalog/facets');

    expect(body).toEqual({
      themes: [
        { name: 'Collectible Minifigures', itemCount: 3 },
        { name: 'Icons', itemCount: 1 },
        { name: 'Star Wars', itemCount: 3 },
        { name: 'Technic', itemCount: 1 },
      ],
      minYear: 2017,
      maxYear: 2026,
    });
  });
});

describe('GET /colors', () => {
  it('lists the unknown color and black under their ids', async () => {
    const { body } = await server.guest.get('/colors');

    expect(body.items.slice(0, 2)).toEqual([
      { id: -1, name: '[Unknown]', rgb: '0033B2', isTransparent: false },
      { id: 0, name: 'Black', rgb: '05131D', isTransparent: false },
    ]);
  });
});

describe('GET /catalog/set-index', () => {
  async function revalidate(entityTag: string) {
    const headers = { 'if-none-match': entityTag };
    return (await server.guest.request('GET', '/catalog/set-index', { headers })).status;
  }

  it('lists only sets, largest first', async () => {
    const { body } = await server.guest.get('/catalog/set-index');

    expect(body.pieceCounts).toEqual([7541, 1949, 1101, 40, 8, 0]);
    expect([body.ids[0], body.numbers[0]]).toEqual([TEST_ITEMS.falcon, '75192-1']);
  });

  it('continues on a second page', () => {
    const sets = Array.from({ length: SET_INDEX_PAGE_SIZE + 1 }, (_, id) => ({ id, type: 'set' }));

    const { nextCursor } = buildSetIndexPage(sets, 0);

    expect(buildSetIndexPage(sets, Number(nextCursor))).toMatchObject({
      ids: [SET_INDEX_PAGE_SIZE],
      nextCursor: null,
    });
  });

  it('answers 304 until the next import', async () => {
    const entityTag = (await server.guest.get('/catalog/set-index')).headers.get('etag');
    expect(await revalidate(entityTag)).toBe(304);

    await importTestCatalog(server);

    expect(await revalidate(entityTag)).toBe(200);
  });
});
