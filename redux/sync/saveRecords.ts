import { isUndefined, omitBy } from 'es-toolkit';

import type { AppThunk } from '@/redux/types';
import type {
  CopyDraft,
  Moc,
  MocDraft,
  RecordsByType,
  RecordType,
  Tombstone,
  WishlistEntryDraft,
} from '@/types/records';
import type { FileChanges, RecordEntry } from '@/types/sync';
import { FILE_FIELD_NAMES } from '@/utils/recordFiles';
import { getLiveRecord } from '@/utils/tombstones';

import { buildCopy, buildMoc, buildWishlistEntry, type RecordHeader } from './buildRecords';
import { commitChanges } from './commitChanges';
import { cancelUploads, createFileOperations, saveWithAddedFiles } from './queueFileChanges';
import { createTimestamp } from './syncClock';
import { synchronize } from './synchronize';
import { getSyncSession, type SyncSession } from './syncSession';
import type { ProgressListener } from './syncStorage';

interface SaveOptions {
  onProgress?: ProgressListener;
  /** Applies to the first draft. */
  fileChanges?: FileChanges[];
}

type RecordBuilder<T extends RecordType, Draft> = (
  draft: Draft,
  header: RecordHeader,
  stored?: RecordsByType[T],
) => RecordsByType[T];

function createNextTimestamp(session: SyncSession, entry: RecordEntry | undefined): string {
  const record = entry?.record;
  const visibilityUpdatedAt =
    record && 'visibilityUpdatedAt' in record ? record.visibilityUpdatedAt : undefined;
  return createTimestamp(session, record?.updatedAt, visibilityUpdatedAt);
}

function toPendingEntries<T extends RecordType>(
  records: (RecordsByType[T] | Tombstone)[],
): Record<string, RecordEntry<T>> {
  return Object.fromEntries(records.map((record) => [record.id, { record, status: 'pending' }]));
}

/** Resolves once storage has every record. If it rejects, nothing was saved. */
function saveRecords<T extends RecordType, Draft extends Partial<RecordHeader>>(
  recordType: T,
  buildRecord: RecordBuilder<T, Draft>,
  drafts: Draft[],
  { onProgress, fileChanges = [] }: SaveOptions,
): AppThunk<Promise<RecordsByType[T][]>> {
  return async (dispatch, _getState, extra) => {
    const session = getSyncSession(extra);
    const fileOrders = Object.fromEntries(
      fileChanges.map((changes) => [FILE_FIELD_NAMES[changes.mediaRole].order, changes.orderedIds]),
    );
    let records: RecordsByType[T][] = [];

    const buildFromDraft = (draft: Draft, index: number) => {
      const id = draft.id ?? session.services.uuidGenerator.generateUuid();
      const entry: RecordEntry<T> | undefined = session.getState().records[recordType][id];
      const stored = getLiveRecord<RecordsByType[T]>(entry);
      const updatedAt = createNextTimestamp(session, entry);
      const createdAt = stored?.createdAt ?? draft.createdAt ?? updatedAt;
      const header = { id, createdAt, updatedAt, deletedAt: null };
      const record = buildRecord(omitBy(draft, isUndefined) as Draft, header, stored);
      return index === 0 ? { ...record, ...fileOrders } : record;
    };
    const computeChanges = () => {
      records = drafts.map(buildFromDraft);
      const ownerId = records[0]?.id;
      const ownerType = recordType === 'moc' ? 'moc' : 'copy';
      return {
        records: { [recordType]: toPendingEntries<T>(records) },
        fileOperations: ownerId
          ? createFileOperations(session, { ownerType, ownerId }, fileChanges)
          : {},
      };
    };

    await saveWithAddedFiles(session, fileChanges, () =>
      commitChanges(session, computeChanges, onProgress),
    );
    void dispatch(synchronize());
    return records;
  };
}

function deleteRecords(recordType: RecordType, ids: string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, extra) => {
    const session = getSyncSession(extra);
    await commitChanges(session, (state) => {
      const tombstones = ids.map((id) => {
        const deletedAt = createNextTimestamp(session, state.records[recordType][id]);
        return { id, updatedAt: deletedAt, deletedAt };
      });
      return {
        records: { [recordType]: toPendingEntries(tombstones) },
        fileOperations: cancelUploads(state, ids),
      };
    });
    void dispatch(synchronize());
  };
}

export function saveCopies(drafts: CopyDraft[], options: SaveOptions = {}) {
  return saveRecords('copy', buildCopy, drafts, options);
}

export function saveWishlistEntries(
  drafts: WishlistEntryDraft[],
  options: Pick<SaveOptions, 'onProgress'> = {},
) {
  return saveRecords('wishlistEntry', buildWishlistEntry, drafts, options);
}

export function saveMoc(draft: MocDraft, options: SaveOptions = {}): AppThunk<Promise<Moc>> {
  return async (dispatch) => {
    const [moc] = await dispatch(saveRecords('moc', buildMoc, [draft], options));
    return moc as Moc;
  };
}

export function deleteCopies(ids: string[]) {
  return deleteRecords('copy', ids);
}

export function deleteWishlistEntries(ids: string[]) {
  return deleteRecords('wishlistEntry', ids);
}

export function deleteMocs(ids: string[]) {
  return deleteRecords('moc', ids);
}
