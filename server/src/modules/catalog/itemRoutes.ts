import { createRoute, z } from '@hono/zod-openapi';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { respondWithJson } from '../../http/compressedResponse';
import { describeJsonResponse, ERROR_RESPONSES } from '../../http/openApi';
import { createRouter, type Router } from '../../http/router';
import { currencyQuerySchema, uuidSchema } from '../../http/schemas';
import { getValueRanges } from '../valuation/valueRangeRepository';
import type { CatalogSnapshot } from './catalogSnapshot';
import { buildAppearancePage, buildItemDetail } from './itemDetail';
import { parseOffsetCursor } from './paging';
import { appearancePageSchema, catalogItemSchema, cursorQuerySchema } from './routeSchemas';
import type { ItemSummary } from './schemas';

const itemParamsSchema = z.object({ id: uuidSchema });

const getItemRoute = createRoute({
  method: 'get',
  path: '/catalog/{id}',
  operationId: 'getCatalogItem',
  request: { params: itemParamsSchema, query: currencyQuerySchema },
  responses: {
    200: describeJsonResponse(catalogItemSchema, 'The item with its contents and value ranges'),
    ...ERROR_RESPONSES,
  },
});

const listAppearancesRoute = createRoute({
  method: 'get',
  path: '/catalog/{id}/appearances',
  operationId: 'listItemAppearances',
  request: { params: itemParamsSchema, query: cursorQuerySchema },
  responses: {
    200: describeJsonResponse(appearancePageSchema, 'Sets, newest first, and then minifigs'),
    ...ERROR_RESPONSES,
  },
});

export function createItemRoutes({ catalog, database }: Dependencies): Router {
  return createRouter()
    .openapi(getItemRoute, async (context) => {
      const snapshot = catalog.getSnapshot();
      const item = requireItem(snapshot, context.req.valid('param').id);
      const { currency } = context.req.valid('query');
      const valueRanges = await getValueRanges(database, item.id, currency);
      return respondWithJson(context, { ...buildItemDetail(snapshot, item), valueRanges });
    })
    .openapi(listAppearancesRoute, (context) => {
      const snapshot = catalog.getSnapshot();
      const item = requireItem(snapshot, context.req.valid('param').id);
      const offset = parseOffsetCursor(context.req.valid('query').cursor);
      return respondWithJson(context, buildAppearancePage(snapshot, item.id, offset));
    });
}

function requireItem(snapshot: CatalogSnapshot, itemId: string): ItemSummary {
  const item = snapshot.findItem(itemId);
  if (!item) {
    throw new ApiError('not_found', `no catalog item has id ${itemId}`);
  }
  return item;
}
