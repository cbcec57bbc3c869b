import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createServerEnvironment, startApiServer } from '@/dev/processes/apiServer';
import { dropDatabase, getDatabaseUrl, replaceDatabaseName } from '@/dev/processes/database';

/** Starts the built server on an empty database, which `stop` drops. */
export async function startTestApiServer(port = 0) {
  const databaseName = `studshelf_test_${randomBytes(6).toString('hex')}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'studshelf-media-'));
  const environment = createServerEnvironment({
    DATABASE_URL: replaceDatabaseName(getDatabaseUrl(), databaseName),
    PORT: String(port),
    MEDIA_DIRECTORY: mediaDirectory,
    RATE_LIMIT_PER_MINUTE: '100000',
  });
  const server = await startApiServer(environment);

  async function stop() {
    await server.stop();
    await dropDatabase(environment.DATABASE_URL, databaseName);
    await rm(mediaDirectory, { recursive: true, force: true });
  }
  return { url: server.url, environment, stop };
}
