import { eq } from 'drizzle-orm';

import type { Dependencies } from '../../dependencies';
import { deleteQueuedFiles, queueUserFilesForDeletion } from '../media/deletionQueue';
import { deletedUsers, users } from './tables';

/** Removes the user's files and row, and through foreign keys every row that belongs to the user. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  await dependencies.database.transaction(async (transaction) => {
    // The lock keeps an upload from adding a file after the user's files have been queued.
    await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('update');
    await queueUserFilesForDeletion(transaction, userId);
    await transaction.insert(deletedUsers).ignore().values({ id: userId });
    await transaction.delete(users).where(eq(users.id, userId));
  });
  await deleteQueuedFiles(dependencies);
}
