import type { CommandContext } from '../../commandContext';

export function registerModerationCommands(_context: CommandContext): void {}
