import type { CommandContext } from '../commandContext';
import { getDatabaseName, migrateDatabase } from './migrate';

export function registerDatabaseCommands({ getCommandGroup, getDependencies }: CommandContext) {
  getCommandGroup('db')
    .command('migrate')
    .description('create the database if it is missing and apply migrations')
    .action(async () => {
      const databaseUrl = getDependencies().config.DATABASE_URL;
      await migrateDatabase(databaseUrl);
      console.log(`Database ${getDatabaseName(databaseUrl)} is up to date.`);
    });
}
