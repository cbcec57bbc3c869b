import { createHash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { create as createAxios, type AxiosInstance } from 'axios';

import type { ServerEnvironment } from '@/dev/processes/apiServer';

export const SAMPLE_DATA_DIRECTORY = path.join(__dirname, '../sample-data');

export interface SeedOptions {
  apiUrl: string;
  /** The origin that serves `dev/public/`. */
  previewUrl: string;
  serverEnvironment: ServerEnvironment;
}

export function createApiClient({ apiUrl }: SeedOptions, token?: string): AxiosInstance {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return createAxios({ baseURL: apiUrl, headers, proxy: false });
}

/** Writes `files` to a temporary directory that exists while `task` runs. */
export async function runWithTemporaryFiles(
  files: Record<string, string>,
  task: (directory: string) => Promise<unknown>,
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'studshelf-seed-'));
  try {
    for (const [fileName, content] of Object.entries(files)) {
      await writeFile(path.join(directory, fileName), content);
    }
    await task(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Returns a number in [0, 1) that depends only on `key`. */
export function getStableFraction(key: string): number {
  return createHash('md5').update(key).digest().readUInt32BE() / 2 ** 32;
}

/** Returns a UUID that depends only on `key`, so that seeding again finds the same records. */
export function getStableUuid(key: string): string {
  return createHash('md5')
    .update(key)
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/, '$1-$2-4$3-8$4-$5');
}
