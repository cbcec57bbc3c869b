import { File } from 'expo-file-system';
import * as FileSystem from 'expo-file-system/legacy';

import type { FileStorage } from '@/types/services';

const TEMPORARY_DIRECTORY_URI = `${FileSystem.cacheDirectory}temporary/`;

function getFileUri(path: string): string {
  return `${FileSystem.documentDirectory}${path}`;
}

function deleteUri(uri: string): Promise<void> {
  return FileSystem.deleteAsync(uri, { idempotent: true });
}

async function createParentDirectory(uri: string): Promise<void> {
  await FileSystem.makeDirectoryAsync(uri.slice(0, uri.lastIndexOf('/')), { intermediates: true });
}

export async function createTemporaryUri(fileName: string): Promise<string> {
  const uri = TEMPORARY_DIRECTORY_URI + encodeURIComponent(fileName.replaceAll('/', '-'));
  await createParentDirectory(uri);
  return uri;
}

export const fileStorage: FileStorage = {
  getFileUri,
  hasFile: async (path) => (await FileSystem.getInfoAsync(getFileUri(path))).exists,
  deleteFile: (path) => deleteUri(getFileUri(path)),
  deleteDirectory: (path) => deleteUri(getFileUri(path)),
  deleteTemporaryFiles: () => deleteUri(TEMPORARY_DIRECTORY_URI),
  readFileAsBase64: (uri) => FileSystem.readAsStringAsync(uri, { encoding: 'base64' }),

  async importFile(sourceUri, path) {
    await createParentDirectory(getFileUri(path));
    await FileSystem.copyAsync({ from: sourceUri, to: getFileUri(path) });
  },

  async writeTemporaryFile(fileName, text) {
    const uri = await createTemporaryUri(fileName);
    await FileSystem.writeAsStringAsync(uri, text);
    return uri;
  },

  async downloadTemporaryFile({ url, headers, fileName }) {
    const uri = await createTemporaryUri(fileName);
    // On Android the legacy download never settles when the connection is lost during the body.
    await File.downloadFileAsync(url, new File(uri), { headers, idempotent: true });
    return uri;
  },
};
