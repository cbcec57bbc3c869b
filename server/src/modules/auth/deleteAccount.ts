import { eq } from 'drizzle-orm';

import type { Dependencies } from '../../dependencies';
import { deletedUsers, users } from './tables';

/** Removes the user's row, and through foreign keys every row that belongs to the user. */
export async function deleteAccount({ database }: Dependencies, userId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction.insert(deletedUsers).ignore().values({ id: userId });
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
