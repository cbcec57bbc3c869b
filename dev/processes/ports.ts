import { once } from 'node:events';
import { createServer, type Server } from 'node:net';

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error('server is not listening on a TCP port');
  }
  return address.port;
}

/** Resolves with `port` if it is free, or with any free port if `port` is 0. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer();
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const freePort = getListeningPort(server);
  await once(server.close(), 'close');
  return freePort;
}
