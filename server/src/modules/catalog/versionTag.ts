import { createMiddleware } from 'hono/factory';

import type { CatalogService } from './catalogService';

/** For responses that change only with an import: answers 304 without building the body. */
export function tagWithCatalogVersion(catalog: CatalogService) {
  return createMiddleware(async (context, next) => {
    const entityTag = `W/"${catalog.getSnapshot().version}"`;
    context.header('ETag', entityTag);
    context.header('Cache-Control', 'no-cache');
    if (context.req.header('If-None-Match') === entityTag) {
      return context.body(null, 304);
    }
    await next();
  });
}
