import { createRoute, z } from '@hono/zod-openapi';
import { etag, RETAINED_304_HEADERS } from 'hono/etag';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { respondWithJson } from '../../http/compressedResponse';
import { describeJsonResponse, ERROR_RESPONSES } from '../../http/openApi';
import { createRouter, type Router } from '../../http/router';
import { currencyQuerySchema } from '../../http/schemas';
import { getValueRanges, listValueRanges } from '../valuation/valueRangeRepository';
import { bagCodeEntrySchema, bagCodeTableSchema } from './routeSchemas';

// A browser rejects a 304 without these.
const CORS_HEADERS = ['access-control-allow-origin', 'access-control-expose-headers'];

const getBagCodeRoute = createRoute({
  method: 'get',
  path: '/catalog/bag/{code}',
  operationId: 'getBagCode',
  request: { params: z.object({ code: z.string().trim() }), query: currencyQuerySchema },
  responses: {
    200: describeJsonResponse(bagCodeEntrySchema, 'The item that has exactly this code'),
    ...ERROR_RESPONSES,
  },
});

const listBagCodesRoute = createRoute({
  method: 'get',
  path: '/catalog/bag-codes',
  operationId: 'listBagCodes',
  middleware: etag({ weak: true, retainedHeaders: [...RETAINED_304_HEADERS, ...CORS_HEADERS] }),
  request: { query: currencyQuerySchema },
  responses: {
    200: describeJsonResponse(bagCodeTableSchema, 'Every code, by series and box number'),
    ...ERROR_RESPONSES,
  },
});

export function createBagCodeRoutes({ catalog, database }: Dependencies): Router {
  return createRouter()
    .openapi(getBagCodeRoute, async (context) => {
      const bagCode = catalog.getSnapshot().findBagCode(context.req.valid('param').code);
      if (!bagCode) {
        throw new ApiError('not_found', 'code is not in the bag code table');
      }
      const { currency } = context.req.valid('query');
      const valueRanges = await getValueRanges(database, bagCode.item.id, currency);
      return respondWithJson(context, { ...bagCode, valueRanges });
    })
    .openapi(listBagCodesRoute, async (context) => {
      const { bagCodes } = catalog.getSnapshot();
      const itemIds = [...new Set(bagCodes.map(({ item }) => item.id))];
      const { currency } = context.req.valid('query');
      const rangesByItemId = await listValueRanges(database, itemIds, currency);
      const items = bagCodes.map((bagCode) => ({
        ...bagCode,
        valueRanges: rangesByItemId.get(bagCode.item.id) ?? [],
      }));
      context.header('Cache-Control', 'no-cache');
      return respondWithJson(context, { items });
    });
}
