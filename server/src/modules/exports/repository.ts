import { and, asc, eq, gt, or } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { copies, type CopyRow } from '../copies/tables';

const PAGE_SIZE = 1_000;

/** Yields a user's copies in pages, so that a large collection does not block other requests. */
export async function* listCopyPages(database: Database, userId: string) {
  let lastCopy: CopyRow | undefined;
  do {
    const isAfterLastCopy =
      lastCopy &&
      or(
        gt(copies.itemId, lastCopy.itemId),
        and(eq(copies.itemId, lastCopy.itemId), gt(copies.id, lastCopy.id)),
      );
    const page: CopyRow[] = await database
      .select()
      .from(copies)
      .where(and(eq(copies.userId, userId), isAfterLastCopy))
      .orderBy(asc(copies.itemId), asc(copies.id))
      .limit(PAGE_SIZE);
    yield page;
    lastCopy = page[PAGE_SIZE - 1];
  } while (lastCopy);
}
