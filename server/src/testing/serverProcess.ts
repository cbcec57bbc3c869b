import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import packageJson from '../../package.json';
import { BUILD_DIRECTORY } from '../paths';

/** Starts the built server as `npm start` does, and resolves when it accepts requests. */
export async function startServerProcess(environment: Record<string, string>) {
  const child = spawn(packageJson.scripts.start, {
    shell: true,
    cwd: path.dirname(BUILD_DIRECTORY),
    env: { ...environment, PATH: path.dirname(process.execPath) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(() => child.exitCode);
  const logLines: string[] = [];

  const port = await new Promise<number>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes('"msg":"listening"')) {
        resolve(JSON.parse(line).port);
      } else if (line.includes('"msg":')) {
        logLines.push(line);
      }
    });
    void exited.then((exitCode) => reject(new Error(`server exited with code ${exitCode}`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    port,
    processId: child.pid,
    /** Everything logged except the line for each request. */
    logLines,
    /** Sends the signal and resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
