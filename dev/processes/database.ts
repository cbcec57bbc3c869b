import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { createConnection } from 'mysql2/promise';

import { REPOSITORY_DIRECTORY } from '@/dev/processes/paths';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/studshelf';

/** Reads DATABASE_URL from the environment or from `.env`. */
export function getDatabaseUrl(): string {
  const envFile = path.join(REPOSITORY_DIRECTORY, '.env');
  const fileVariables = existsSync(envFile) ? parseEnv(readFileSync(envFile, 'utf8')) : {};
  const variables = { ...fileVariables, ...process.env };
  return variables.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` on the MySQL server, with no database selected. */
async function runStatement(databaseUrl: string, statement: string, values: string[] = []) {
  const connection = await createConnection(replaceDatabaseName(databaseUrl, ''));
  try {
    await connection.query(statement, values);
  } finally {
    await connection.end();
  }
}

export async function checkDatabaseConnection(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    throw new Error(
      `Cannot connect to MySQL (${String(error)}). Start MySQL, or set DATABASE_URL in the ` +
        'environment or in .env, for example mysql://user:password@127.0.0.1:3306/studshelf.',
    );
  }
}

export function dropDatabase(databaseUrl: string, databaseName: string): Promise<void> {
  return runStatement(databaseUrl, 'DROP DATABASE IF EXISTS ??', [databaseName]);
}
