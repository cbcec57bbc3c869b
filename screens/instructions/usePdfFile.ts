import { useEffect, useState } from 'react';

import { useAppSelector } from '@/hooks/useAppSelector';
import { useGetMediaSource } from '@/hooks/useMediaSource';
import { useServices } from '@/hooks/useServices';
import { selectQueuedFilePath } from '@/redux/selectors/recordFiles';

/** Returns the URI of a local copy of the PDF, or null while it downloads. */
export function usePdfFile(storageKey: string, onError: () => void): string | null {
  const { fileStorage } = useServices();
  const getMediaSource = useGetMediaSource();
  const queuedPath = useAppSelector((state) => selectQueuedFilePath(state, storageKey));
  const [downloadedUri, setDownloadedUri] = useState<string | null>(null);

  useEffect(() => {
    if (queuedPath) {
      return;
    }
    const { uri: url, headers } = getMediaSource(storageKey, 'full');
    fileStorage
      .downloadTemporaryFile({ url, headers, fileName: `${storageKey}.pdf` })
      .then(setDownloadedUri, onError);
  }, [fileStorage, getMediaSource, onError, queuedPath, storageKey]);

  return queuedPath ? fileStorage.getFileUri(queuedPath) : downloadedUri;
}
