import { AwsClient } from 'aws4fetch';

import { ApiError } from '../../http/ApiError';
import type { MediaStorage } from './mediaStorage';

export interface S3Settings {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const REQUEST_TIMEOUT_MS = 60_000;
// A download is streamed, so it lasts as long as the client's connection needs.
const DOWNLOAD_TIMEOUT_MS = 600_000;
const RETRY_COUNT = 2;

async function throwResponseError(method: string, response: Response): Promise<never> {
  const responseText = await response.text();
  if (response.status === 507) {
    throw new ApiError('storage_full', 'S3_BUCKET has no space left');
  }
  throw new Error(`S3 ${method} returned status ${response.status}: ${responseText}`);
}

export function createS3Storage(settings: S3Settings): MediaStorage {
  const { endpoint, bucket, ...credentials } = settings;
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });
  const bucketUrl = `${endpoint.replace(/\/$/, '')}/${bucket}`;

  const sendRequest = (objectKey: string, request: RequestInit, timeoutMs = REQUEST_TIMEOUT_MS) =>
    client.fetch(`${bucketUrl}/${objectKey}`, {
      ...request,
      signal: AbortSignal.timeout(timeoutMs),
    });

  return {
    async putObject(objectKey, bytes) {
      const response = await sendRequest(objectKey, { method: 'PUT', body: Buffer.from(bytes) });
      if (!response.ok) {
        await throwResponseError('PUT', response);
      }
      await response.body?.cancel();
    },

    async getObject(objectKey) {
      // A compressed response would report the compressed size in Content-Length.
      const headers = { 'Accept-Encoding': 'identity' };
      const response = await sendRequest(objectKey, { headers }, DOWNLOAD_TIMEOUT_MS);
      if (response.status === 404) {
        await response.body?.cancel();
        return null;
      }
      if (!response.ok || !response.body) {
        return throwResponseError('GET', response);
      }
      return { body: response.body, sizeBytes: Number(response.headers.get('Content-Length')) };
    },

    async deleteObject(objectKey) {
      const response = await sendRequest(objectKey, { method: 'DELETE' });
      if (!response.ok && response.status !== 404) {
        await throwResponseError('DELETE', response);
      }
      await response.body?.cancel();
    },
  };
}
