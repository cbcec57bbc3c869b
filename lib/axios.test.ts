import { startFakeServer } from '@/dev/fake-server/startFakeServer';
import { registerCleanup } from '@/dev/testing/cleanups';

import { toApiError } from './apiError';
import { createHttpClient } from './axios';

async function startClient() {
  const server = await startFakeServer();
  registerCleanup(server.stop);
  const options = { baseUrl: server.url, getToken: () => 'token', onSessionRejected: jest.fn() };
  return { server, httpClient: createHttpClient(options) };
}

it('gives a request 15 s', async () => {
  const { httpClient } = await startClient();

  expect(httpClient.defaults.timeout).toBe(15_000);
});

it('reports a request that gets no answer as a timeout', async () => {
  const { server, httpClient } = await startClient();
  server.setHandler('GET /slow', () => new Promise(() => {}));

  const error = await httpClient.get('/slow', { timeout: 1 }).catch(toApiError);

  expect(error).toEqual({ status: null, code: 'timeout' });
});

it("reports a proxy's error page by its status", async () => {
  const { server, httpClient } = await startClient();
  server.setHandler('GET /me', (context) => context.html('<h1>Bad gateway</h1>', 502));

  expect(await httpClient.get('/me').catch(toApiError)).toEqual({
    status: 502,
    code: 'unknown_error',
  });
});

it('never sends the token to another server', async () => {
  const [{ httpClient }, { server: otherServer }] = [await startClient(), await startClient()];

  await httpClient.get(`${otherServer.url}/me`).catch(toApiError);

  expect(otherServer.requests).toEqual([]);
});
