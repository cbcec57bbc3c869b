import { migrate } from 'drizzle-orm/mysql2/migrator';
import { createConnection } from 'mysql2/promise';

import { MIGRATIONS_DIRECTORY } from '../paths';
import { createDatabase } from './database';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs a statement about the database itself, whose name replaces `??`. */
async function runDatabaseStatement(databaseUrl: string, statement: string): Promise<void> {
  const serverUrl = new URL(databaseUrl);
  serverUrl.pathname = '';
  const connection = await createConnection(serverUrl.href);
  try {
    await connection.query(statement, [getDatabaseName(databaseUrl)]);
  } finally {
    await connection.end();
  }
}

/** Creates the database if it is missing, and applies the migrations that it lacks. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runDatabaseStatement(
    databaseUrl,
    'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci',
  );
  const database = createDatabase(databaseUrl);
  try {
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await database.$client.end();
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runDatabaseStatement(databaseUrl, 'DROP DATABASE IF EXISTS ??');
}
