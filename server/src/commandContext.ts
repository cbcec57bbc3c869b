import type { Command } from 'commander';

import type { Dependencies } from './dependencies';

export interface CommandContext {
  /** Returns the top-level command of that name, such as `db` or `users`, to add a subcommand. */
  getCommandGroup(name: string): Command;
  /** Call inside an action, so that `--help` needs no configuration. */
  getDependencies(): Dependencies;
}
