import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

import { getErrorCode } from '../../db/errors';
import type { MediaStorage } from './mediaStorage';

export function createDirectoryStorage(rootDirectory: string): MediaStorage {
  // Keys start with random hexadecimal digits, which spread the files over 256 subdirectories.
  const getFilePath = (objectKey: string) =>
    path.join(rootDirectory, objectKey.slice(0, 2), objectKey);

  return {
    async putObject(objectKey, bytes) {
      const filePath = getFilePath(objectKey);
      await mkdir(path.dirname(filePath), { recursive: true });
      const file = await open(filePath, 'w');
      try {
        await file.writeFile(bytes);
        await file.sync();
      } finally {
        await file.close();
      }
    },

    async getObject(objectKey) {
      try {
        const file = await open(getFilePath(objectKey));
        const { size } = await file.stat();
        const body = Readable.toWeb(file.createReadStream()) as ReadableStream<Uint8Array>;
        return { body, sizeBytes: size };
      } catch (error) {
        if (getErrorCode(error) === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },

    async deleteObject(objectKey) {
      await rm(getFilePath(objectKey), { force: true });
    },
  };
}
