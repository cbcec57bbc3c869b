import type { ContentRow, RecordContext, RecordDefinition } from './recordDefinition';
import type { RecordHeader, Tombstone, WriteHeader } from './schemas';
import type { SyncRecord } from './tables';

export type SerializedRecord = RecordHeader | Tombstone;

/** Returns a function that gives the response form of a record in `rows`, or of a tombstone. */
export async function createRecordSerializer<
  Input extends WriteHeader,
  Row extends ContentRow,
  Body,
>(definition: RecordDefinition<Input, Row, Body>, rows: Row[], context: RecordContext) {
  const serializeRow = await definition.createSerializer(rows, context);
  const rowById = new Map(rows.map((row) => [row.id, row]));

  return (syncRecord: Pick<SyncRecord, 'id' | 'updatedAt' | 'deletedAt'>): SerializedRecord => {
    const { id, deletedAt } = syncRecord;
    const updatedAt = syncRecord.updatedAt.toISOString();
    if (deletedAt) {
      return { id, updatedAt, deletedAt: deletedAt.toISOString() };
    }
    const row = rowById.get(id);
    if (!row) {
      throw new Error(`${definition.recordType} ${id} has a sync record but no content row`);
    }
    const header = { id, createdAt: row.createdAt.toISOString(), updatedAt, deletedAt: null };
    return Object.assign(serializeRow(row), header);
  };
}
