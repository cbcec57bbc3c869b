import { createRoute, z } from '@hono/zod-openapi';

import type { Dependencies } from '../../dependencies';
import { describeJsonResponse, ERROR_RESPONSES } from '../../http/openApi';
import { createRouter, type Router } from '../../http/router';

const getHealthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  responses: {
    200: describeJsonResponse(z.object({ status: z.literal('ok') }), 'The database is reachable'),
    ...ERROR_RESPONSES,
  },
});

export function createHealthRoutes({ database }: Dependencies): Router {
  return createRouter().openapi(getHealthRoute, async (context) => {
    await database.$client.query('DO 1');
    return context.json({ status: 'ok' as const }, 200);
  });
}
