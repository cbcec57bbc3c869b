import { expect, it } from 'vitest';

import { startTestServer } from './testing/testServer';

const server = await startTestServer();

it('reports health when the database is reachable', async () => {
  expect((await server.guest.get('/health')).body).toEqual({ status: 'ok' });
});

it('responds to an unknown route in the error format', async () => {
  const response = await server.guest.get('/no-such-route');

  expect(response.body).toEqual({
    error: { code: 'not_found', message: 'no such route', requestId: expect.any(String) },
  });
});

it('responds to malformed JSON with 400', async () => {
  const response = await fetch(`${server.url}/auth/signin`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"email":',
  });

  expect(response.status).toBe(400);
});

it('refuses a JSON body above 4 MB', async () => {
  const response = await server.guest.post('/auth/signin', { email: 'a'.repeat(4 * 1024 * 1024) });

  expect([response.status, response.body.error.code]).toEqual([413, 'body_too_large']);
});

it("logs a failed query's code without its parameters", async () => {
  const { database, logger } = server.dependencies;
  const error = await database
    .execute("SELECT 'private note' FROM missing_table")
    .catch((failure) => failure);

  logger.error({ err: error }, 'request failed');

  expect(server.logLines.at(-1)).toContain('ER_NO_SUCH_TABLE');
  expect(server.logLines.at(-1)).not.toContain('private note');
});
