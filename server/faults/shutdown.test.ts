import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import { expect, it } from 'vitest';

import { TEST_ITEMS } from '../src/testing/testCatalog';
import { createTimestamp } from '../src/testing/testRecords';
import { startDeployment } from './deployment';
import { startDisposableMysql } from './disposableMysql';

const mysql = await startDisposableMysql();

it('finishes an open request after SIGTERM, then exits', async () => {
  const { server, user, guest } = await startDeployment(mysql);
  const openRequest = request(`${server.url}/copies`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(openRequest, 'continue');

  const exitCode = server.stop('SIGTERM');
  await expect.poll(() => guest.get('/health').catch(() => 'refused')).toBe('refused');
  openRequest.end(
    JSON.stringify({
      records: [{ id: randomUUID(), updatedAt: createTimestamp(0), itemId: TEST_ITEMS.falcon }],
    }),
  );
  const [response] = await once(openRequest, 'response');
  response.resume();

  expect(response.statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});
