import { cors } from 'hono/cors';
import { requestId } from 'hono/request-id';

import type { Dependencies } from './dependencies';
import { ApiError } from './http/ApiError';
import { limitJsonBodySize } from './http/bodyLimit';
import { createErrorHandler } from './http/errorHandler';
import { logRequests } from './http/requestLogger';
import { createRouter, type Router } from './http/router';
import { createAuthRoutes } from './modules/auth/routes';
import { createCatalogRoutes } from './modules/catalog/routes';
import { createCopyRoutes } from './modules/copies/routes';
import { createExportRoutes } from './modules/exports/routes';
import { createGalleryRoutes } from './modules/gallery/routes';
import { createHealthRoutes } from './modules/health/routes';
import { createImportRoutes } from './modules/imports/routes';
import { createMediaRoutes } from './modules/media/routes';
import { createMocRoutes } from './modules/mocs/routes';
import { createModerationRoutes } from './modules/moderation/routes';
import { createPageRoutes } from './modules/pages/routes';
import { createPartCoverageRoutes } from './modules/partCoverage/routes';
import { createValuationRoutes } from './modules/valuation/routes';
import { createWishlistRoutes } from './modules/wishlist/routes';

const ROUTE_FACTORIES = [
  createHealthRoutes,
  createAuthRoutes,
  createCatalogRoutes,
  createValuationRoutes,
  createCopyRoutes,
  createWishlistRoutes,
  createMocRoutes,
  createPartCoverageRoutes,
  createMediaRoutes,
  createGalleryRoutes,
  createModerationRoutes,
  createImportRoutes,
  createExportRoutes,
  createPageRoutes,
];

export function createApp(dependencies: Dependencies): Router {
  const { config, logger } = dependencies;
  const app = createRouter();

  app.use(requestId(), logRequests(logger));
  if (config.CORS_ORIGINS.length > 0) {
    const origin = config.CORS_ORIGINS.includes('*') ? '*' : config.CORS_ORIGINS;
    app.use(cors({ origin, exposeHeaders: ['ETag', 'Retry-After'], maxAge: 600 }));
  }
  app.use(limitJsonBodySize());

  app.openAPIRegistry.registerComponent('securitySchemes', 'sessionToken', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const createRoutes of ROUTE_FACTORIES) {
    app.route('/', createRoutes(dependencies));
  }

  const handleError = createErrorHandler(logger);
  app.onError(handleError);
  app.notFound((context) => handleError(new ApiError('not_found', 'no such route'), context));
  return app;
}
