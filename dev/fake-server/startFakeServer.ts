import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getRequestListener } from '@hono/node-server';
import { Hono, type Context } from 'hono';
import { cors } from 'hono/cors';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { createAccountRoutes } from '@/dev/fake-server/accountRoutes';
import {
  addAccount,
  createErrorBody,
  createFakeState,
  createSession,
} from '@/dev/fake-server/fakeState';
import { createMediaRoutes } from '@/dev/fake-server/mediaRoutes';
import { createRecordRoutes } from '@/dev/fake-server/recordRoutes';
import { getListeningPort } from '@/dev/processes/ports';
import type { ErrorCode, SignUpRequest } from '@/redux/api/generated/studshelfApi';

export type FakeServer = Awaited<ReturnType<typeof startFakeServer>>;

/** A method and a literal path, such as `GET /catalog`. */
type Route = string;
type RouteHandler = (context: Context) => Response | Promise<Response>;

export async function startFakeServer({ port = 0, host = '127.0.0.1' } = {}) {
  const state = createFakeState();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'studshelf-fake-'));
  const overrides = new Map<Route, RouteHandler>();
  const requests: { route: Route; query: Record<string, string> }[] = [];
  let isReachable = true;

  const app = new Hono()
    .use(cors())
    .use(async (context, next) => {
      const route = `${context.req.method} ${context.req.path}`;
      requests.push({ route, query: context.req.query() });
      return overrides.get(route)?.(context) ?? next();
    })
    .route('/', createAccountRoutes(state))
    .route('/', createRecordRoutes(state))
    .route('/', createMediaRoutes(state, mediaDirectory))
    .notFound((context) => context.json(createErrorBody('not_found'), 404));

  const handleRequest = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  const httpServer = createServer((request, response) =>
    isReachable ? void handleRequest(request, response) : request.socket.destroy(),
  );
  await once(httpServer.listen(port, host), 'listening');

  return {
    url: `http://127.0.0.1:${getListeningPort(httpServer)}`,
    requests,
    /** While unreachable, the server drops each connection without a response. */
    setReachable: (value: boolean) => void (isReachable = value),
    setHandler: (route: Route, handler: RouteHandler) => void overrides.set(route, handler),
    setResponse: (route: Route, body: object) =>
      void overrides.set(route, (context) => context.json(body)),
    setError: (route: Route, status: ContentfulStatusCode, code: ErrorCode) =>
      void overrides.set(route, (context) => context.json(createErrorBody(code), status)),
    resetRoute: (route: Route) => void overrides.delete(route),
    /** Makes `items` known, so that a pushed record comes back with its `item`. */
    addItems: (items: { id: string }[]) =>
      items.forEach((item) => state.itemsById.set(item.id, item)),

    createAccount(login: Partial<SignUpRequest> = {}) {
      const email = `${randomUUID()}@example.com`;
      const request = { email, password: randomUUID(), displayName: 'Maya Holt', ...login };
      return { ...request, ...createSession(state, addAccount(state, request)) };
    },

    async stop() {
      httpServer.close().closeAllConnections();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
