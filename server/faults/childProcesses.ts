import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a program found on PATH, and returns a function that kills it. */
export async function startProgram(program, programArguments, environment = {}) {
  const child = spawn(program, programArguments, {
    stdio: 'ignore',
    env: { ...process.env, ...environment },
  });
  await once(child, 'spawn');
  const exited = once(child, 'exit');
  return async () => {
    child.kill('SIGKILL');
    await exited;
  };
}
