import type { CommandContext } from '../../commandContext';

export function registerValuationCommands(_context: CommandContext): void {}
