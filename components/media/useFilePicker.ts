import { useState } from 'react';

import type { FileDraft } from '@/hooks/useFileDraft';
import { useServices } from '@/hooks/useServices';
import type { PickedFile } from '@/types/services';
import { formatCount } from '@/utils/numbers';

import { getFileProblem, resizePhotos } from './preparePickedFiles';

export type FileSource = 'camera' | 'library' | 'document';

/** Adds files from a system picker to `draft`, and keeps the reasons why any were left out. */
export function useFilePicker(draft: FileDraft) {
  const { photoPicker, photoResizer, documentPicker, crashReporter } = useServices();
  const [deniedSource, setDeniedSource] = useState<FileSource | null>(null);
  const [problems, setProblems] = useState<string[]>([]);

  async function readFiles(source: FileSource): Promise<PickedFile[]> {
    if (source === 'document') {
      return documentPicker.pickDocuments({ mimeTypes: ['application/pdf'], isMultiple: true });
    }
    const result = await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickPhotos(draft.remainingCount));
    if (result.status === 'permission_denied') {
      setDeniedSource(source);
      return [];
    }
    return resizePhotos(photoResizer, result.photos);
  }

  async function readAcceptedFiles(source: FileSource): Promise<PickedFile[]> {
    const files = await readFiles(source);
    const acceptedFiles = files.filter((file) => getFileProblem(file) === null);
    // Not every system picker enforces the selection limit.
    const excessCount = acceptedFiles.length - draft.remainingCount;
    setProblems([
      ...files.flatMap((file) => getFileProblem(file) ?? []),
      ...(excessCount > 0 ? [`There was no room for ${formatCount(excessCount, 'file')}.`] : []),
    ]);
    return acceptedFiles;
  }

  async function pickFiles(source: FileSource) {
    setDeniedSource(null);
    setProblems([]);
    try {
      await draft.addFiles(readAcceptedFiles(source));
    } catch (error) {
      crashReporter.reportError(error);
      setProblems(["That couldn't be added. Please try again."]);
    }
  }

  return { pickFiles, deniedSource, problems };
}

export type FilePicker = ReturnType<typeof useFilePicker>;
