import type { Database } from '../../../db/database';
import { DATA_DIRECTORY } from '../../../paths';
import { createCatalogFileReader } from './catalogFile';
import type { FileSummary } from './catalogFile';
import { readBagCodes } from './readBagCodes';
import { readColors } from './readColors';
import { readContents } from './readContents';
import { readItems } from './readItems';
import { readMappings } from './readMappings';
import { readMoldGroups } from './readMoldGroups';
import { storeCatalog } from './storeCatalog';

export interface CatalogImportSummary {
  itemCount: number;
  /** Items of earlier imports that this one lacks. They leave search and stay readable. */
  unlistedItemCount: number;
  bagCodeCount: number;
  danglingRowCount: number;
}

/** Reads every file before it writes anything, so a bad file leaves the stored catalog as it is. */
export async function importCatalog(
  database: Database,
  directory: string,
  reportProgress: (message: string) => void,
): Promise<CatalogImportSummary> {
  let danglingRowCount = 0;
  function reportFile({ fileName, rowCount, danglingRowCount: skippedCount }: FileSummary): void {
    danglingRowCount += skippedCount;
    reportProgress(`Read ${fileName}: ${rowCount} rows, ${skippedCount} dangling`);
  }
  const readFile = createCatalogFileReader(directory, reportFile);

  const colorById = await readColors(readFile);
  const items = await readItems(readFile);
  await readContents(readFile, items, colorById);
  await readMoldGroups(readFile, items);
  const mappings = await readMappings(readFile, items, colorById);
  const bagCodes = await readBagCodes(createCatalogFileReader(DATA_DIRECTORY, reportFile), items);

  reportProgress(`Storing ${items.all.length} items`);
  const unlistedItemCount = await storeCatalog(database, {
    items: items.all,
    colors: [...colorById.values()],
    bagCodes,
    ...mappings,
  });
  return {
    itemCount: items.all.length,
    unlistedItemCount,
    bagCodeCount: bagCodes.length,
    danglingRowCount,
  };
}
