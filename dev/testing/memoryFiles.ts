import { randomUUID } from 'node:crypto';

import axios from 'axios';

import type { FileStorage, FileUploader } from '@/types/services';

const DOCUMENT_URI = 'file:///documents/';
const TEMPORARY_URI = 'file:///temporary/';

/** A file system in a map of URIs, with an uploader that sends its files over real HTTP. */
export function createMemoryFiles() {
  const files = new Map<string, Buffer>();

  function readFile(uri: string): Buffer {
    const content = files.get(uri);
    if (!content) {
      throw new Error(`file ${uri} does not exist`);
    }
    return content;
  }

  function writeFile(uri: string, content: Buffer | string): string {
    files.set(uri, Buffer.from(content));
    return uri;
  }

  async function deleteFiles(uriPrefix: string) {
    [...files.keys()]
      .filter((uri) => uri.startsWith(uriPrefix))
      .forEach((uri) => files.delete(uri));
  }

  const fileStorage: FileStorage = {
    getFileUri: (path) => DOCUMENT_URI + path,
    hasFile: async (path) => files.has(DOCUMENT_URI + path),
    importFile: async (sourceUri, path) => void writeFile(DOCUMENT_URI + path, readFile(sourceUri)),
    deleteFile: async (path) => void files.delete(DOCUMENT_URI + path),
    deleteDirectory: (path) => deleteFiles(`${DOCUMENT_URI}${path}/`),
    deleteTemporaryFiles: () => deleteFiles(TEMPORARY_URI),
    readFileAsBase64: async (uri) => readFile(uri).toString('base64'),
    writeTemporaryFile: async (fileName, text) => writeFile(TEMPORARY_URI + fileName, text),
    async downloadTemporaryFile({ url, headers, fileName }) {
      const response = await axios.get<Buffer>(url, { headers, responseType: 'arraybuffer' });
      return writeFile(TEMPORARY_URI + fileName, response.data);
    },
  };

  const fileUploader: FileUploader = {
    async uploadFile({ url, headers, fileUri, mimeType, fields, onProgress }) {
      // Expo replaces FormData.append with a version that Node's HTTP clients cannot send.
      const boundary = randomUUID();
      const startPart = (name: string) =>
        `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
      const body = Buffer.concat([
        ...Object.entries(fields).map(([name, value]) =>
          Buffer.from(`${startPart(name)}\r\n\r\n${value}\r\n`),
        ),
        Buffer.from(`${startPart('file')}; filename="upload"\r\nContent-Type: ${mimeType}\r\n\r\n`),
        readFile(fileUri),
        Buffer.from(`\r\n--${boundary}--\r\n`),
      ]);
      const response = await axios.post<string>(url, body, {
        headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${boundary}` },
        responseType: 'text',
        validateStatus: null,
      });
      onProgress?.(1);
      return { status: response.status, body: response.data };
    },
  };

  return { files, writeFile, fileStorage, fileUploader };
}
