import {
  createUploadTask,
  FileSystemSessionType,
  FileSystemUploadType,
} from 'expo-file-system/legacy';

import type { FileUploader } from '@/types/services';

const STALL_TIMEOUT_MS = 60_000;

export const fileUploader: FileUploader = {
  uploadFile: ({ url, headers, fileUri, mimeType, fields, onProgress }) =>
    new Promise((resolve, reject) => {
      let stallTimer: ReturnType<typeof setTimeout> | undefined;

      function restartStallTimer() {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(() => {
          reject(new Error(`upload made no progress for STALL_TIMEOUT_MS (${STALL_TIMEOUT_MS})`));
          void task.cancelAsync();
        }, STALL_TIMEOUT_MS);
      }

      const task = createUploadTask(
        url,
        fileUri,
        {
          uploadType: FileSystemUploadType.MULTIPART,
          // A background session retries forever instead of reporting a lost connection.
          sessionType: FileSystemSessionType.FOREGROUND,
          fieldName: 'file',
          parameters: fields,
          headers,
          mimeType,
        },
        ({ totalBytesSent, totalBytesExpectedToSend }) => {
          restartStallTimer();
          onProgress?.(totalBytesSent / totalBytesExpectedToSend);
        },
      );

      restartStallTimer();
      task
        .uploadAsync()
        .then((result) => (result ? resolve(result) : reject(new Error('upload was cancelled'))))
        .catch(reject)
        .finally(() => clearTimeout(stallTimer));
    }),
};
