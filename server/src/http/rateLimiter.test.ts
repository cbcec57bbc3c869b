import { expect, it } from 'vitest';

import { startTestServer } from '../testing/testServer';

const directServer = await startTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });
const proxiedServer = await startTestServer({
  environment: { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: '1' },
});

function signIn(server, email, forwardedFor) {
  return server.guest.request('POST', '/auth/signin', {
    body: { email, password: 'wrong' },
    headers: { 'x-forwarded-for': forwardedFor },
  });
}

it('refuses a request past the limit, and says when to retry', async () => {
  await signIn(proxiedServer, 'ada@example.com', '192.0.2.1');

  const response = await signIn(proxiedServer, 'ada@example.com', '192.0.2.1');

  expect(response.status).toBe(429);
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

it('counts each client behind a trusted proxy separately', async () => {
  await signIn(proxiedServer, 'ada@example.com', '192.0.2.2');

  expect((await signIn(proxiedServer, 'ada@example.com', '192.0.2.3')).status).toBe(401);
});

it('allows one address ten times the limit across emails', async () => {
  const statuses = [];
  for (let index = 0; index < 11; index++) {
    statuses.push((await signIn(proxiedServer, `user${index}@example.com`, '192.0.2.4')).status);
  }

  expect(statuses).toEqual([...Array(10).fill(401), 429]);
});

it('ignores X-Forwarded-For when no proxy is trusted', async () => {
  await signIn(directServer, 'ada@example.com', '192.0.2.5');

  expect((await signIn(directServer, 'ada@example.com', '192.0.2.6')).status).toBe(429);
});
