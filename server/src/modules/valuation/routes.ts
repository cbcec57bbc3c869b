import { createRoute, z } from '@hono/zod-openapi';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { respondWithJson } from '../../http/compressedResponse';
import { describeJsonResponse, ERROR_RESPONSES } from '../../http/openApi';
import { createRouter, type Router } from '../../http/router';
import { currencyQuerySchema, uuidSchema } from '../../http/schemas';
import { respondWithSerializedList } from '../../http/serializedList';
import { REQUIRED_AUTHENTICATION, requireUser } from '../auth/authentication';
import { getUtcDate } from './calendarDates';
import { listOfferedCurrencies } from './currencyConversion';
import { listRateCurrencies } from './exchangeRateRepository';
import { createRateTableGetter } from './rateTableCache';
import { currencyListSchema, valuationSchema, valueHistorySchema } from './schemas';
import { getUserValuation } from './userValuation';
import { getValueHistory } from './valueHistory';

export function createValuationRoutes(dependencies: Dependencies): Router {
  const { catalog, clock, database } = dependencies;
  const router = createRouter();
  const getRateTable = createRateTableGetter(database);

  router.openapi(
    createRoute({
      method: 'get',
      path: '/currencies',
      operationId: 'listCurrencies',
      responses: {
        200: describeJsonResponse(currencyListSchema, 'The currencies that have rates'),
        ...ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const currencies = await listRateCurrencies(database);
      return respondWithJson(context, {
        currencies,
        displayCurrencies: listOfferedCurrencies(currencies),
      });
    },
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/catalog/{id}/value-history',
      operationId: 'getValueHistory',
      request: { params: z.object({ id: uuidSchema }), query: currencyQuerySchema },
      responses: {
        200: describeJsonResponse(
          valueHistorySchema,
          'The ranges at the last 12 month ends, oldest first',
        ),
        ...ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const itemId = context.req.valid('param').id;
      const { currency } = context.req.valid('query');
      if (!catalog.getSnapshot().findItem(itemId)) {
        throw new ApiError('not_found', `no catalog item has id ${itemId}`);
      }
      const query = { itemId, currency, currentDate: getUtcDate(clock.now()) };
      return respondWithJson(context, await getValueHistory(database, query, await getRateTable()));
    },
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/me/valuation',
      operationId: 'getValuation',
      security: REQUIRED_AUTHENTICATION,
      middleware: requireUser(dependencies),
      request: { query: currencyQuerySchema },
      responses: {
        200: describeJsonResponse(
          valuationSchema,
          "The ranges of the user's items, and converted prices",
        ),
        ...ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const { currency } = context.req.valid('query');
      const query = { userId: context.var.user.id, currency, currentDate: getUtcDate(clock.now()) };
      const { serializedItems, ...fields } = await getUserValuation(database, query, getRateTable);
      return respondWithSerializedList(context, fields, 'items', serializedItems);
    },
  );

  return router;
}
