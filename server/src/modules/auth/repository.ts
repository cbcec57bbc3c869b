import { eq } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database';
import { isDuplicateKeyError } from '../../db/errors';
import { ApiError } from '../../http/ApiError';
import { users, type UserRow } from './tables';

export async function insertUser(database: QueryExecutor, user: UserRow): Promise<void> {
  try {
    await database.insert(users).values(user);
  } catch (error) {
    if (isDuplicateKeyError(error)) {
      throw new ApiError('email_taken', 'an account with this email already exists');
    }
    throw error;
  }
}

export async function findUserByEmail(
  database: QueryExecutor,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user;
}

export async function updateUser(
  database: QueryExecutor,
  userId: string,
  changes: Partial<UserRow>,
): Promise<void> {
  if (Object.keys(changes).length > 0) {
    await database.update(users).set(changes).where(eq(users.id, userId));
  }
}
