import { execFileSync } from 'node:child_process';
import { cp, rm } from 'node:fs/promises';

import { expect, it, onTestFinished } from 'vitest';

import { dropDatabase, getDatabaseName } from '../src/db/migrate';
import { TEST_ITEMS } from '../src/testing/testCatalog';
import { pushRecord } from '../src/testing/testRecords';
import { createUserData, PRIVATE_NOTE } from '../src/testing/userData';
import { startDeployment } from './deployment';
import { startDisposableMysql } from './disposableMysql';

const mysql = await startDisposableMysql();
const CLIENT_ARGUMENTS = [
  '--no-defaults',
  '--host=127.0.0.1',
  `--port=${mysql.port}`,
  '--user=root',
];

/** Follows docs/operations.md, and returns a function that restores the backup. */
async function createBackup(deployment) {
  const { DATABASE_URL, MEDIA_DIRECTORY } = deployment.environment;
  const mediaBackup = `${MEDIA_DIRECTORY}-backup`;
  const dump = execFileSync('mysqldump', [
    ...CLIENT_ARGUMENTS,
    '--single-transaction',
    '--hex-blob',
    '--databases',
    getDatabaseName(DATABASE_URL),
  ]);
  await cp(MEDIA_DIRECTORY, mediaBackup, { recursive: true });
  onTestFinished(() => rm(mediaBackup, { recursive: true }));

  return async () => {
    await deployment.server.stop();
    await dropDatabase(DATABASE_URL);
    await rm(MEDIA_DIRECTORY, { recursive: true });
    execFileSync('mysql', CLIENT_ARGUMENTS, { input: dump });
    await cp(mediaBackup, MEDIA_DIRECTORY, { recursive: true });
    await deployment.runCommand('db', 'migrate');
    await deployment.runCommand('db', 'reset-sync-epoch');
    await deployment.startProcess();
  };
}

it('restores records and files', async () => {
  const deployment = await startDeployment(mysql);
  const { copyPhotoId } = await createUserData(deployment.user);
  const restoreBackup = await createBackup(deployment);

  await restoreBackup();

  expect((await deployment.user.get('/copies')).text).toContain(PRIVATE_NOTE);
  expect((await deployment.user.get(`/media/${copyPhotoId}`)).status).toBe(200);
});

it('tells a device with newer records to send them again, and accepts them', async () => {
  const deployment = await startDeployment(mysql);
  const { user } = deployment;
  const restoreBackup = await createBackup(deployment);
  const { record } = await pushRecord(user, '/copies', { itemId: TEST_ITEMS.falcon });
  const { cursor } = (await user.get('/copies')).body;

  await restoreBackup();

  expect((await user.get(`/copies?cursor=${cursor}`)).body.error.code).toBe('sync_epoch_changed');
  expect((await pushRecord(user, '/copies', record)).status).toBe('applied');
});
