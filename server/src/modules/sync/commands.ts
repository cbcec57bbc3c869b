import type { CommandContext } from '../../commandContext';

export function registerSyncCommands(_context: CommandContext): void {}
