import { randomUUID } from 'node:crypto';

import { createRoute } from '@hono/zod-openapi';

import type { Dependencies } from '../../dependencies';
import { describeJsonBody, describeJsonResponse, ERROR_RESPONSES } from '../../http/openApi';
import { createRateLimiter } from '../../http/rateLimiter';
import { createRouter, type Router } from '../../http/router';
import { REQUIRED_AUTHENTICATION, requireUser } from './authentication';
import { assertDisplayNameIsAcceptable } from './displayName';
import { hashPassword, verifyCredentials } from './passwords';
import { insertUser } from './repository';
import {
  authResponseSchema,
  serializeUser,
  signInRequestSchema,
  signUpRequestSchema,
} from './schemas';
import { createSession, deleteSession } from './sessions';
import type { UserRow } from './tables';

export function createSessionRoutes(dependencies: Dependencies): Router {
  const { database, clock } = dependencies;
  const router = createRouter();
  const signUpLimiter = createRateLimiter(dependencies, 'sign-up');
  const signInLimiter = createRateLimiter(dependencies, 'sign-in');

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/signup',
      operationId: 'signUp',
      request: { body: describeJsonBody(signUpRequestSchema) },
      responses: {
        201: describeJsonResponse(authResponseSchema, 'The new account and its first session'),
        ...ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const { email, password, displayName } = context.req.valid('json');
      await signUpLimiter.limitByAddress(context, email);
      assertDisplayNameIsAcceptable(displayName);
      const user: UserRow = {
        id: randomUUID(),
        email,
        passwordHash: await hashPassword(password),
        displayName,
        displayCurrency: null,
        syncVersion: 0,
        rulesAcceptedAt: null,
        suspendedAt: null,
        createdAt: clock.now(),
      };
      await insertUser(database, user);
      const token = await createSession(dependencies, user.id);
      return context.json({ token, user: serializeUser(user) }, 201);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/signin',
      operationId: 'signIn',
      request: { body: describeJsonBody(signInRequestSchema) },
      responses: {
        200: describeJsonResponse(authResponseSchema, 'A new session'),
        ...ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const credentials = context.req.valid('json');
      await signInLimiter.limitByAddress(context, credentials.email);
      const user = await verifyCredentials(database, credentials);
      const token = await createSession(dependencies, user.id);
      return context.json({ token, user: serializeUser(user) }, 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/signout',
      operationId: 'signOut',
      security: REQUIRED_AUTHENTICATION,
      middleware: requireUser(dependencies),
      responses: { 204: { description: 'The token no longer works' }, ...ERROR_RESPONSES },
    }),
    async (context) => {
      await deleteSession(dependencies, context.var.sessionId);
      return context.body(null, 204);
    },
  );

  return router;
}
