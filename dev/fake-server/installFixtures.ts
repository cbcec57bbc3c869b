import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { uniqBy } from 'es-toolkit';

import type { FakeServer } from '@/dev/fake-server/startFakeServer';
import type { ItemSummary, SetIndexPage } from '@/redux/api/generated/studshelfApi';

export const RESPONSES_FILE = path.join(__dirname, 'fixtures/responses.json');
export const MEDIA_FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/media');

/** Parses the recorded response bodies, and collects every catalog item that they mention. */
function parseResponses(json: string) {
  const items: ItemSummary[] = [];
  const responses: Record<string, object> = JSON.parse(json, (key, value) => {
    if (key === 'item' || key === 'boxedSet') {
      items.push(value);
    }
    return value;
  });
  return { responses, mentionedItems: items.filter(Boolean) };
}

function searchItems(items: ItemSummary[], { q = '', type, theme }: Record<string, string>) {
  const matches = items.filter(
    (item) =>
      `${item.number} ${item.name}`.toLowerCase().includes(q.toLowerCase()) &&
      (!type || item.type === type) &&
      (!theme || item.theme === theme),
  );
  return { items: matches, nextCursor: null, totalCount: matches.length };
}

function buildSetIndex(sets: ItemSummary[]): SetIndexPage {
  return {
    ids: sets.map(({ id }) => id),
    numbers: sets.map(({ number }) => number),
    names: sets.map(({ name }) => name),
    themes: sets.map(({ theme }) => theme),
    years: sets.map(({ year }) => year),
    pieceCounts: sets.map(({ pieces }) => pieces),
    nextCursor: null,
  };
}

/** Answers the catalog, value and gallery routes with what `recordFixtures.ts` stored. */
export async function installFixtures(server: FakeServer): Promise<void> {
  const { responses, mentionedItems } = parseResponses(await readFile(RESPONSES_FILE, 'utf8'));
  const { emptyItemDetail, emptyValueHistory, ...responsesByPath } = responses;
  const { items: sets } = responsesByPath['/catalog'] as { items: ItemSummary[] };
  const items = uniqBy([...sets, ...mentionedItems], (item) => item.id);
  server.addItems(items);

  for (const item of items) {
    server.setResponse(`GET /catalog/${item.id}`, { ...emptyItemDetail, ...item });
    server.setResponse(`GET /catalog/${item.id}/value-history`, { ...emptyValueHistory });
  }
  for (const [responsePath, body] of Object.entries(responsesByPath)) {
    server.setResponse(`GET ${responsePath}`, body);
  }
  server.setResponse('GET /catalog/set-index', buildSetIndex(sets));
  server.setHandler('GET /catalog', (context) =>
    context.json(searchItems(items, context.req.query())),
  );

  for (const fileName of await readdir(MEDIA_FIXTURE_DIRECTORY)) {
    const image = new Uint8Array(await readFile(path.join(MEDIA_FIXTURE_DIRECTORY, fileName)));
    server.setHandler(`GET /media/${path.parse(fileName).name}`, (context) =>
      context.body(image, 200, { 'Content-Type': 'image/jpeg' }),
    );
  }
}
