import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { TEST_ITEMS } from '../src/testing/testCatalog';
import { uploadTestFile } from '../src/testing/testMedia';
import { pullAllRecords, pushRecord, pushRecords } from '../src/testing/testRecords';
import { startDeployment } from './deployment';
import { startDisposableMysql } from './disposableMysql';

const WRITER_COUNT = 4;
const BATCH_SIZE = 50;
const WRITES_BEFORE_CRASH = 20;

const mysql = await startDisposableMysql();

const CRASHES = {
  'the server': {
    kill: (deployment) => deployment.server.stop('SIGKILL'),
    restart: (deployment) => deployment.startProcess(),
  },
  MySQL: { kill: mysql.kill, restart: mysql.start },
};

describe.each(Object.entries(CRASHES))('when %s is killed', (_name, crash) => {
  /** Repeats `write` concurrently through a crash, and returns the ids that were acknowledged. */
  async function writeThroughCrash(deployment, write) {
    const acknowledgedIds = [];
    const writers = Array.from({ length: WRITER_COUNT }, async () => {
      for (;;) {
        const id = randomUUID();
        try {
          await write(id);
        } catch {
          return;
        }
        acknowledgedIds.push(id);
      }
    });
    await expect.poll(() => acknowledgedIds.length).toBeGreaterThan(WRITES_BEFORE_CRASH);
    await crash.kill(deployment);
    await Promise.all(writers);
    await crash.restart(deployment);
    await expect.poll(async () => (await deployment.guest.get('/health')).status).toBe(200);
    return acknowledgedIds;
  }

  it('keeps every acknowledged push, and no partial one', async () => {
    const deployment = await startDeployment(mysql);
    const buildBatch = (batchId) =>
      Array.from({ length: BATCH_SIZE }, () => ({ itemId: TEST_ITEMS.falcon, notes: batchId }));

    const batchIds = await writeThroughCrash(deployment, (batchId) =>
      pushRecords(deployment.user, '/copies', buildBatch(batchId)),
    );

    const storedBatchIds = (await pullAllRecords(deployment.user, '/copies')).records.map(
      (copy) => copy.notes,
    );
    expect(storedBatchIds).toEqual(expect.arrayContaining(batchIds));
    expect(storedBatchIds).toHaveLength(new Set(storedBatchIds).size * BATCH_SIZE);
  });

  it('keeps every acknowledged upload, and lists no unreadable one', async () => {
    const deployment = await startDeployment(mysql);
    const { user } = deployment;

    const photoIds = await writeThroughCrash(deployment, async (id) => {
      const copy = await pushRecord(user, '/copies', { itemId: TEST_ITEMS.falcon });
      const upload = await uploadTestFile(user, { id, ownerType: 'copy', ownerId: copy.id });
      if (upload.status !== 201) {
        throw new Error(`POST /media returned ${upload.status}`);
      }
    });

    const listedIds = (await pullAllRecords(user, '/copies')).records.flatMap((copy) =>
      copy.photos.map((photo) => photo.id),
    );
    const downloads = await Promise.all(listedIds.map((id) => user.get(`/media/${id}`)));
    expect(listedIds).toEqual(expect.arrayContaining(photoIds));
    expect(downloads.filter((download) => download.status !== 200)).toEqual([]);
  });
});

it('responds with 503 while MySQL is down', async () => {
  const { user } = await startDeployment(mysql);
  await mysql.kill();

  const response = await user.get('/copies');
  await mysql.start();

  expect([response.status, response.body.error.code]).toEqual([503, 'service_unavailable']);
});
