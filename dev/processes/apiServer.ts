import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { get } from 'node:http';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

import { checkDatabaseConnection } from '@/dev/processes/database';
import { SERVER_DIRECTORY } from '@/dev/processes/paths';
import { findFreePort } from '@/dev/processes/ports';

const HEALTH_POLL_INTERVAL_MS = 50;

export type ServerEnvironment = Record<string, string> & { DATABASE_URL: string };

export function createServerEnvironment(settings: ServerEnvironment): ServerEnvironment {
  return {
    SESSION_SECRET: 'development-secret-that-protects-nothing',
    CORS_ORIGINS: '*',
    LOG_LEVEL: 'warn',
    ...settings,
  };
}

async function runServerScript(scriptArguments: string[], environment = {}): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, scriptArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  return stdout;
}

export async function buildApiServer(): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  await runServerScript(['scripts/build.js']);
}

/** Runs a command of the server's CLI and resolves with its output. */
export function runServerCommand(environment: ServerEnvironment, ...commandArguments: string[]) {
  return runServerScript(['dist/cli.js', ...commandArguments], environment);
}

function checkHealth(apiUrl: string): Promise<boolean> {
  return new Promise((resolve) => {
    get(`${apiUrl}/health`, { agent: false }, (response) =>
      resolve(response.resume().statusCode === 200),
    ).on('error', () => resolve(false));
  });
}

/** Migrates the database, starts the built server and resolves once it is healthy. */
export async function startApiServer(environment: ServerEnvironment) {
  await checkDatabaseConnection(environment.DATABASE_URL);
  const port = await findFreePort(Number(environment.PORT ?? 0));
  await runServerCommand(environment, 'db', 'migrate');

  const child = spawn(process.execPath, ['--enable-source-maps', 'dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment, PORT: String(port) },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  const url = `http://127.0.0.1:${port}`;

  while (!(await checkHealth(url))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`the API server exited with ${child.exitCode ?? child.signalCode}`);
    }
    await delay(HEALTH_POLL_INTERVAL_MS);
  }

  async function stop() {
    child.kill();
    await exitPromise;
  }
  return { url, stop };
}
