import { createRoute } from '@hono/zod-openapi';

import type { Dependencies } from '../../dependencies';
import { respondWithJson } from '../../http/compressedResponse';
import { describeJsonBody, describeJsonResponse, ERROR_RESPONSES } from '../../http/openApi';
import { createRateLimiter } from '../../http/rateLimiter';
import { createRouter, type Router } from '../../http/router';
import { REQUIRED_AUTHENTICATION, requireUser } from '../auth/authentication';
import { updateUser } from '../auth/repository';
import { serializeUser, userSchema } from '../auth/schemas';
import { assertMocIsReadable } from '../gallery/readableMoc';
import { mocParamsSchema } from '../gallery/schemas';
import { saveAbuseReport } from './abuseReports';
import { blockUser, listBlockedUsers, unblockUser } from './blocks';
import {
  abuseReportRequestSchema,
  blockedUserListSchema,
  blockedUserParamsSchema,
} from './schemas';

export function createModerationRoutes(dependencies: Dependencies): Router {
  const { database, clock } = dependencies;
  const router = createRouter();
  const reportLimiter = createRateLimiter(dependencies, 'abuse-report');
  const protectedRoute = {
    security: REQUIRED_AUTHENTICATION,
    middleware: requireUser(dependencies),
  };

  router.openapi(
    createRoute({
      ...protectedRoute,
      method: 'post',
      path: '/mocs/{id}/abuse-reports',
      operationId: 'reportMoc',
      request: { params: mocParamsSchema, body: describeJsonBody(abuseReportRequestSchema) },
      responses: { 204: { description: 'The report awaits review' }, ...ERROR_RESPONSES },
    }),
    async (context) => {
      const reporterId = context.var.user.id;
      const mocId = context.req.valid('param').id;
      await reportLimiter.limitByUser(context, reporterId);
      await assertMocIsReadable(database, mocId, reporterId);
      const report = context.req.valid('json');
      await saveAbuseReport(database, { ...report, mocId, reporterId, reportedAt: clock.now() });
      return context.body(null, 204);
    },
  );

  router.openapi(
    createRoute({
      ...protectedRoute,
      method: 'get',
      path: '/me/blocked-users',
      operationId: 'listBlockedUsers',
      responses: {
        200: describeJsonResponse(blockedUserListSchema, 'Most recently blocked first'),
        ...ERROR_RESPONSES,
      },
    }),
    async (context) =>
      respondWithJson(context, { items: await listBlockedUsers(database, context.var.user.id) }),
  );

  router.openapi(
    createRoute({
      ...protectedRoute,
      method: 'put',
      path: '/me/blocked-users/{userId}',
      operationId: 'blockUser',
      request: { params: blockedUserParamsSchema },
      responses: { 204: { description: 'The builder is blocked' }, ...ERROR_RESPONSES },
    }),
    async (context) => {
      const blockedUserId = context.req.valid('param').userId;
      await blockUser(database, { userId: context.var.user.id, blockedUserId }, clock.now());
      return context.body(null, 204);
    },
  );

  router.openapi(
    createRoute({
      ...protectedRoute,
      method: 'delete',
      path: '/me/blocked-users/{userId}',
      operationId: 'unblockUser',
      request: { params: blockedUserParamsSchema },
      responses: { 204: { description: 'The builder is not blocked' }, ...ERROR_RESPONSES },
    }),
    async (context) => {
      const blockedUserId = context.req.valid('param').userId;
      await unblockUser(database, { userId: context.var.user.id, blockedUserId });
      return context.body(null, 204);
    },
  );

  router.openapi(
    createRoute({
      ...protectedRoute,
      method: 'put',
      path: '/me/rules-acceptance',
      operationId: 'acceptCommunityRules',
      responses: { 200: describeJsonResponse(userSchema, 'The updated user'), ...ERROR_RESPONSES },
    }),
    async (context) => {
      const { user } = context.var;
      const rulesAcceptedAt = user.rulesAcceptedAt ?? clock.now();
      await updateUser(database, user.id, { rulesAcceptedAt });
      return context.json(serializeUser({ ...user, rulesAcceptedAt }), 200);
    },
  );

  return router;
}
