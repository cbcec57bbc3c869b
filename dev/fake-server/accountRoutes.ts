import { Hono } from 'hono';

import {
  addAccount,
  createHttpError,
  createSession,
  getToken,
  requireAccount,
  type FakeState,
} from '@/dev/fake-server/fakeState';

export function createAccountRoutes(state: FakeState) {
  return new Hono()
    .post('/auth/signup', async (context) => {
      const request = await context.req.json();
      if (state.accountsByEmail.has(request.email)) {
        throw createHttpError(409, 'email_taken');
      }
      return context.json(createSession(state, addAccount(state, request)), 201);
    })
    .post('/auth/signin', async (context) => {
      const { email, password } = await context.req.json();
      const account = state.accountsByEmail.get(email);
      if (!account || account.password !== password) {
        throw createHttpError(401, 'invalid_credentials');
      }
      return context.json(createSession(state, account));
    })
    .post('/auth/signout', (context) => {
      requireAccount(state, context);
      state.accountsByToken.delete(getToken(context));
      return context.body(null, 204);
    })
    .post('/auth/password-reset', () => {
      throw createHttpError(503, 'mail_unavailable');
    })
    .post('/auth/password-reset/confirm', () => {
      throw createHttpError(400, 'invalid_reset_code');
    })
    .get('/me', (context) => context.json(requireAccount(state, context).user))
    .patch('/me', async (context) => {
      const account = requireAccount(state, context);
      account.user = { ...account.user, ...(await context.req.json()) };
      return context.json(account.user);
    })
    .put('/me/rules-acceptance', (context) => {
      const account = requireAccount(state, context);
      account.user = { ...account.user, rulesAcceptedAt: new Date().toISOString() };
      return context.json(account.user);
    })
    .put('/me/password', async (context) => {
      const account = requireAccount(state, context);
      const { currentPassword, newPassword } = await context.req.json();
      if (account.password !== currentPassword) {
        throw createHttpError(403, 'password_incorrect');
      }
      account.password = newPassword;
      return context.body(null, 204);
    })
    .delete('/me', (context) => {
      const account = requireAccount(state, context);
      account.isDeleted = true;
      state.accountsByEmail.delete(account.user.email);
      return context.body(null, 204);
    });
}
