import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/studshelf';
const ENV_FILE = path.join(import.meta.dirname, '../../../.env');

/** Returns server settings with a new database name and a new media directory. */
export async function createTestEnvironment(overrides: Record<string, string> = {}) {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = `/studshelf_test_${randomBytes(6).toString('hex')}`;
  return {
    DATABASE_URL: databaseUrl.href,
    SESSION_SECRET: randomBytes(32).toString('hex'),
    HOST: '127.0.0.1',
    PORT: '0',
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'studshelf-media-')),
    RATE_LIMIT_PER_MINUTE: '100000',
    SUPPORT_EMAIL: 'support@example.com',
    ...overrides,
  };
}
