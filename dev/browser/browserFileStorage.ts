import { createStore, delMany, entries, set } from 'idb-keyval';

import type { FileStorage } from '@/types/services';

const store = createStore('studshelf-files', 'files');

export async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`request for ${url} failed with status ${response.status}`);
  }
  return response.blob();
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps files in IndexedDB, so that they survive a reload, and serves them as object URLs. */
export async function createBrowserFileStorage() {
  const storedFiles = await entries<string, Blob>(store);
  const urisByPath = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]));
  const temporaryNamesByUri = new Map<string, string>();

  function addTemporaryFile(fileName: string, blob: Blob): string {
    const uri = URL.createObjectURL(blob);
    temporaryNamesByUri.set(uri, fileName);
    return uri;
  }

  function deletePaths(paths: string[]): Promise<void> {
    paths.forEach((path) => urisByPath.delete(path));
    return delMany(paths, store);
  }

  const fileStorage: FileStorage = {
    async importFile(sourceUri, path) {
      const blob = await fetchBlob(sourceUri);
      await set(path, blob, store);
      urisByPath.set(path, URL.createObjectURL(blob));
    },
    getFileUri: (path) => urisByPath.get(path) ?? `blob:missing/${path}`,
    hasFile: async (path) => urisByPath.has(path),
    deleteFile: (path) => deletePaths([path]),
    deleteDirectory: (directory) =>
      deletePaths([...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`))),
    readFileAsBase64: async (uri) => encodeBase64(await fetchBlob(uri)),
    writeTemporaryFile: async (fileName, text) => addTemporaryFile(fileName, new Blob([text])),
    downloadTemporaryFile: async ({ url, headers, fileName }) =>
      addTemporaryFile(fileName, await fetchBlob(url, headers)),
    async deleteTemporaryFiles() {
      temporaryNamesByUri.forEach((_fileName, uri) => URL.revokeObjectURL(uri));
      temporaryNamesByUri.clear();
    },
  };

  return { fileStorage, getTemporaryFileName: (uri: string) => temporaryNamesByUri.get(uri) ?? '' };
}
