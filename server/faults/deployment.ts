import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';

import { onTestFinished } from 'vitest';

import { createApiClient, signUpTestUser } from '../src/testing/apiClient';
import { runCommand } from '../src/testing/runCommand';
import { startServerProcess } from '../src/testing/serverProcess';
import { withTestCatalogDirectory } from '../src/testing/testCatalog';
import { createTestEnvironment } from '../src/testing/testEnvironment';
import { findFreePort } from './childProcesses';

/** Creates a database with the test catalog, one server process and one user, for one test. */
export async function startDeployment(mysql, settings = {}) {
  const environment = await createTestEnvironment({
    DATABASE_URL: `${mysql.url}/studshelf_test_${randomUUID().slice(0, 8)}`,
    PORT: String(await findFreePort()),
    ...settings,
  });
  onTestFinished(() => rm(environment.MEDIA_DIRECTORY, { recursive: true, force: true }));

  async function runSuccessfulCommand(...commandArguments) {
    const { exitCode, stderr } = await runCommand(environment, commandArguments);
    if (exitCode !== 0) {
      throw new Error(`${commandArguments.join(' ')} exited with code ${exitCode}: ${stderr}`);
    }
  }

  async function startProcess(port = environment.PORT) {
    const serverProcess = await startServerProcess({ ...environment, PORT: port });
    onTestFinished(() => serverProcess.stop('SIGKILL'));
    return serverProcess;
  }

  await runSuccessfulCommand('db', 'migrate');
  await withTestCatalogDirectory({}, (directory) =>
    runSuccessfulCommand('catalog', 'import', directory),
  );
  const server = await startProcess();

  return {
    environment,
    server,
    startProcess,
    runCommand: runSuccessfulCommand,
    guest: createApiClient(server.url),
    user: await signUpTestUser(server.url),
  };
}
