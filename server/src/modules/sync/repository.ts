import { randomUUID } from 'node:crypto';

import { and, count, eq, gt, or, sql } from 'drizzle-orm';
import { NIL as NIL_UUID } from 'uuid';

import { isUuidIn } from '../../db/columns';
import type { QueryExecutor, Transaction } from '../../db/database';
import { selectRows } from '../../db/selectRows';
import { upsertRows } from '../../db/upsertRows';
import { ApiError } from '../../http/ApiError';
import { users } from '../auth/tables';
import { syncEpochs, syncRecords, type RecordType, type SyncRecord } from './tables';

const EPOCH_ROW_ID = 1;

interface RecordScope {
  userId: string;
  recordType: RecordType;
}

export type ChangePosition = Pick<SyncRecord, 'syncVersion' | 'id'>;

function isInScope({ userId, recordType }: RecordScope) {
  return and(eq(syncRecords.userId, userId), eq(syncRecords.recordType, recordType));
}

/**
 * Locks the user's row until `transaction` ends and returns the next version. Call it first: the
 * lock makes one user's versions commit in order, which is what lets a pull skip no change.
 */
export async function incrementSyncVersion(
  transaction: Transaction,
  userId: string,
): Promise<number> {
  // LAST_INSERT_ID(expression) returns the new value as `insertId`, which saves a query.
  const [result] = await transaction
    .update(users)
    .set({ syncVersion: sql`last_insert_id(${users.syncVersion} + 1)` })
    .where(eq(users.id, userId));
  if (result.affectedRows === 0) {
    throw new ApiError('account_deleted', 'the account was deleted during the request');
  }
  return result.insertId;
}

/** Returns the records of any user, so that the caller can refuse an id that is taken. */
export function listSyncRecords(
  executor: QueryExecutor,
  recordType: RecordType,
  ids: string[],
): Promise<SyncRecord[]> {
  return selectRows(
    executor,
    syncRecords,
    and(eq(syncRecords.recordType, recordType), isUuidIn(syncRecords.id, ids)),
  );
}

export async function findSyncRecord(
  executor: QueryExecutor,
  recordType: RecordType,
  id: string,
): Promise<SyncRecord | undefined> {
  const [syncRecord] = await listSyncRecords(executor, recordType, [id]);
  return syncRecord;
}

/** Makes devices pull a record again without changing its `updatedAt`. The record need not exist. */
export async function setRecordSyncVersion(
  transaction: Transaction,
  { id, syncVersion, ...scope }: RecordScope & ChangePosition,
): Promise<void> {
  await transaction
    .update(syncRecords)
    .set({ syncVersion })
    .where(and(isInScope(scope), eq(syncRecords.id, id)));
}

/** Fails with a duplicate key if another user has created one of the ids since they were read. */
export async function insertSyncRecords(
  transaction: Transaction,
  rows: SyncRecord[],
): Promise<void> {
  if (rows.length > 0) {
    await transaction.insert(syncRecords).values(rows);
  }
}

export function updateSyncRecords(transaction: Transaction, rows: SyncRecord[]): Promise<void> {
  return upsertRows(transaction, syncRecords, rows);
}

export function listChanges(
  executor: QueryExecutor,
  scope: RecordScope,
  after: ChangePosition,
  limit: number,
) {
  const { id, syncVersion } = syncRecords;
  const isAfterPosition = or(
    gt(syncVersion, after.syncVersion),
    and(eq(syncVersion, after.syncVersion), gt(id, after.id)),
  );
  return selectRows(
    executor,
    syncRecords,
    and(isInScope(scope), isAfterPosition),
    sql`ORDER BY ${syncVersion}, ${id} LIMIT ${limit}`,
  );
}

export interface RecordCounts {
  liveCount: number;
  tombstoneCount: number;
}

export async function countRecords(
  executor: QueryExecutor,
  scope: RecordScope,
): Promise<RecordCounts> {
  const [{ totalCount, tombstoneCount } = { totalCount: 0, tombstoneCount: 0 }] = await executor
    .select({ totalCount: count(), tombstoneCount: count(syncRecords.deletedAt) })
    .from(syncRecords)
    .where(isInScope(scope));
  return { liveCount: totalCount - tombstoneCount, tombstoneCount };
}

export async function getSyncEpoch(executor: QueryExecutor): Promise<string> {
  const [row] = await executor.select().from(syncEpochs);
  return row?.epoch ?? NIL_UUID;
}

/** The epoch is random, because a counter that was itself restored could repeat a value. */
export function resetSyncEpoch(executor: QueryExecutor): Promise<void> {
  return upsertRows(executor, syncEpochs, [{ id: EPOCH_ROW_ID, epoch: randomUUID() }]);
}
