import type { Config } from '../../config';
import { createDirectoryStorage } from './directoryStorage';
import { createS3Storage } from './s3Storage';

export interface StoredObject {
  body: ReadableStream<Uint8Array>;
  sizeBytes: number;
}

export interface MediaStorage {
  /** Resolves once `bytes` are durable. */
  putObject(objectKey: string, bytes: Uint8Array): Promise<void>;
  /** Resolves with null if `objectKey` does not exist. */
  getObject(objectKey: string): Promise<StoredObject | null>;
  /** Also resolves if `objectKey` does not exist. */
  deleteObject(objectKey: string): Promise<void>;
}

export function createMediaStorage(config: Config): MediaStorage {
  const {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket,
    S3_REGION: region,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = config;
  if (endpoint && bucket && accessKeyId && secretAccessKey) {
    return createS3Storage({ endpoint, bucket, region, accessKeyId, secretAccessKey });
  }
  return createDirectoryStorage(config.MEDIA_DIRECTORY);
}

export function getThumbnailKey(objectKey: string): string {
  return `${objectKey}.thumbnail`;
}
