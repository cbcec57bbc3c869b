import { rm } from 'node:fs/promises';

import { afterAll, afterEach } from 'vitest';

import { parseConfig } from '../config';
import { dropDatabase, migrateDatabase } from '../db/migrate';
import { createDependencies, type Dependencies } from '../dependencies';
import { startHttpServer } from '../httpServer';
import { createLogger } from '../logger';
import type { MailMessage } from '../mailer';
import { createApiClient, signUpTestUser } from './apiClient';
import { runCommand } from './runCommand';
import { createTestEnvironment } from './testEnvironment';

interface TestServerOptions {
  environment?: Record<string, string>;
  dependencies?: Partial<Dependencies>;
}

/** The real time, unless a test has set another. */
function createTestClock() {
  let fixedTime: Date | null = null;
  return {
    now: () => fixedTime ?? new Date(),
    setTime(time: Date | string | null) {
      fixedTime = time === null ? null : new Date(time);
    },
  };
}

/**
 * Starts the server on a new database for one test file, and removes both afterwards. Call it at
 * the top level: `const server = await startTestServer()`. Scheduled jobs do not run.
 */
export async function startTestServer(options: TestServerOptions = {}) {
  const environment = await createTestEnvironment(options.environment);
  await migrateDatabase(environment.DATABASE_URL);

  const clock = createTestClock();
  const logLines: string[] = [];
  const sentMail: MailMessage[] = [];
  const dependencies: Dependencies = {
    ...createDependencies(parseConfig(environment)),
    clock,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    mailer: { sendMail: async (message) => sentMail.push(message) },
    ...options.dependencies,
  };
  await dependencies.catalog.refresh();
  const httpServer = await startHttpServer(dependencies);
  const url = `http://127.0.0.1:${httpServer.port}`;

  afterEach(() => clock.setTime(null));
  afterAll(async () => {
    await httpServer.close();
    await dependencies.database.$client.end();
    await dropDatabase(environment.DATABASE_URL);
    await rm(environment.MEDIA_DIRECTORY, { recursive: true, force: true });
  });

  return {
    url,
    environment,
    dependencies,
    clock,
    logLines,
    sentMail,
    guest: createApiClient(url),
    signUp: (fields?: { displayName?: string }) => signUpTestUser(url, fields),
    runCommand: (...commandArguments: string[]) => runCommand(environment, commandArguments),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
