import type { CommandContext } from '../../commandContext';
import { resetSyncEpoch } from './repository';

export function registerSyncCommands({ getCommandGroup, getDependencies }: CommandContext): void {
  getCommandGroup('db')
    .command('reset-sync-epoch')
    .description('make every device send its records again, after a restore from backup')
    .action(async () => {
      await resetSyncEpoch(getDependencies().database);
      console.log('The sync epoch was reset. Devices will send their records again.');
    });
}
