import type { CommandContext } from '../../commandContext';

export function registerCatalogCommands(_context: CommandContext): void {}
