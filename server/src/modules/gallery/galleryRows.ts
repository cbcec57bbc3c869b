import { and, desc, eq, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';

import type { QueryExecutor } from '../../db/database';
import { users } from '../auth/tables';
import { mocs } from '../mocs/tables';
import { isBuilderUnblockedBy } from '../moderation/blocks';
import { isPublicMoc } from './publicMocCondition';
import { sortTermsByRarity } from './searchIndex';
import { mocSearchTerms } from './tables';

export interface GalleryPosition {
  publishedAt: Date;
  id: string;
}

interface GalleryRowQuery {
  /** A result has all of these search terms. */
  terms: string[];
  viewerId: string | null;
  after: GalleryPosition | null;
  limit: number;
}

export type GalleryRow = Awaited<ReturnType<typeof listGalleryRows>>[number];

const GALLERY_COLUMNS = {
  id: mocs.id,
  title: mocs.title,
  userId: mocs.userId,
  partCount: mocs.partCount,
  photoIds: mocs.photoIds,
  publishedAt: mocs.publishedAt,
  // A join would let the optimizer start from `users` and then sort every MOC.
  builderName: sql<string>`(${sql`select ${users.displayName} from ${users} where ${users.id} = ${mocs.userId}`})`,
};

function isAfterPosition(publishedAt: MySqlColumn, id: MySqlColumn, after: GalleryPosition | null) {
  if (!after) {
    return undefined;
  }
  return and(
    lte(publishedAt, after.publishedAt),
    or(lt(publishedAt, after.publishedAt), lt(id, after.id)),
  );
}

function hasOtherTerm(term: string): SQL {
  return sql`(
    select 1 from ${mocSearchTerms} as other
    where other.term = ${term}
      and other.published_at = ${mocSearchTerms.publishedAt}
      and other.moc_id = ${mocSearchTerms.mocId}
  ) is not null`;
}

/** Returns public MOCs, newest first. Both queries read an index in order and stop at `limit`. */
export async function listGalleryRows(database: QueryExecutor, query: GalleryRowQuery) {
  const { viewerId, after, limit } = query;
  const isVisible = and(isPublicMoc, viewerId ? isBuilderUnblockedBy(viewerId) : undefined);
  const [rarestTerm, ...otherTerms] = await sortTermsByRarity(database, query.terms);

  if (rarestTerm === undefined) {
    return database
      .select(GALLERY_COLUMNS)
      .from(mocs, { forceIndex: 'mocs_gallery' })
      .where(and(isVisible, isAfterPosition(mocs.publishedAt, mocs.id, after)))
      .orderBy(desc(mocs.publishedAt), desc(mocs.id))
      .limit(limit);
  }
  const { term, publishedAt, mocId } = mocSearchTerms;
  return database
    .select(GALLERY_COLUMNS)
    .from(mocSearchTerms, { forceIndex: 'PRIMARY' })
    .innerJoin(mocs, eq(mocs.id, mocId), { forceIndex: 'PRIMARY' })
    .where(
      and(
        eq(term, rarestTerm),
        isAfterPosition(publishedAt, mocId, after),
        ...otherTerms.map(hasOtherTerm),
        isVisible,
      ),
    )
    .orderBy(desc(publishedAt), desc(mocId))
    .limit(limit);
}
