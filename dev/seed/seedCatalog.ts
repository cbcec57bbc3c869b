import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import type { AxiosInstance } from 'axios';

import { runServerCommand } from '@/dev/processes/apiServer';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';

import {
  createApiClient,
  runWithTemporaryFiles,
  SAMPLE_DATA_DIRECTORY,
  type SeedOptions,
} from './seedContext';

const CATALOG_DIRECTORY = path.join(SAMPLE_DATA_DIRECTORY, 'catalog');
const ITEM_FILES = { set: 'sets.csv', minifig: 'minifigs.csv', part: 'parts.csv' };
const RELOAD_POLL_INTERVAL_MS = 100;
const RELOAD_POLL_LIMIT = 600;

/** The sample items as the server describes them, by catalog number. */
export type SampleItems = Map<string, ItemSummary>;

export function getSampleItem(items: SampleItems, number: string): ItemSummary {
  const item = items.get(number);
  if (!item) {
    throw new Error(`The catalog has no item with the number ${number}`);
  }
  return item;
}

async function readCatalogFiles(previewUrl: string): Promise<Record<string, string>> {
  const files: Record<string, string> = {};
  for (const fileName of await readdir(CATALOG_DIRECTORY)) {
    const template = await readFile(path.join(CATALOG_DIRECTORY, fileName), 'utf8');
    files[fileName] = template.replaceAll('{previewUrl}', previewUrl);
  }
  return files;
}

function listItemKeys(files: Record<string, string>) {
  return Object.entries(ITEM_FILES).flatMap(([type, fileName]) => {
    const [, ...lines] = (files[fileName] ?? '').trim().split('\n');
    return lines.map((line) => ({ type, number: line.slice(0, line.indexOf(',')) }));
  });
}

async function countCatalogItems(api: AxiosInstance): Promise<number> {
  return (await api.get<{ totalCount: number }>('/catalog')).data.totalCount;
}

async function waitForItemCount(api: AxiosInstance, expectedCount: number): Promise<void> {
  for (let attempt = 0; attempt < RELOAD_POLL_LIMIT; attempt++) {
    if ((await countCatalogItems(api)) === expectedCount) {
      return;
    }
    await delay(RELOAD_POLL_INTERVAL_MS);
  }
  throw new Error(`The server did not load the ${expectedCount} sample items`);
}

/** Imports the sample catalog, unless the database holds a larger one. */
export async function seedCatalog(options: SeedOptions): Promise<SampleItems> {
  const api = createApiClient(options);
  const files = await readCatalogFiles(options.previewUrl);
  const itemKeys = listItemKeys(files);

  if ((await countCatalogItems(api)) <= itemKeys.length) {
    await runWithTemporaryFiles(files, (directory) =>
      runServerCommand(options.serverEnvironment, 'catalog', 'import', directory),
    );
    await waitForItemCount(api, itemKeys.length);
  }

  const items: SampleItems = new Map();
  for (const { type, number } of itemKeys) {
    const params = { type, q: number };
    const { data } = await api.get<{ items: ItemSummary[] }>('/catalog', { params });
    const item = data.items.find((result) => result.number === number);
    if (item) {
      items.set(number, item);
    }
  }
  return items;
}
