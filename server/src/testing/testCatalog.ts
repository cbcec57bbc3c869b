import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Dependencies } from '../dependencies';
import { importCatalog } from '../modules/catalog/import/importCatalog';
import { createItemId } from '../modules/catalog/itemId';
import { TEST_CATALOG_FILES, type TestCatalogOverrides } from './testCatalogFiles';

/** Ids of the items in TEST_CATALOG_FILES. */
export const TEST_ITEMS = {
  falcon: createItemId('set', '75192-1'),
  xWing: createItemId('set', '75355-1'),
  frenchCafe: createItemId('set', '10362-1'),
  detectiveBox: createItemId('set', '71045-1'),
  completeSeries: createItemId('set', '71045-13'),
  roadRoller: createItemId('set', '42233-1'),
  hanSolo: createItemId('minifig', 'fig-000100'),
  detective: createItemId('minifig', 'fig-014655'),
  brick2x4: createItemId('part', '3001'),
  brick2x4MoldVariant: createItemId('part', '3001a'),
  plate1x2: createItemId('part', '3023'),
  plate1x4: createItemId('part', '3710'),
  minifigHead: createItemId('part', '3626c'),
};

/** Runs `task` on a temporary directory that holds the test catalog's files. */
export async function withTestCatalogDirectory<Result>(
  overrides: TestCatalogOverrides,
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'studshelf-catalog-'));
  try {
    for (const [name, text] of Object.entries({ ...TEST_CATALOG_FILES, ...overrides })) {
      if (text !== null) {
        await writeFile(path.join(directory, `${name}.csv`), text);
      }
    }
    return await task(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Imports the test catalog, and returns when the server has loaded it. */
export async function importTestCatalog(
  { dependencies }: { dependencies: Dependencies },
  overrides: TestCatalogOverrides = {},
) {
  const summary = await withTestCatalogDirectory(overrides, (directory) =>
    importCatalog(dependencies.database, directory, () => {}),
  );
  await dependencies.catalog.refresh();
  return summary;
}
