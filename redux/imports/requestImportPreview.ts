import { uploadFile } from '@/lib/uploadFile';
import type { AppThunk } from '@/redux/types';
import type { ImportAnswers, ImportPreview, ImportTarget } from '@/types/imports';

interface ImportPreviewRequest {
  target: ImportTarget;
  fileUri: string;
  answers: ImportAnswers;
  onProgress: (fraction: number) => void;
}

/** Bypasses RTK Query, whose generated client cannot stream a file and would cache the result. */
export function requestImportPreview({
  target,
  fileUri,
  answers,
  onProgress,
}: ImportPreviewRequest): AppThunk<Promise<ImportPreview>> {
  return (_dispatch, _getState, { httpClient, services }) =>
    uploadFile<ImportPreview>(httpClient, services.fileUploader, {
      path: `/imports/${target}`,
      fileUri,
      mimeType: 'application/octet-stream',
      fields: answers,
      onProgress,
    });
}
