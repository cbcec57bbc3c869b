import { createRoute } from '@hono/zod-openapi';

import type { Dependencies } from '../../dependencies';
import { respondWithJson } from '../../http/compressedResponse';
import { describeJsonResponse, ERROR_RESPONSES } from '../../http/openApi';
import { createRouter, type Router } from '../../http/router';
import { PAGE_SIZE } from '../../http/schemas';
import { createNextCursor, parseOffsetCursor } from './paging';
import { catalogPageSchema, searchQuerySchema } from './routeSchemas';
import type { YearRange } from './search/itemFilter';

const searchCatalogRoute = createRoute({
  method: 'get',
  path: '/catalog',
  operationId: 'searchCatalog',
  request: { query: searchQuerySchema },
  responses: {
    200: describeJsonResponse(catalogPageSchema, 'A page of matching items'),
    ...ERROR_RESPONSES,
  },
});

export function createSearchRoutes({ catalog }: Dependencies): Router {
  return createRouter().openapi(searchCatalogRoute, (context) => {
    const { q, type, theme, year, sort, cursor } = context.req.valid('query');
    const offset = parseOffsetCursor(cursor);
    const { items, totalCount } = catalog.getSnapshot().search({
      query: q ?? '',
      type,
      theme,
      yearRange: year === undefined ? undefined : parseYearRange(year),
      sort,
      offset,
    });
    const nextCursor = createNextCursor(offset + PAGE_SIZE, totalCount);
    return respondWithJson(context, { items, nextCursor, totalCount });
  });
}

function parseYearRange(text: string): YearRange {
  const years = text.split('-').map(Number);
  return { from: Math.min(...years), to: Math.max(...years) };
}
