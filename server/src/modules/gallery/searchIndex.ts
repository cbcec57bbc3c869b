import { and, eq, inArray, sql } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../../db/database';
import { extractIndexTerms } from './searchTerms';
import { mocSearchTerms } from './tables';

/** Bounds the cost of comparing terms: any term with this many MOCs counts as common. */
const MAX_COUNTED_MOC_COUNT = 3000;

interface IndexedMoc {
  id: string;
  title: string;
  description: string;
  publishedAt: Date | null;
}

/** Call after each write of a MOC. `publishedAt` never changes once it is set. */
export async function updateMocSearchTerms(transaction: Transaction, moc: IndexedMoc) {
  const { id: mocId, publishedAt } = moc;
  if (publishedAt === null) {
    return;
  }
  const belongsToMoc = eq(mocSearchTerms.mocId, mocId);
  const rows = await transaction
    .select({ term: mocSearchTerms.term })
    .from(mocSearchTerms)
    .where(belongsToMoc);
  const storedTerms = new Set(rows.map((row) => row.term));
  const terms = extractIndexTerms(moc);

  const removedTerms = [...storedTerms].filter((term) => !terms.has(term));
  if (removedTerms.length > 0) {
    await transaction
      .delete(mocSearchTerms)
      .where(and(belongsToMoc, inArray(mocSearchTerms.term, removedTerms)));
  }
  const addedTerms = [...terms].filter((term) => !storedTerms.has(term));
  if (addedTerms.length > 0) {
    await transaction
      .insert(mocSearchTerms)
      .values(addedTerms.map((term) => ({ term, publishedAt, mocId })));
  }
}

function countMocsWithTerm(database: QueryExecutor, term: string): Promise<number> {
  return database.$count(
    sql`(select 1 from ${mocSearchTerms} where ${eq(mocSearchTerms.term, term)} limit ${MAX_COUNTED_MOC_COUNT}) as counted`,
  );
}

/** Returns `terms` with the rarest first, which is the cheapest one to start a search from. */
export async function sortTermsByRarity(database: QueryExecutor, terms: string[]) {
  if (terms.length < 2) {
    return terms;
  }
  const countedTerms = await Promise.all(
    terms.map(async (term) => ({ term, mocCount: await countMocsWithTerm(database, term) })),
  );
  return countedTerms
    .sort(
      (first, second) => first.mocCount - second.mocCount || second.term.length - first.term.length,
    )
    .map(({ term }) => term);
}
