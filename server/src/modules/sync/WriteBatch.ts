import { min } from 'date-fns';

import type { Transaction } from '../../db/database';
import { upsertRows } from '../../db/upsertRows';
import { ApiError } from '../../http/ApiError';
import { queueOwnerFilesForDeletion } from '../media/deletionQueue';
import { deleteContentRows, listContentRows } from './contentRepository';
import { MAX_TOMBSTONE_COUNT } from './limits';
import type { ParsedWrite } from './parseWrite';
import type { ContentRow, RecordContext, RecordDefinition } from './recordDefinition';
import {
  countRecords,
  incrementSyncVersion,
  insertSyncRecords,
  listSyncRecords,
  updateSyncRecords,
  type RecordCounts,
} from './repository';
import type { WriteHeader } from './schemas';
import type { SyncRecord } from './tables';

export type WriteStatus = 'applied' | 'superseded';

interface TransactionContext extends RecordContext {
  executor: Transaction;
}

/** Applies the writes of one push in memory, in order, and then stores them in a few statements. */
export class WriteBatch<Input extends WriteHeader, Row extends ContentRow, Body> {
  readonly deletedIds = new Set<string>();
  private readonly changedIds = new Set<string>();
  private readonly storedIds: ReadonlySet<string>;
  private readonly syncRecordById: Map<string, SyncRecord>;
  private readonly rowById: Map<string, Row>;
  private readonly countChanges: RecordCounts = { liveCount: 0, tombstoneCount: 0 };
  private storedCounts: RecordCounts | undefined;

  private constructor(
    private readonly definition: RecordDefinition<Input, Row, Body>,
    private readonly context: TransactionContext,
    private readonly syncVersion: number,
    syncRecords: SyncRecord[],
    rows: Row[],
  ) {
    this.syncRecordById = new Map(syncRecords.map((syncRecord) => [syncRecord.id, syncRecord]));
    this.rowById = new Map(rows.map((row) => [row.id, row]));
    this.storedIds = new Set(this.syncRecordById.keys());
  }

  static async load<Input extends WriteHeader, Row extends ContentRow, Body>(
    definition: RecordDefinition<Input, Row, Body>,
    context: TransactionContext,
    ids: string[],
  ): Promise<WriteBatch<Input, Row, Body>> {
    const { executor, userId } = context;
    const syncVersion = await incrementSyncVersion(executor, userId);
    const syncRecords = await listSyncRecords(executor, definition.recordType, ids);
    const storedIds = syncRecords.map(({ id }) => id);
    const rows = await listContentRows(executor, definition.table, userId, storedIds);
    return new WriteBatch(definition, context, syncVersion, syncRecords, rows);
  }

  get rows(): Row[] {
    return [...this.rowById.values()];
  }

  findSyncRecord(id: string): SyncRecord | undefined {
    return this.syncRecordById.get(id);
  }

  /** Throws an ApiError, having changed nothing, if the write is rejected. */
  async applyWrite(write: ParsedWrite<Input>): Promise<WriteStatus> {
    const stored = this.syncRecordById.get(write.id);
    if (stored && stored.userId !== this.context.userId) {
      throw new ApiError('forbidden', `id ${write.id} belongs to another user`);
    }
    if (stored && write.updatedAt <= stored.updatedAt) {
      if (write.deletedAt === null) {
        await this.applySupersededEdit(write.input, stored);
      }
      return 'superseded';
    }
    if (write.deletedAt === null) {
      await this.applyEdit(write.input, write.updatedAt, stored);
    } else {
      await this.applyDeletion(write, stored);
    }
    return 'applied';
  }

  async save(): Promise<void> {
    const { executor, userId } = this.context;
    const { recordType, table } = this.definition;
    const syncRecords = [...this.syncRecordById.values()].filter(({ id }) =>
      this.changedIds.has(id),
    );
    await insertSyncRecords(
      executor,
      syncRecords.filter(({ id }) => !this.storedIds.has(id)),
    );
    await updateSyncRecords(
      executor,
      syncRecords.filter(({ id }) => this.storedIds.has(id)),
    );

    if (this.deletedIds.size > 0) {
      const ownerIds = [...this.deletedIds];
      await deleteContentRows(executor, table, userId, ownerIds);
      if (recordType !== 'wishlistEntry') {
        await queueOwnerFilesForDeletion(executor, { userId, ownerType: recordType, ownerIds });
      }
    }

    const rows = this.rows.filter(({ id }) => this.changedIds.has(id));
    await upsertRows(executor, table, rows);
    await this.definition.onRowsSaved?.(executor, rows);
  }

  private async applyEdit(
    input: Input,
    updatedAt: Date,
    stored: SyncRecord | undefined,
  ): Promise<void> {
    const { id } = input;
    const storedRow = this.rowById.get(id);
    const createdAt = storedRow?.createdAt ?? min([input.createdAt ?? updatedAt, updatedAt]);
    const row = await this.definition.mergeWrite(
      {
        input,
        storedRow,
        tombstoneUpdatedAt: stored?.deletedAt ? stored.updatedAt : undefined,
        baseRow: { id, userId: this.context.userId, createdAt },
      },
      this.context,
    );
    if (!storedRow) {
      await this.reserveRecord('liveCount', this.definition.maxRecordCount);
    }
    this.setRow(row, updatedAt);
  }

  private async applySupersededEdit(input: Input, stored: SyncRecord): Promise<void> {
    const storedRow = this.rowById.get(stored.id);
    const row =
      storedRow && (await this.definition.mergeSupersededWrite?.(input, storedRow, this.context));
    if (row) {
      this.setRow(row, stored.updatedAt);
    }
  }

  private async applyDeletion(
    { id, updatedAt, deletedAt }: Pick<SyncRecord, 'id' | 'updatedAt' | 'deletedAt'>,
    stored: SyncRecord | undefined,
  ): Promise<void> {
    if (!stored) {
      await this.reserveRecord('tombstoneCount', MAX_TOMBSTONE_COUNT);
    }
    if (this.rowById.delete(id)) {
      this.countChanges.liveCount -= 1;
    }
    this.deletedIds.add(id);
    this.setSyncRecord({ id, updatedAt, deletedAt, contentBytes: 0 });
  }

  private async reserveRecord(countName: keyof RecordCounts, maxCount: number): Promise<void> {
    const { executor, userId } = this.context;
    const { recordType } = this.definition;
    this.storedCounts ??= await countRecords(executor, { userId, recordType });
    if (this.storedCounts[countName] + this.countChanges[countName] >= maxCount) {
      throw new ApiError(
        'record_limit_reached',
        `${recordType} ${countName} has reached the limit of ${maxCount}`,
      );
    }
    this.countChanges[countName] += 1;
  }

  private setRow(row: Row, updatedAt: Date): void {
    this.rowById.set(row.id, row);
    const contentBytes = Buffer.byteLength(JSON.stringify(row));
    this.setSyncRecord({ id: row.id, updatedAt, deletedAt: null, contentBytes });
  }

  private setSyncRecord(fields: Omit<SyncRecord, 'recordType' | 'userId' | 'syncVersion'>): void {
    this.changedIds.add(fields.id);
    this.syncRecordById.set(fields.id, {
      ...fields,
      recordType: this.definition.recordType,
      userId: this.context.userId,
      syncVersion: this.syncVersion,
    });
  }
}
