import { execFile } from 'node:child_process';
import path from 'node:path';

import { BUILD_DIRECTORY } from '../paths';

export interface CommandResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

/** Runs the built command line with the given settings. `signal` kills it. */
export function runCommand(
  environment: Record<string, string>,
  commandArguments: string[],
  signal?: AbortSignal,
) {
  return new Promise<CommandResult>((resolve) => {
    const child = execFile(
      process.execPath,
      [path.join(BUILD_DIRECTORY, 'cli.js'), ...commandArguments],
      { env: environment, signal, killSignal: 'SIGKILL' },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}
