import { describe, expect, it } from 'vitest';

import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import { TEST_CATALOG_FILES } from '../../testing/testCatalogFiles';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer();
const keyChainRows = Array.from({ length: 60 }, (_, index) => `8500${index}-1,Key Chain,2010,7,0,`);
await importTestCatalog(server, { sets: TEST_CATALOG_FILES.sets + keyChainRows.join('\n') });

async function searchNumbers(queryString: string) {
  const { body } = await server.guest.get(`/catalog?${queryString}`);
  return body.items.map((item) => item.number);
}

describe('GET /catalog', () => {
  it('returns a guest the summary of a set, with its top-level theme', async () => {
    const { body } = await server.guest.get('/catalog?q=75192');

    expect(body).toEqual({
      items: [
        {
          id: TEST_ITEMS.falcon,
          type: 'set',
          number: '75192-1',
          name: 'Millennium Falcon',
          theme: 'Star Wars',
          year: 2017,
          pieces: 7541,
          imageUrl: 'https://images.example/75192-1.jpg',
        },
      ],
      nextCursor: null,
      totalCount: 1,
    });
  });

  it.each([
    ['type', 'q=film+noir&type=minifig', ['fig-014655']],
    ['theme', 'theme=Icons', ['10362-1']],
    ['year', 'type=set&year=2023', ['75355-1']],
    ['year range', 'type=set&year=2017-2023&sort=oldest', ['75192-1', '75355-1']],
    ['an unknown theme', 'theme=Nothing', []],
  ])('filters by %s', async (_, queryString, expectedNumbers) => {
    expect(await searchNumbers(queryString)).toEqual(expectedNumbers);
  });

  it('lists every match once across pages', async () => {
    const firstPage = (await server.guest.get('/catalog?q=chain')).body;
    const lastPage = (await server.guest.get(`/catalog?q=chain&cursor=${firstPage.nextCursor}`))
      .body;

    const ids = [...firstPage.items, ...lastPage.items].map((item) => item.id);
    expect(firstPage.items).toHaveLength(50);
    expect(new Set(ids).size).toBe(60);
    expect(lastPage.nextCursor).toBeNull();
  });

  it.each(['type=brick', 'year=soon', 'sort=price', 'cursor=-1', `q=${'a'.repeat(201)}`])(
    'rejects %.20s',
    async (queryString) => {
      const response = await server.guest.get(`/catalog?${queryString}`);

      expect(response.status).toBe(400);
    },
  );
});
