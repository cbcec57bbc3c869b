import { and, eq, isNull } from 'drizzle-orm';

import type { Database, QueryExecutor } from '../../db/database';
import { users } from '../auth/tables';
import { mocs } from '../mocs/tables';
import type { AbuseReportRequest } from './schemas';
import { abuseReports } from './tables';
import { takeDownMoc } from './takedowns';

interface NewAbuseReport extends AbuseReportRequest {
  mocId: string;
  reporterId: string;
  reportedAt: Date;
}

/** A user has one report per MOC: a further one replaces and reopens it. */
export async function saveAbuseReport(database: QueryExecutor, report: NewAbuseReport) {
  const { mocId, reporterId, reason, details = '', reportedAt } = report;
  const content = { reason, details, reportedAt, resolvedAt: null };
  await database
    .insert(abuseReports)
    .values({ mocId, reporterId, ...content })
    .onDuplicateKeyUpdate({ set: content });
}

export function listOpenAbuseReports(database: QueryExecutor) {
  const { id, mocId, reason, details, reportedAt } = abuseReports;
  return database
    .select({
      id,
      mocId,
      reason,
      details,
      reportedAt,
      title: mocs.title,
      builderEmail: users.email,
    })
    .from(abuseReports)
    .innerJoin(mocs, eq(mocs.id, mocId))
    .innerJoin(users, eq(users.id, mocs.userId))
    .where(isNull(abuseReports.resolvedAt))
    .orderBy(reportedAt, id);
}

interface Resolution {
  reportId: number;
  isTakenDown: boolean;
  resolvedAt: Date;
}

/** Closes every open report about the same MOC as `reportId`, and returns how many there were. */
export function resolveAbuseReports(database: Database, resolution: Resolution): Promise<number> {
  const { reportId, isTakenDown, resolvedAt } = resolution;
  return database.transaction(async (transaction) => {
    const [moc] = await transaction
      .select({ id: mocs.id, userId: mocs.userId })
      .from(abuseReports)
      .innerJoin(mocs, eq(mocs.id, abuseReports.mocId))
      .where(eq(abuseReports.id, reportId));
    if (!moc) {
      throw new Error(`No abuse report has the id ${reportId}`);
    }
    if (isTakenDown) {
      await takeDownMoc(transaction, moc, resolvedAt);
    }
    const [{ affectedRows }] = await transaction
      .update(abuseReports)
      .set({ resolvedAt })
      .where(and(eq(abuseReports.mocId, moc.id), isNull(abuseReports.resolvedAt)));
    return affectedRows;
  });
}
