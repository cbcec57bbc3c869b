import { isEqual } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { useAppSelector } from '@/hooks/useAppSelector';
import { useServices } from '@/hooks/useServices';
import { FIELD_LIMITS } from '@/redux/api/generated/fieldLimits';
import { selectRecordFiles } from '@/redux/selectors/recordFiles';
import type { PickedFile } from '@/types/services';
import type { AddedFile, FileChanges, FileOwnerType, MediaRole, RecordFile } from '@/types/sync';
import { getFileKind, sortFilesByIds } from '@/utils/recordFiles';

interface FileDraftOptions {
  ownerType: FileOwnerType;
  /** Undefined for a record that has not been saved yet. */
  ownerId: string | undefined;
  mediaRole: MediaRole;
}

export interface FileDraft extends FileDraftOptions {
  files: RecordFile[];
  remainingCount: number;
  isDirty: boolean;
  changes: FileChanges;
  /** True while picked photos are being resized. A save at that time would leave them out. */
  isPreparing: boolean;
  addFiles(preparedFiles: Promise<PickedFile[]>): Promise<void>;
  removeFile(storageKey: string): void;
  moveFile(storageKey: string, toIndex: number): void;
}

export const MAX_FILE_COUNTS = {
  photo: FIELD_LIMITS.MocInput.photoIds.maxItems,
  instruction: FIELD_LIMITS.MocInput.instructionIds.maxItems,
};

function toUnsavedFile({ id, uri, mimeType, sizeBytes }: AddedFile): RecordFile {
  return { storageKey: id, kind: getFileKind(mimeType), sizeBytes, status: 'unsaved', uri };
}

function listIds(files: RecordFile[]): string[] {
  return files.map(({ storageKey }) => storageKey);
}

/**
 * Holds an editor's unsaved changes to a record's files. They are kept as a difference from the
 * store, so upload progress and files from another device still show while the editor is open.
 */
export function useFileDraft({ ownerType, ownerId, mediaRole }: FileDraftOptions): FileDraft {
  const { uuidGenerator } = useServices();
  const savedFiles = useAppSelector((state) =>
    selectRecordFiles(state, ownerType, ownerId ?? '', mediaRole),
  );
  const [pickedFiles, setPickedFiles] = useState<AddedFile[]>([]);
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const [chosenOrder, setChosenOrder] = useState<string[]>([]);
  const [isPreparing, setIsPreparing] = useState(false);

  const { files, changes, isDirty } = useMemo(() => {
    const savedIds = listIds(savedFiles);
    const addedFiles = pickedFiles.filter(({ id }) => !savedIds.includes(id));
    const keptFiles = savedFiles.filter(({ storageKey }) => !removedIds.includes(storageKey));
    const sortedFiles = sortFilesByIds(
      [...keptFiles, ...addedFiles.map(toUnsavedFile)],
      chosenOrder,
    );
    const orderedIds = listIds(sortedFiles);
    // Two devices can together add more files than the server accepts in the order.
    const limitedIds = orderedIds.slice(0, MAX_FILE_COUNTS[mediaRole]);
    return {
      files: sortedFiles,
      changes: { mediaRole, addedFiles, removedIds, orderedIds: limitedIds },
      isDirty: !isEqual(orderedIds, savedIds),
    };
  }, [savedFiles, pickedFiles, removedIds, chosenOrder, mediaRole]);
  const remainingCount = Math.max(0, MAX_FILE_COUNTS[mediaRole] - files.length);

  async function addFiles(preparedFiles: Promise<PickedFile[]>) {
    setIsPreparing(true);
    const newFiles = await preparedFiles.finally(() => setIsPreparing(false));
    const addedFiles = newFiles
      .slice(0, remainingCount)
      .map((file) => ({ ...file, id: uuidGenerator.generateUuid() }));
    setPickedFiles((current) => [...current, ...addedFiles]);
  }

  function removeFile(storageKey: string) {
    setPickedFiles((current) => current.filter(({ id }) => id !== storageKey));
    if (listIds(savedFiles).includes(storageKey)) {
      setRemovedIds((current) => [...current, storageKey]);
    }
  }

  function moveFile(storageKey: string, toIndex: number) {
    const otherIds = listIds(files).filter((id) => id !== storageKey);
    setChosenOrder([...otherIds.slice(0, toIndex), storageKey, ...otherIds.slice(toIndex)]);
  }

  return {
    ownerType,
    ownerId,
    mediaRole,
    files,
    remainingCount,
    isDirty: isDirty || isPreparing,
    isPreparing,
    changes,
    addFiles,
    removeFile,
    moveFile,
  };
}
