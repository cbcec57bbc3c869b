import { chunk } from 'es-toolkit';

import { useAppStore } from '@/hooks/useAppStore';
import { useGetMediaSource } from '@/hooks/useMediaSource';
import { useServices } from '@/hooks/useServices';
import { selectQueuedFilePath, selectRecordFiles } from '@/redux/selectors/recordFiles';
import type { Copy } from '@/types/records';

// The photos are embedded in one HTML string, which a phone's print view must hold in memory.
const MAX_PHOTO_COUNT = 1_000;
const PHOTO_LONG_EDGE = 240;
const PARALLEL_DOWNLOAD_COUNT = 4;

interface CoverPhotos {
  /** Base64 JPEG data by copy id. iOS prints no image that is given by a file URI. */
  coverPhotos: Map<string, string>;
  omittedPhotoCount: number;
}

export function useCoverPhotoLoader() {
  const store = useAppStore();
  const { fileStorage, photoResizer } = useServices();
  const getMediaSource = useGetMediaSource();

  async function readPhoto(storageKey: string): Promise<string> {
    const queuedPath = selectQueuedFilePath(store.getState(), storageKey);
    const { uri: url, headers } = getMediaSource(storageKey, 'thumbnail');
    const name = `${storageKey}.jpg`;
    const uri = queuedPath
      ? fileStorage.getFileUri(queuedPath)
      : await fileStorage.downloadTemporaryFile({ url, headers, fileName: name });
    const resizedPhoto = await photoResizer.resizePhoto({ uri, name }, PHOTO_LONG_EDGE);
    return fileStorage.readFileAsBase64(resizedPhoto.uri);
  }

  /** A photo that cannot be loaded is counted and left out. */
  return async function loadCoverPhotos(
    copies: readonly Copy[],
    onProgress: (fraction: number) => void,
  ): Promise<CoverPhotos> {
    const covers = copies.flatMap(({ id }) => {
      const [cover] = selectRecordFiles(store.getState(), 'copy', id, 'photo');
      return cover ? [{ copyId: id, storageKey: cover.storageKey }] : [];
    });
    const batches = chunk(covers.slice(0, MAX_PHOTO_COUNT), PARALLEL_DOWNLOAD_COUNT);
    const coverPhotos = new Map<string, string>();
    for (const [index, batch] of batches.entries()) {
      await Promise.allSettled(
        batch.map(async ({ copyId, storageKey }) =>
          coverPhotos.set(copyId, await readPhoto(storageKey)),
        ),
      );
      onProgress((index + 1) / batches.length);
    }
    return { coverPhotos, omittedPhotoCount: covers.length - coverPhotos.size };
  };
}
