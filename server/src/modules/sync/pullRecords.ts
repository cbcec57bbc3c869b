import { NIL as NIL_UUID } from 'uuid';
import { z } from 'zod';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { decodeCursor, encodeCursor } from '../../http/cursor';
import { uuidSchema } from '../../http/schemas';
import { listContentRows } from './contentRepository';
import { createRecordSerializer } from './createRecordSerializer';
import { MAX_PULL_BYTES, MAX_PULL_RECORD_COUNT } from './limits';
import type { ContentRow, RecordDefinition } from './recordDefinition';
import { getSyncEpoch, listChanges, type ChangePosition } from './repository';
import type { WriteHeader } from './schemas';

const START_POSITION: ChangePosition = { syncVersion: 0, id: NIL_UUID };

const cursorSchema = z.tuple([uuidSchema, z.int().nonnegative(), uuidSchema]);

function formatCursor(epoch: string, { syncVersion, id }: ChangePosition): string {
  return encodeCursor([epoch, syncVersion, id]);
}

function parseCursor(cursor: string | undefined, currentEpoch: string): ChangePosition {
  if (!cursor) {
    return START_POSITION;
  }
  const [epoch, syncVersion, id] = decodeCursor(cursor, cursorSchema);
  if (epoch !== currentEpoch) {
    throw new ApiError(
      'sync_epoch_changed',
      'cursor predates a restore; push every record and pull without a cursor',
    );
  }
  return { syncVersion, id };
}

/** Returns the leading elements that fit in MAX_PULL_BYTES, and always the first. */
function takePage<Element>(
  elements: Element[],
  getByteCount: (element: Element) => number,
): Element[] {
  let totalBytes = 0;
  const overflowIndex = elements.findIndex((element) => {
    totalBytes += getByteCount(element);
    return totalBytes > MAX_PULL_BYTES;
  });
  return overflowIndex === -1 ? elements : elements.slice(0, Math.max(overflowIndex, 1));
}

/** Returns the next page of the user's changes after `cursor`, tombstones included. */
export async function pullRecords<Input extends WriteHeader, Row extends ContentRow, Body>(
  { database, catalog, clock }: Dependencies,
  definition: RecordDefinition<Input, Row, Body>,
  userId: string,
  cursor: string | undefined,
) {
  const { recordType, table } = definition;
  const scope = { userId, recordType };
  const epoch = await getSyncEpoch(database);
  const position = parseCursor(cursor, epoch);

  // Most pulls find nothing, and need no transaction for that.
  const [firstChange] = await listChanges(database, scope, position, 1);
  if (!firstChange) {
    return { serializedRecords: [], cursor: formatCursor(epoch, position), hasMore: false };
  }

  // One snapshot, so that each record's content belongs to the `updatedAt` that is sent with it.
  return database.transaction(
    async (executor) => {
      const changes = await listChanges(executor, scope, position, MAX_PULL_RECORD_COUNT + 1);

      // The stored sizes bound what is loaded. Responses add items and files, so are measured again.
      const loadedChanges = takePage(
        changes.slice(0, MAX_PULL_RECORD_COUNT),
        (change) => change.contentBytes,
      );
      const liveIds = loadedChanges
        .filter((change) => !change.deletedAt)
        .map((change) => change.id);
      const rows = await listContentRows(executor, table, userId, liveIds);
      const context = { executor, userId, catalog: catalog.getSnapshot(), now: clock.now() };
      const serializeRecord = await createRecordSerializer(definition, rows, context);
      const serializedRecords = takePage(
        loadedChanges.map((change) => JSON.stringify(serializeRecord(change))),
        (json) => Buffer.byteLength(json),
      );

      const lastPosition = changes[serializedRecords.length - 1] ?? position;
      return {
        serializedRecords,
        cursor: formatCursor(epoch, lastPosition),
        hasMore: changes.length > serializedRecords.length,
      };
    },
    { isolationLevel: 'repeatable read' },
  );
}
