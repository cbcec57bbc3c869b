import { useRef, useState } from 'react';

import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useServices } from '@/hooks/useServices';
import type { ApiError } from '@/lib/apiError';
import { requestImportPreview } from '@/redux/imports/requestImportPreview';
import type { ImportAnswers, ImportPreview, ImportTarget } from '@/types/imports';

import { getImportFailureMessage, MAX_IMPORT_MEGABYTES } from './getImportFailureMessage';

const FILE_TOO_LARGE_ERROR: ApiError = { status: 413, code: 'file_too_large' };

interface ImportSource {
  name: string;
  uri: string;
  answers: ImportAnswers;
}

export type ImportFile = ReturnType<typeof useImportFile>;
export type LoadedImportFile = NonNullable<ImportFile['loadedFile']>;

/** Gets a file or pasted text to the server, and holds its preview. */
export function useImportFile(target: ImportTarget) {
  const dispatch = useAppDispatch();
  const { documentPicker, fileStorage } = useServices();
  const [loadedFile, setLoadedFile] = useState<(ImportSource & { preview: ImportPreview }) | null>(
    null,
  );
  /** Null while no request is open. */
  const [upload, setUpload] = useState<{ answers: ImportAnswers; fraction: number } | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const latestRequestIdRef = useRef(0);

  async function loadPreview(getSource: () => Promise<ImportSource | null>) {
    const requestId = ++latestRequestIdRef.current;
    const runIfLatest = (update: () => void) =>
      requestId === latestRequestIdRef.current && update();
    try {
      const source = await getSource();
      if (source) {
        setErrorMessage(null);
        const { answers } = source;
        setUpload({ answers, fraction: 0 });
        const preview = await dispatch(
          requestImportPreview({
            target,
            fileUri: source.uri,
            answers,
            onProgress: (fraction) => runIfLatest(() => setUpload({ answers, fraction })),
          }),
        );
        runIfLatest(() => setLoadedFile({ ...source, preview }));
      }
    } catch (error) {
      runIfLatest(() => setErrorMessage(getImportFailureMessage(error)));
    }
    runIfLatest(() => setUpload(null));
  }

  async function pickSource(): Promise<ImportSource | null> {
    // Phones have no MIME type for .bsx, .ldr or .mpd, so a filter would disable those files.
    const [file] = await documentPicker.pickDocuments({ mimeTypes: ['*/*'] });
    if (file && file.sizeBytes > MAX_IMPORT_MEGABYTES * 1024 * 1024) {
      throw FILE_TOO_LARGE_ERROR;
    }
    return file ? { name: file.name, uri: file.uri, answers: {} } : null;
  }

  // An answer given while another is still being sent must not replace it.
  const latestAnswers = upload?.answers ?? loadedFile?.answers ?? {};

  return {
    target,
    loadedFile,
    latestAnswers,
    uploadFraction: upload?.fraction ?? null,
    errorMessage,
    pickFile: () => loadPreview(pickSource),
    submitText: (text: string) =>
      loadPreview(async () => {
        const uri = await fileStorage.writeTemporaryFile('pasted-numbers.txt', text);
        return { name: 'Pasted numbers', uri, answers: {} };
      }),
    answerQuestion: (answer: ImportAnswers) =>
      loadPreview(
        async () => loadedFile && { ...loadedFile, answers: { ...latestAnswers, ...answer } },
      ),
    /** Also abandons an open request. */
    clearFile() {
      latestRequestIdRef.current += 1;
      setLoadedFile(null);
      setUpload(null);
      setErrorMessage(null);
    },
  };
}
