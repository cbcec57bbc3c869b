import { gunzipSync } from 'node:zlib';

import { Hono } from 'hono';
import { expect, it } from 'vitest';

import { respondWithText } from './compressedResponse';

function requestBody({ body = 'é'.repeat(2000), encoding = 'gzip' }) {
  const app = new Hono().get('/', (context) =>
    respondWithText(context, body, { 'Content-Type': 'text/csv' }),
  );
  return app.request('/', { headers: { 'Accept-Encoding': encoding } });
}

it.each([2000, 2_000_000])('compresses a text of %i characters', async (characterCount) => {
  const body = 'é'.repeat(characterCount);

  const response = await requestBody({ body, encoding: 'br, gzip' });

  expect(response.headers.get('Content-Encoding')).toBe('gzip');
  expect(gunzipSync(await response.arrayBuffer()).toString()).toBe(body);
});

it("keeps the handler's headers", async () => {
  const response = await requestBody({});

  expect(response.headers.get('Content-Type')).toBe('text/csv');
});

it('tells caches that a text response depends on Accept-Encoding', async () => {
  const response = await requestBody({ encoding: 'identity' });

  expect(response.headers.get('Vary')).toBe('Accept-Encoding');
});

it.each([
  ['a short text', { body: 'short' }],
  ['a text for a client that refuses gzip', { encoding: 'br, gzip;q=0' }],
])('sends %s uncompressed', async (_description, options) => {
  const response = await requestBody({ body: 'a'.repeat(2000), ...options });

  expect(response.headers.has('Content-Encoding')).toBe(false);
  expect(await response.text()).toMatch(/^(short|a{2000})$/);
});
