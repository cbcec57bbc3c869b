import { createRoute, z } from '@hono/zod-openapi';

import type { Dependencies } from '../../dependencies';
import { respondWithJson } from '../../http/compressedResponse';
import { describeJsonBody, describeJsonResponse, ERROR_RESPONSES } from '../../http/openApi';
import { createRouter, type Router } from '../../http/router';
import { respondWithSerializedList } from '../../http/serializedList';
import { REQUIRED_AUTHENTICATION, requireUser } from '../auth/authentication';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import type { ContentRow, RecordDefinition } from './recordDefinition';
import {
  createPullResponseSchema,
  createPushRequestSchema,
  createPushResponseSchema,
  pullQuerySchema,
  type WriteHeader,
} from './schemas';

interface SyncRouteNames {
  path: string;
  /** Completes the operation ids and schema names: `Copies` gives `pullCopies` and `pushCopies`. */
  collectionName: string;
}

/** Declares the GET and PUT routes that synchronize one record type. */
export function createSyncRoutes<Input extends WriteHeader, Row extends ContentRow, Body>(
  dependencies: Dependencies,
  definition: RecordDefinition<Input, Row, Body>,
  { path, collectionName }: SyncRouteNames,
): Router {
  const router = createRouter();
  const { inputSchema, recordSchema } = definition;
  const syncRoute = { path, security: REQUIRED_AUTHENTICATION };
  const middleware = requireUser(dependencies);
  const getServerTime = () => dependencies.clock.now().toISOString();

  router.openapi(
    createRoute({
      ...syncRoute,
      middleware,
      method: 'get',
      operationId: `pull${collectionName}`,
      request: { query: pullQuerySchema },
      responses: {
        200: describeJsonResponse(
          createPullResponseSchema(recordSchema).openapi(`Pull${collectionName}Response`),
          'The changes since the cursor',
        ),
        ...ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const { cursor } = context.req.valid('query');
      const { serializedRecords, ...page } = await pullRecords(
        dependencies,
        definition,
        context.var.user.id,
        cursor,
      );
      const fields = { ...page, serverTime: getServerTime() };
      return respondWithSerializedList(context, fields, 'records', serializedRecords);
    },
  );

  const pushRoute = createRoute({
    ...syncRoute,
    method: 'put',
    operationId: `push${collectionName}`,
    request: {
      body: describeJsonBody(
        createPushRequestSchema(inputSchema).openapi(`Push${collectionName}Request`),
      ),
    },
    responses: {
      200: describeJsonResponse(
        createPushResponseSchema(recordSchema).openapi(`Push${collectionName}Response`),
        'One result for each record',
      ),
      ...ERROR_RESPONSES,
    },
  });

  // The document describes the records, but the route validates only the envelope: an invalid
  // record gets its own result and must not fail the request.
  router.openAPIRegistry.registerPath(pushRoute);
  router.openapi(
    createRoute({
      ...pushRoute,
      middleware,
      hide: true,
      request: { body: describeJsonBody(createPushRequestSchema(z.unknown())) },
    }),
    async (context) => {
      const { records } = context.req.valid('json');
      const results = await pushRecords(dependencies, definition, context.var.user.id, records);
      return respondWithJson(context, { results, serverTime: getServerTime() });
    },
  );

  return router;
}
