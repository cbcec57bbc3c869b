import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { users } from '../auth/tables';
import { mocs } from '../mocs/tables';
import type { BlockedUser } from './schemas';
import { blockedUsers } from './tables';

const MAX_BLOCKED_USER_COUNT = 5000;

interface Block {
  userId: string;
  blockedUserId: string;
}

function matchesBlock({ userId, blockedUserId }: Block) {
  return and(eq(blockedUsers.userId, userId), eq(blockedUsers.blockedUserId, blockedUserId));
}

export async function blockUser(database: QueryExecutor, block: Block, blockedAt: Date) {
  const { userId, blockedUserId } = block;
  if (blockedUserId === userId) {
    throw new ApiError('invalid_request', 'userId must differ from the id of the signed-in user');
  }
  if ((await database.$count(users, eq(users.id, blockedUserId))) === 0) {
    throw new ApiError('not_found', `user ${blockedUserId} does not exist`);
  }
  const blockedCount = await database.$count(blockedUsers, eq(blockedUsers.userId, userId));
  if (blockedCount >= MAX_BLOCKED_USER_COUNT) {
    throw new ApiError(
      'record_limit_reached',
      `the user has reached MAX_BLOCKED_USER_COUNT (${MAX_BLOCKED_USER_COUNT})`,
    );
  }
  await database.insert(blockedUsers).ignore().values({ userId, blockedUserId, blockedAt });
}

export async function unblockUser(database: QueryExecutor, block: Block): Promise<void> {
  await database.delete(blockedUsers).where(matchesBlock(block));
}

export async function isUserBlocked(database: QueryExecutor, block: Block): Promise<boolean> {
  return (await database.$count(blockedUsers, matchesBlock(block))) > 0;
}

export async function listBlockedUsers(
  database: QueryExecutor,
  userId: string,
): Promise<BlockedUser[]> {
  const rows = await database
    .select({ id: users.id, displayName: users.displayName, blockedAt: blockedUsers.blockedAt })
    .from(blockedUsers)
    .innerJoin(users, eq(users.id, blockedUsers.blockedUserId))
    .where(eq(blockedUsers.userId, userId))
    .orderBy(desc(blockedUsers.blockedAt));
  return rows.map((row) => ({ ...row, blockedAt: row.blockedAt.toISOString() }));
}

/** A condition on a row of `mocs`. */
export function isBuilderUnblockedBy(viewerId: string): SQL {
  const isBlock = and(
    eq(blockedUsers.userId, viewerId),
    eq(blockedUsers.blockedUserId, mocs.userId),
  );
  return sql`(select 1 from ${blockedUsers} where ${isBlock}) is null`;
}
