import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AwsClient } from 'aws4fetch';
import { afterAll, expect, vi } from 'vitest';

import { findFreePort, startProgram } from './childProcesses';

const CREDENTIALS = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };
const BUCKET = 'studshelf';

/** Starts SeaweedFS for one test file, and returns the server settings that name it. */
export async function startDisposableS3() {
  const directory = await mkdtemp(path.join(tmpdir(), 'studshelf-s3-'));
  const ports = {};
  for (const component of ['master', 'volume', 'filer', 's3']) {
    ports[`${component}.port`] = await findFreePort();
    ports[`${component}.port.grpc`] = await findFreePort();
  }
  const kill = await startProgram(
    'weed',
    [
      'server',
      '-s3',
      '-ip=127.0.0.1',
      `-dir=${directory}`,
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=16',
      '-volume.max=20',
      '-s3.port.iceberg=0',
      ...Object.entries(ports).map(([flag, port]) => `-${flag}=${port}`),
    ],
    {
      AWS_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
      AWS_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
    },
  );
  afterAll(async () => {
    await kill();
    await rm(directory, { recursive: true });
  });

  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const client = new AwsClient({ ...CREDENTIALS, service: 's3', region: 'us-east-1', retries: 0 });
  await vi.waitFor(
    async () => {
      await client.fetch(`${endpoint}/${BUCKET}`, { method: 'PUT' });
      const response = await client.fetch(`${endpoint}/${BUCKET}/ready`, {
        method: 'PUT',
        body: '1',
      });
      expect(response.status).toBe(200);
    },
    { timeout: 120_000, interval: 250 },
  );

  return {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: BUCKET,
    S3_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
    S3_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
  };
}
