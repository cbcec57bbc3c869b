import { createRoute } from '@hono/zod-openapi';

import type { Dependencies } from '../../dependencies';
import { respondWithJson } from '../../http/compressedResponse';
import { describeJsonResponse, ERROR_RESPONSES } from '../../http/openApi';
import { createRouter, type Router } from '../../http/router';
import { parseOffsetCursor } from './paging';
import {
  catalogFacetsSchema,
  colorListSchema,
  cursorQuerySchema,
  setIndexPageSchema,
} from './routeSchemas';
import { buildSetIndexPage } from './setIndex';
import { tagWithCatalogVersion } from './versionTag';

/** Data that the app stores for offline use and revalidates by ETag. */
export function createReferenceRoutes({ catalog }: Dependencies): Router {
  const middleware = tagWithCatalogVersion(catalog);

  const getFacetsRoute = createRoute({
    method: 'get',
    path: '/catalog/facets',
    operationId: 'getCatalogFacets',
    middleware,
    responses: {
      200: describeJsonResponse(catalogFacetsSchema, 'Themes with item counts, and the year span'),
      ...ERROR_RESPONSES,
    },
  });

  const listColorsRoute = createRoute({
    method: 'get',
    path: '/colors',
    operationId: 'listColors',
    middleware,
    responses: { 200: describeJsonResponse(colorListSchema, 'All colors'), ...ERROR_RESPONSES },
  });

  const getSetIndexRoute = createRoute({
    method: 'get',
    path: '/catalog/set-index',
    operationId: 'getSetIndex',
    middleware,
    request: { query: cursorQuerySchema },
    responses: {
      200: describeJsonResponse(setIndexPageSchema, 'A page of the index of all sets'),
      ...ERROR_RESPONSES,
    },
  });

  return createRouter()
    .openapi(getFacetsRoute, (context) => respondWithJson(context, catalog.getSnapshot().facets))
    .openapi(listColorsRoute, (context) =>
      respondWithJson(context, { items: [...catalog.getSnapshot().colors] }),
    )
    .openapi(getSetIndexRoute, (context) => {
      const offset = parseOffsetCursor(context.req.valid('query').cursor);
      return respondWithJson(context, buildSetIndexPage(catalog.getSnapshot().listedSets, offset));
    });
}
