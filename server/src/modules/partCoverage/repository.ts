import { and, eq, isNull } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database';
import { copies } from '../copies/tables';

/** Returns the copies that the user still owns and is willing to take apart. */
export function listAvailableCopies(executor: QueryExecutor, userId: string) {
  const { itemId, colorId, quantity, sealed, missingParts } = copies;
  return executor
    .select({ itemId, colorId, quantity, sealed, missingParts })
    .from(copies)
    .where(and(eq(copies.userId, userId), isNull(copies.soldAt), eq(copies.isKeptBuilt, false)));
}

export type AvailableCopy = Awaited<ReturnType<typeof listAvailableCopies>>[number];
