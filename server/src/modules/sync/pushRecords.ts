import { isDuplicateKeyError } from '../../db/errors';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { deleteQueuedFiles } from '../media/deletionQueue';
import { createRecordSerializer, type SerializedRecord } from './createRecordSerializer';
import { expectApiError, getSentId, parseWrite, type ParsedWrite } from './parseWrite';
import type { ContentRow, RecordContext, RecordDefinition } from './recordDefinition';
import type { RecordError, WriteHeader } from './schemas';
import { WriteBatch, type WriteStatus } from './WriteBatch';

type PushResult =
  | { id: string; status: WriteStatus; record: SerializedRecord | undefined }
  | { id: string; status: 'rejected'; error: RecordError };

type WriteOutcome = { id: string; status: WriteStatus } | ApiError;

/** Applies `sentRecords` in one transaction, and returns one result for each, in the same order. */
export async function pushRecords<Input extends WriteHeader, Row extends ContentRow, Body>(
  dependencies: Dependencies,
  definition: RecordDefinition<Input, Row, Body>,
  userId: string,
  sentRecords: unknown[],
): Promise<PushResult[]> {
  const { database, catalog, clock } = dependencies;
  const context: RecordContext = {
    executor: database,
    userId,
    catalog: catalog.getSnapshot(),
    now: clock.now(),
  };
  const writes = sentRecords.map((sentRecord) =>
    parseWrite(sentRecord, definition.inputSchema, context.now),
  );

  const commitWrites = () =>
    database.transaction(async (transaction) => {
      const ids = writes.flatMap((write) => (write instanceof ApiError ? [] : [write.id]));
      const batch = await WriteBatch.load(definition, { ...context, executor: transaction }, ids);
      const outcomes = await applyWrites(batch, writes);
      await batch.save();
      return { batch, outcomes };
    });

  const { batch, outcomes } = await commitWrites().catch((error: unknown) => {
    // Another user created one of the ids meanwhile. The second attempt rejects only that record.
    if (isDuplicateKeyError(error)) {
      return commitWrites();
    }
    throw error;
  });
  if (batch.deletedIds.size > 0) {
    await deleteQueuedFiles(dependencies);
  }

  const serializeRecord = await createRecordSerializer(definition, batch.rows, context);
  return outcomes.map((outcome, index) => {
    const id = getSentId(sentRecords[index]);
    if (outcome instanceof ApiError) {
      const { code, message, fields } = outcome;
      return { id, status: 'rejected', error: { code, message, fields } };
    }
    const syncRecord = batch.findSyncRecord(outcome.id);
    return { id, status: outcome.status, record: syncRecord && serializeRecord(syncRecord) };
  });
}

async function applyWrites<Input extends WriteHeader, Row extends ContentRow, Body>(
  batch: WriteBatch<Input, Row, Body>,
  writes: (ParsedWrite<Input> | ApiError)[],
): Promise<WriteOutcome[]> {
  const outcomes: WriteOutcome[] = [];
  for (const write of writes) {
    outcomes.push(
      write instanceof ApiError
        ? write
        : await batch
            .applyWrite(write)
            .then((status) => ({ id: write.id, status }), expectApiError),
    );
  }
  return outcomes;
}
