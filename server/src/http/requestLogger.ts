import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';

import type { Logger } from '../logger';
import type { AppEnv } from './router';

/** Logs the route pattern and not the URL, because a query string holds what a user typed. */
export function logRequests(logger: Logger) {
  return createMiddleware<AppEnv>(async (context, next) => {
    const startTime = performance.now();
    await next();
    logger.info({
      requestId: context.var.requestId,
      method: context.req.method,
      route: routePath(context),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTime),
    });
  });
}
