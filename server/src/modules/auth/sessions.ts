import { randomUUID, subtle } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';
import { once } from 'es-toolkit';
import { jwtVerify, SignJWT } from 'jose';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { deletedUsers, sessions, users, type UserRow } from './tables';

const TOKEN_ALGORITHM = 'HS256';
const KEY_ALGORITHM = { name: 'HMAC', hash: 'SHA-256' };

export interface Session {
  sessionId: string;
  user: UserRow;
}

/** Stores a session row and returns the signed token that names it. */
export async function createSession(
  { config, database, clock }: Dependencies,
  userId: string,
): Promise<string> {
  const sessionId = randomUUID();
  await database.insert(sessions).values({ id: sessionId, userId, createdAt: clock.now() });
  return new SignJWT()
    .setProtectedHeader({ alg: TOKEN_ALGORITHM })
    .setSubject(userId)
    .setJti(sessionId)
    .sign(Buffer.from(config.SESSION_SECRET));
}

export async function deleteSession({ database }: Dependencies, sessionId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}

/** Returns a function that resolves a token to its session, or throws a 401 error. */
export function createSessionVerifier({ config, database }: Dependencies) {
  // Given the secret's bytes, jose would import them again for each token.
  const importSigningKey = once(() =>
    subtle.importKey('raw', Buffer.from(config.SESSION_SECRET), KEY_ALGORITHM, false, ['verify']),
  );
  const selectSessionUser = database
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.param(sql.placeholder('sessionId'), sessions.id)))
    .prepare();

  async function readClaims(token: string) {
    const signingKey = await importSigningKey();
    try {
      const { payload } = await jwtVerify<{ sub: string; jti: string }>(token, signingKey, {
        algorithms: [TOKEN_ALGORITHM],
        requiredClaims: ['sub', 'jti'],
      });
      return { userId: payload.sub, sessionId: payload.jti };
    } catch {
      throw new ApiError('unauthenticated', 'the bearer token is missing or invalid');
    }
  }

  return async (token: string): Promise<Session> => {
    const { userId, sessionId } = await readClaims(token);
    const [row] = await selectSessionUser.execute({ sessionId });
    if (row) {
      return { sessionId, user: row.user };
    }
    if ((await database.$count(deletedUsers, eq(deletedUsers.id, userId))) > 0) {
      throw new ApiError('account_deleted', 'the account of this token was deleted');
    }
    throw new ApiError('unauthenticated', 'the session of this token has ended');
  };
}
