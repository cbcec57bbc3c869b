import { gunzipSync } from 'node:zlib';

import { Hono } from 'hono';
import { expect, it } from 'vitest';

import { compressResponses } from './compression';

function requestBody({ body = 'é'.repeat(2000), contentType = 'text/csv', encoding = 'gzip' }) {
  const app = new Hono()
    .use(compressResponses())
    .get('/', (context) => context.body(body, 201, { 'Content-Type': contentType, ETag: 'W/"1"' }));
  return app.request('/', { headers: { 'Accept-Encoding': encoding } });
}

it.each([2000, 2_000_000])('compresses a text of %i characters', async (characterCount) => {
  const body = 'é'.repeat(characterCount);

  const response = await requestBody({ body, encoding: 'br, gzip' });

  expect(response.headers.get('Content-Encoding')).toBe('gzip');
  expect(gunzipSync(await response.arrayBuffer()).toString()).toBe(body);
});

it("keeps the handler's status and headers", async () => {
  const response = await requestBody({});

  expect([response.status, response.headers.get('ETag')]).toEqual([201, 'W/"1"']);
});

it('tells caches that a text response depends on Accept-Encoding', async () => {
  const response = await requestBody({ encoding: 'identity' });

  expect(response.headers.get('Vary')).toBe('Accept-Encoding');
});

it.each([
  ['a short text', { body: 'short' }],
  ['an image', { contentType: 'image/jpeg' }],
  ['a text for a client that refuses gzip', { encoding: 'br, gzip;q=0' }],
])('sends %s uncompressed', async (_description, options) => {
  const response = await requestBody({ body: 'a'.repeat(2000), ...options });

  expect(response.headers.has('Content-Encoding')).toBe(false);
  expect(await response.text()).toMatch(/^(short|a{2000})$/);
});
