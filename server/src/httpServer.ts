import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { createApp } from './app';
import type { Dependencies } from './dependencies';

// Longer than a proxy's usual 60 s, so that the proxy never reuses a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 30_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpServer {
  port: number;
  /** Refuses new connections and resolves when the open requests have finished. */
  close(): Promise<void>;
}

export async function startHttpServer(dependencies: Dependencies): Promise<HttpServer> {
  const listener = getRequestListener(createApp(dependencies).fetch);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => void listener(request, response),
  );
  server.listen(dependencies.config.PORT, dependencies.config.HOST);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleCheck);
      clearTimeout(timeout);
    },
  };
}
