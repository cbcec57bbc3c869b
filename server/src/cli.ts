import { Command } from 'commander';

import type { CommandContext } from './commandContext';
import { parseConfig } from './config';
import { registerDatabaseCommands } from './db/commands';
import { createDependencies, type Dependencies } from './dependencies';
import { describeFailure } from './describeFailure';
import { registerAuthCommands } from './modules/auth/commands';
import { registerCatalogCommands } from './modules/catalog/commands';
import { registerModerationCommands } from './modules/moderation/commands';
import { registerSyncCommands } from './modules/sync/commands';
import { registerValuationCommands } from './modules/valuation/commands';

const program = new Command('studshelf').description('Operate a Studshelf server');
let dependencies: Dependencies | undefined;

const context: CommandContext = {
  getCommandGroup: (name) =>
    program.commands.find((command) => command.name() === name) ?? program.command(name),
  getDependencies: () => (dependencies ??= createDependencies(parseConfig(process.env))),
};

registerDatabaseCommands(context);
registerSyncCommands(context);
registerCatalogCommands(context);
registerValuationCommands(context);
registerModerationCommands(context);
registerAuthCommands(context);

for (const group of program.commands) {
  group.summary(group.commands.map((command) => command.name()).join(', '));
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
} finally {
  await dependencies?.database.$client.end().catch(() => undefined);
}
