import type { CommandContext } from '../../commandContext';
import { importCatalog } from './import/importCatalog';

export function registerCatalogCommands({ getCommandGroup, getDependencies }: CommandContext) {
  getCommandGroup('catalog')
    .command('import')
    .description("replace the catalog with Rebrickable's download files and the bag code table")
    .argument('<directory>', 'directory with the .csv or .csv.gz files')
    .action(async (directory: string) => {
      const summary = await importCatalog(getDependencies().database, directory, console.log);
      console.log(
        `Imported ${summary.itemCount} items and ${summary.bagCodeCount} bag codes. ` +
          `Skipped ${summary.danglingRowCount} dangling rows. ` +
          `${summary.unlistedItemCount} items of earlier imports are no longer listed.`,
      );
    });
}
