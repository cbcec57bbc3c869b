import { deleteSession } from '@/lib/storage/sessionStorage';
import { eraseUserData, getUserKeyPrefix } from '@/lib/storage/userData';
import type { ThunkExtra } from '@/redux/types';

/** Holds a user id from the start of an erasure to its end. */
const ERASURE_KEY = 'session:erasure';

/** Removes the session and everything that is stored for `userId`. */
export async function eraseSession(extra: ThunkExtra, userId: string): Promise<void> {
  const { services, responseCache } = extra;
  // Full storage must not prevent the erasure.
  await services.keyValueStorage
    .setItem(ERASURE_KEY, userId)
    .catch(services.crashReporter.reportError);
  await deleteSession(services);
  await responseCache.removeResponses(
    (key, pool) => pool === 'ownedSets' || key.startsWith(getUserKeyPrefix(userId)),
  );
  await eraseUserData(services, userId);
  await services.keyValueStorage.multiRemove([ERASURE_KEY]);
}

/**
 * Completes an erasure that failed, or during which the app was killed. No session may start
 * before this: a remaining sync cursor would hide the records that were already erased.
 */
export async function resumeErasure(extra: ThunkExtra): Promise<void> {
  const userId = await extra.services.keyValueStorage.getItem(ERASURE_KEY);
  if (userId !== null) {
    await eraseSession(extra, userId);
  }
}
