import { fetchBlob } from '@/dev/browser/browserFileStorage';
import type { FileUploader } from '@/types/services';

export const browserFileUploader: FileUploader = {
  async uploadFile({ url, headers, fileUri, mimeType, fields, onProgress }) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', new File([await fetchBlob(fileUri)], 'upload', { type: mimeType }));

    const response = await fetch(url, { method: 'POST', headers, body });
    onProgress?.(1);
    return { status: response.status, body: await response.text() };
  },
};
