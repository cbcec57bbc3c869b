import { hash, verify } from '@node-rs/argon2';
import { and, eq, ne } from 'drizzle-orm';

import type { Database, Transaction } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { findUserByEmail, updateUser } from './repository';
import { passwordResets, sessions, type UserRow } from './tables';

// Keyboards encode an accented letter in different ways, so both functions normalize first.

/** Hashes with argon2id, the library's default. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function isPasswordCorrect(user: UserRow, password: string): Promise<boolean> {
  return verify(user.passwordHash, password.normalize('NFKC'));
}

/** An unknown email and a wrong password give the same error after the same amount of work. */
export async function verifyCredentials(
  database: Database,
  { email, password }: { email: string; password: string },
): Promise<UserRow> {
  const user = await findUserByEmail(database, email);
  if (!user) {
    await hashPassword(password);
  } else if (await isPasswordCorrect(user, password)) {
    return user;
  }
  throw new ApiError('invalid_credentials', 'email or password is incorrect');
}

interface PasswordReplacement {
  userId: string;
  passwordHash: string;
  currentSessionId?: string;
}

/** Also ends every session except `currentSessionId`, and invalidates any reset code. */
export async function replacePassword(
  transaction: Transaction,
  { userId, passwordHash, currentSessionId }: PasswordReplacement,
): Promise<void> {
  const isOtherSession = currentSessionId ? ne(sessions.id, currentSessionId) : undefined;
  await updateUser(transaction, userId, { passwordHash });
  await transaction.delete(sessions).where(and(eq(sessions.userId, userId), isOtherSession));
  await transaction.delete(passwordResets).where(eq(passwordResets.userId, userId));
}
