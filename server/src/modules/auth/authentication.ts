import type { Context } from 'hono';
import { createMiddleware } from 'hono/factory';

import type { Dependencies } from '../../dependencies';
import { createSessionVerifier, type Session } from './sessions';
import type { UserRow } from './tables';

/** The `security` of a route that uses requireUser. The authorization suite tests each one. */
export const REQUIRED_AUTHENTICATION = [{ sessionToken: [] }];
/** The `security` of a route that uses identifyUser. */
export const OPTIONAL_AUTHENTICATION: Record<string, string[]>[] = [{}, { sessionToken: [] }];

function getBearerToken(context: Context): string | undefined {
  return context.req.header('authorization')?.replace(/^Bearer /i, '');
}

/** Sets `user` and `sessionId`, or responds with 401. */
export function requireUser(dependencies: Dependencies) {
  const verifySession = createSessionVerifier(dependencies);
  return createMiddleware<{ Variables: Session }>(async (context, next) => {
    const { user, sessionId } = await verifySession(getBearerToken(context) ?? '');
    context.set('user', user);
    context.set('sessionId', sessionId);
    await next();
  });
}

/** Sets `viewer`, which is null without a token. A token that is no longer valid gets 401. */
export function identifyUser(dependencies: Dependencies) {
  const verifySession = createSessionVerifier(dependencies);
  return createMiddleware<{ Variables: { viewer: UserRow | null } }>(async (context, next) => {
    const token = getBearerToken(context);
    context.set('viewer', token ? (await verifySession(token)).user : null);
    await next();
  });
}
