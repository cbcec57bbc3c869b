import { createRoute } from '@hono/zod-openapi';

import type { Dependencies } from '../../dependencies';
import { describeJsonBody, describeJsonResponse, ERROR_RESPONSES } from '../../http/openApi';
import { createRouter, type Router } from '../../http/router';
import { REQUIRED_AUTHENTICATION, requireUser } from './authentication';
import { deleteAccount } from './deleteAccount';
import { assertDisplayNameIsAcceptable } from './displayName';
import { updateUser } from './repository';
import { serializeUser, updateUserRequestSchema, userSchema } from './schemas';

export function createAccountRoutes(dependencies: Dependencies): Router {
  const router = createRouter();
  const accountRoute = {
    path: '/me',
    security: REQUIRED_AUTHENTICATION,
    middleware: requireUser(dependencies),
  };

  router.openapi(
    createRoute({
      ...accountRoute,
      method: 'get',
      operationId: 'getCurrentUser',
      responses: { 200: describeJsonResponse(userSchema, 'The user'), ...ERROR_RESPONSES },
    }),
    (context) => context.json(serializeUser(context.var.user), 200),
  );

  router.openapi(
    createRoute({
      ...accountRoute,
      method: 'patch',
      operationId: 'updateCurrentUser',
      request: { body: describeJsonBody(updateUserRequestSchema) },
      responses: { 200: describeJsonResponse(userSchema, 'The updated user'), ...ERROR_RESPONSES },
    }),
    async (context) => {
      const { user } = context.var;
      const changes = context.req.valid('json');
      if (changes.displayName) {
        assertDisplayNameIsAcceptable(changes.displayName);
      }
      await updateUser(dependencies.database, user.id, changes);
      return context.json(serializeUser({ ...user, ...changes }), 200);
    },
  );

  router.openapi(
    createRoute({
      ...accountRoute,
      method: 'delete',
      operationId: 'deleteCurrentUser',
      responses: {
        204: { description: 'The account and its data are deleted' },
        ...ERROR_RESPONSES,
      },
    }),
    async (context) => {
      await deleteAccount(dependencies, context.var.user.id);
      return context.body(null, 204);
    },
  );

  return router;
}
