import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { getListeningPort } from '@/dev/processes/ports';
import { runExpo } from '@/dev/processes/runExpo';

/** Exports the development project for the web and serves it as a single-page app. */
export async function serveWebBuild(port: number) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'studshelf-web-'));
  await runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory]);

  const app = new Hono()
    .use(serveStatic({ root: outputDirectory }))
    .use(serveStatic({ root: outputDirectory, path: 'index.html' }));
  const httpServer = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');

  async function stop() {
    httpServer.close().closeAllConnections();
    await rm(outputDirectory, { recursive: true, force: true });
  }
  return { url: `http://127.0.0.1:${getListeningPort(httpServer)}`, stop };
}
