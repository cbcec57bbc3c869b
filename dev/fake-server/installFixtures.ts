import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { uniqBy } from 'es-toolkit';

import {
  getExportFixturePath,
  MEDIA_FIXTURE_DIRECTORY,
  RESPONSES_FILE,
} from '@/dev/fake-server/fixturePaths';
import type { FakeServer } from '@/dev/fake-server/startFakeServer';
import type {
  GalleryPage,
  ItemSummary,
  PartsExportFormat,
  SetIndexPage,
} from '@/redux/api/generated/studshelfApi';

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

function installExportFixtures(server: FakeServer): void {
  server.setHandler('GET /exports/collection.csv', async (context) =>
    context.text(await readFile(getExportFixturePath('collection'), 'utf8')),
  );
  server.setHandler('POST /exports/parts', async (context) => {
    const format = context.req.query('format') as PartsExportFormat;
    return context.text(await readFile(getExportFixturePath(format), 'utf8'));
  });
}

/** Accepts reports and blocks, which have no effect. */
function acceptModerationRequests(server: FakeServer, gallery: GalleryPage): void {
  const routes = gallery.items.flatMap(({ id, builder }) => [
    `POST /mocs/${id}/abuse-reports`,
    `PUT /me/blocked-users/${builder.id}`,
    `DELETE /me/blocked-users/${builder.id}`,
  ]);
  routes.forEach((route) => server.setHandler(route, (context) => context.body(null, 204)));
}

/**
 * Answers the routes that need the catalog or a business rule with what `recordFixtures.ts` stored.
 * An import, an export and a part coverage get the same answer, whatever the request holds.
 */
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
    const method = responsePath.startsWith('/imports/') ? 'POST' : 'GET';
    server.setResponse(`${method} ${responsePath}`, body);
  }
  installExportFixtures(server);
  acceptModerationRequests(server, responsesByPath['/gallery'] as GalleryPage);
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
