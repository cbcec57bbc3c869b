import { sortBy } from 'es-toolkit';

import type { MediaFile } from '@/redux/api/generated/studshelfApi';
import type { SyncRecord, Tombstone } from '@/types/records';
import type { MediaRole, RecordFile } from '@/types/sync';

interface FileFields {
  id: string;
  photos?: MediaFile[];
  photoIds?: string[];
  instructions?: MediaFile[];
  instructionIds?: string[];
}

export const FILE_FIELD_NAMES = {
  photo: { files: 'photos', order: 'photoIds' },
  instruction: { files: 'instructions', order: 'instructionIds' },
} as const;

export function getUploadedFiles(record: FileFields | undefined, role: MediaRole): MediaFile[] {
  return record?.[FILE_FIELD_NAMES[role].files] ?? [];
}

export function getFileOrder(record: FileFields | undefined, role: MediaRole): string[] {
  return record?.[FILE_FIELD_NAMES[role].order] ?? [];
}

/** Returns `record` with the uploaded files of `source`, which has none if missing or deleted. */
export function copyFileLists<R extends SyncRecord>(
  record: R,
  source: SyncRecord | Tombstone | undefined,
): R {
  return {
    ...record,
    ...('photos' in record && { photos: getUploadedFiles(source, 'photo') }),
    ...('instructions' in record && { instructions: getUploadedFiles(source, 'instruction') }),
  };
}

export function getFileKind(mimeType: string): RecordFile['kind'] {
  return mimeType === 'application/pdf' ? 'pdf' : 'image';
}

/** Files that `orderedIds` does not list follow in their given order. */
export function sortFilesByIds(files: RecordFile[], orderedIds: string[]): RecordFile[] {
  return sortBy(files, [
    ({ storageKey }) => {
      const index = orderedIds.indexOf(storageKey);
      return index === -1 ? orderedIds.length : index;
    },
  ]);
}
