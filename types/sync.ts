import type { ApiErrorCode } from '@/lib/apiError';
import type { RecordsByType, RecordType, SyncStatus, Tombstone } from '@/types/records';
import type { PickedFile } from '@/types/services';

/** `file_missing`: a queued upload's local file no longer exists. */
export type SyncErrorCode = ApiErrorCode | 'file_missing';

export interface RecordEntry<T extends RecordType = RecordType> {
  record: RecordsByType[T] | Tombstone;
  status: SyncStatus;
  /** The server's reason, when `status` is `failed`. */
  errorCode?: SyncErrorCode;
}

export type RecordEntries = { [T in RecordType]: Record<string, RecordEntry<T>> };

export type FileOwnerType = 'copy' | 'moc';
export type MediaRole = 'photo' | 'instruction';

interface FileOperationBase {
  /** The file's id, which is also its storage key. */
  id: string;
  ownerType: FileOwnerType;
  ownerId: string;
  mediaRole: MediaRole;
  /** Position in the queue. */
  sequenceNumber: number;
  status: 'pending' | 'failed';
  errorCode?: SyncErrorCode;
}

export interface FileUploadOperation extends FileOperationBase {
  kind: 'upload';
  /** Relative to the document directory. */
  path: string;
  mimeType: string;
  sizeBytes: number;
}

export interface FileDeletionOperation extends FileOperationBase {
  kind: 'deletion';
}

export type FileOperation = FileUploadOperation | FileDeletionOperation;

export interface SyncMetadata {
  cursors: Partial<Record<RecordType, string>>;
  /** Server time minus device time. */
  clockOffsetMs: number;
  lastSyncedAt: string | null;
}

/** What one write changes, in storage and then in the store. `null` removes a file operation. */
export interface ChangeSet {
  records?: Partial<RecordEntries>;
  fileOperations?: Record<string, FileOperation | null>;
  metadata?: SyncMetadata;
}

export interface AddedFile extends PickedFile {
  id: string;
}

/** What an editor did to a record's photos or instructions. */
export interface FileChanges {
  mediaRole: MediaRole;
  addedFiles: AddedFile[];
  removedIds: string[];
  orderedIds: string[];
}

/** A photo or an instruction file as screens show it, whether or not the server has it yet. */
export interface RecordFile {
  storageKey: string;
  kind: 'image' | 'pdf';
  sizeBytes: number;
  status: 'unsaved' | 'pending' | 'failed' | 'uploaded';
  errorCode?: SyncErrorCode;
  /** The picked file, while `status` is `unsaved`. */
  uri?: string;
}
