import { createRoute } from '@hono/zod-openapi';

import type { QueryExecutor } from '../../db/database';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { respondWithJson } from '../../http/compressedResponse';
import { describeJsonResponse, ERROR_RESPONSES } from '../../http/openApi';
import { createRouter, type Router } from '../../http/router';
import { REQUIRED_AUTHENTICATION, requireUser } from '../auth/authentication';
import type { CatalogSnapshot } from '../catalog/catalogSnapshot';
import { assertMocIsReadable } from '../gallery/readableMoc';
import { attachPartItems } from '../mocs/mocParts';
import { findMoc } from '../mocs/repository';
import { calculatePartCoverage } from './calculatePartCoverage';
import type { ItemQuantity } from './forEachPart';
import { listAvailableCopies } from './repository';
import { partCoverageQuerySchema, partCoverageSchema, type PartCoverageQuery } from './schemas';

async function listRequiredItems(
  executor: QueryExecutor,
  catalog: CatalogSnapshot,
  userId: string,
  { mocId, setId }: PartCoverageQuery,
): Promise<ItemQuantity[]> {
  if (mocId && !setId) {
    await assertMocIsReadable(executor, mocId, userId);
    const moc = await findMoc(executor, mocId);
    return attachPartItems(catalog, moc?.parts ?? []);
  }
  if (setId && !mocId) {
    const item = catalog.findItem(setId);
    if (!item || item.type === 'part') {
      throw new ApiError('not_found', `setId ${setId} is not a set in the catalog`);
    }
    return [{ item, colorId: null, quantity: 1 }];
  }
  throw new ApiError('invalid_request', 'exactly one of mocId and setId is required');
}

export function createPartCoverageRoutes(dependencies: Dependencies): Router {
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'get',
      path: '/me/part-coverage',
      operationId: 'getPartCoverage',
      security: REQUIRED_AUTHENTICATION,
      middleware: requireUser(dependencies),
      request: { query: partCoverageQuerySchema },
      responses: {
        200: describeJsonResponse(partCoverageSchema, 'How many of the parts the user owns'),
        ...ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const { database } = dependencies;
      const catalog = dependencies.catalog.getSnapshot();
      const userId = context.var.user.id;
      const query = context.req.valid('query');
      const requiredItems = await listRequiredItems(database, catalog, userId, query);
      const availableCopies = await listAvailableCopies(database, userId);
      const { colorMatch } = query;
      return respondWithJson(
        context,
        calculatePartCoverage(catalog, { requiredItems, availableCopies, colorMatch }),
      );
    },
  );

  return router;
}
