import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer, request } from 'node:http';
import { promisify } from 'node:util';

import { createConnection } from 'mysql2/promise';
import { expect, it, onTestFinished } from 'vitest';

import { createApiClient } from '../src/testing/apiClient';
import { uploadTestFile } from '../src/testing/testMedia';
import { startDeployment } from './deployment';
import { startDisposableMysql } from './disposableMysql';
import { startDisposableS3 } from './disposableS3';

const mysql = await startDisposableMysql();
const s3Settings = await startDisposableS3();

/** Starts two server processes behind a proxy that alternates between them. */
async function startCluster(settings = {}) {
  const deployment = await startDeployment(mysql, { ...s3Settings, ...settings });
  const servers = [deployment.server, await deployment.startProcess('0')];
  let requestCount = 0;
  const proxy = createServer((incoming, outgoing) => {
    const { url } = servers[requestCount++ % servers.length];
    const { method, headers } = incoming;
    const forwarded = request(url + incoming.url, { method, headers }, (response) => {
      response.pipe(outgoing.writeHead(response.statusCode, response.headers));
    });
    incoming.pipe(forwarded.on('error', () => outgoing.destroy()));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => void proxy.close());

  return {
    ...deployment,
    servers,
    url: `http://127.0.0.1:${proxy.address().port}`,
    getRequestCount: () => requestCount,
  };
}

it('passes the contract suite', async () => {
  const cluster = await startCluster();

  await promisify(execFile)('npm', ['run', 'test:contract'], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, CONTRACT_API_URL: cluster.url },
  });

  expect(cluster.getRequestCount()).toBeGreaterThan(10);
});

it('serves from one process a file uploaded to the other, through the S3 store', async () => {
  const cluster = await startCluster();
  const user = createApiClient(cluster.url, cluster.user.token);

  const upload = await uploadTestFile(user);

  expect((await user.get(upload.path)).status).toBe(200);
  expect(await readdir(cluster.environment.MEDIA_DIRECTORY)).toEqual([]);
});

it('applies one rate limit across both processes', async () => {
  const guest = createApiClient((await startCluster({ RATE_LIMIT_PER_MINUTE: '3' })).url);

  const statuses = [];
  for (let attempt = 0; attempt < 4; attempt++) {
    const response = await guest.post('/auth/signin', { email: 'ada@example.com', password: 'x' });
    statuses.push(response.status);
  }

  expect(statuses).toEqual([401, 401, 401, 429]);
});

it('applies one photo limit to concurrent uploads across both processes', async () => {
  const cluster = await startCluster();
  const user = createApiClient(cluster.url, cluster.user.token);
  const ownerId = crypto.randomUUID();

  const uploads = await Promise.all(
    Array.from({ length: 26 }, () => uploadTestFile(user, { ownerId })),
  );

  expect(uploads.filter((upload) => upload.status === 201)).toHaveLength(20);
});

it('runs the nightly job once when both processes find it due', async () => {
  const deployment = await startDeployment(mysql);
  await deployment.server.stop();
  const connection = await createConnection(deployment.environment.DATABASE_URL);
  onTestFinished(() => connection.end());
  await connection.query('DELETE FROM value_computations');

  const servers = await Promise.all([deployment.startProcess('0'), deployment.startProcess('0')]);

  const countRuns = () =>
    servers
      .flatMap((server) => server.logLines)
      .filter((line) => line.includes('values recomputed')).length;
  const isLockFree = async () =>
    (
      await connection.query("SELECT IS_FREE_LOCK(SHA1(CONCAT(DATABASE(), ':values'))) AS isFree")
    )[0][0].isFree;
  await expect.poll(countRuns).toBeGreaterThan(0);
  await expect.poll(isLockFree).toBe(1);
  expect(countRuns()).toBe(1);
});
