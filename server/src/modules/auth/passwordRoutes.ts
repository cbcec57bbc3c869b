import { createRoute } from '@hono/zod-openapi';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { describeJsonBody, describeJsonResponse, ERROR_RESPONSES } from '../../http/openApi';
import { createRateLimiter } from '../../http/rateLimiter';
import { createRouter, type Router } from '../../http/router';
import { REQUIRED_AUTHENTICATION, requireUser } from './authentication';
import { confirmPasswordReset, mailResetCode } from './passwordReset';
import { hashPassword, isPasswordCorrect, replacePassword } from './passwords';
import {
  authResponseSchema,
  changePasswordRequestSchema,
  passwordResetConfirmationSchema,
  passwordResetRequestSchema,
  serializeUser,
} from './schemas';
import { createSession } from './sessions';

export function createPasswordRoutes(dependencies: Dependencies): Router {
  const router = createRouter();
  const changeLimiter = createRateLimiter(dependencies, 'password-change');
  const resetLimiter = createRateLimiter(dependencies, 'password-reset');

  router.openapi(
    createRoute({
      method: 'put',
      path: '/me/password',
      operationId: 'changePassword',
      security: REQUIRED_AUTHENTICATION,
      middleware: requireUser(dependencies),
      request: { body: describeJsonBody(changePasswordRequestSchema) },
      responses: { 204: { description: 'Changed; other sessions have ended' }, ...ERROR_RESPONSES },
    }),
    async (context) => {
      const { user, sessionId } = context.var;
      const { currentPassword, newPassword } = context.req.valid('json');
      await changeLimiter.limitByUser(context, user.id);
      if (!(await isPasswordCorrect(user, currentPassword))) {
        throw new ApiError('password_incorrect', 'currentPassword is incorrect');
      }
      const passwordHash = await hashPassword(newPassword);
      await dependencies.database.transaction((transaction) =>
        replacePassword(transaction, {
          userId: user.id,
          passwordHash,
          currentSessionId: sessionId,
        }),
      );
      return context.body(null, 204);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/password-reset',
      operationId: 'requestPasswordReset',
      request: { body: describeJsonBody(passwordResetRequestSchema) },
      responses: {
        204: { description: 'A code was mailed if the account exists' },
        ...ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const { email } = context.req.valid('json');
      await resetLimiter.limitByAddress(context, email);
      await mailResetCode(dependencies, email);
      return context.body(null, 204);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/password-reset/confirm',
      operationId: 'confirmPasswordReset',
      request: { body: describeJsonBody(passwordResetConfirmationSchema) },
      responses: {
        200: describeJsonResponse(authResponseSchema, 'A new session; all others have ended'),
        ...ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const confirmation = context.req.valid('json');
      await resetLimiter.limitByAddress(context, confirmation.email);
      const user = await confirmPasswordReset(dependencies, confirmation);
      const token = await createSession(dependencies, user.id);
      return context.json({ token, user: serializeUser(user) }, 200);
    },
  );

  return router;
}
