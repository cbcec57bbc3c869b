import { Semaphore } from 'es-toolkit';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';

import { ApiError } from '../../http/ApiError';
import { createWorkerPool } from '../../jobs/workerPool';
import type { DecodedImage } from './decodeHeic.worker';
import { MAX_IMAGE_PIXELS } from './limits';
import type { MediaKind, MediaRole } from './schemas';

export interface ProcessedUpload {
  kind: MediaKind;
  content: Uint8Array;
  thumbnail: Uint8Array | null;
  width: number | null;
  height: number | null;
}

const MAX_LONG_EDGE = 2048;
const THUMBNAIL_LONG_EDGE = 640;
const HEIC_MIME_TYPES = ['image/heic', 'image/heif', 'image/heic-sequence', 'image/heif-sequence'];
const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', ...HEIC_MIME_TYPES];

// Each decode uses about 330 MB.
const HEIC_THREAD_COUNT = 2;
const heicWorkerPool = createWorkerPool<Uint8Array, DecodedImage>('decodeHeic', HEIC_THREAD_COUNT);

// sharp runs in Node's pool of four threads, which password hashing and file reads also need.
const MAX_CONCURRENT_IMAGE_COUNT = 2;
const imageSemaphore = new Semaphore(MAX_CONCURRENT_IMAGE_COUNT);

// Every upload is read once, so the operation cache would only hold memory.
sharp.cache(false);

async function assertPixelCount(bytes: Uint8Array): Promise<void> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false, page: 0 }).metadata();
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ApiError(
      'image_too_large',
      `image size ${width} x ${height} exceeds MAX_IMAGE_PIXELS (${MAX_IMAGE_PIXELS})`,
    );
  }
}

async function openImage(bytes: Uint8Array, mimeType: string): Promise<Sharp> {
  if (HEIC_MIME_TYPES.includes(mimeType)) {
    const { data, width, height } = await heicWorkerPool.run(bytes);
    return sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();
  }
  // Some phones write JPEG files that decode with warnings.
  return sharp(bytes, { autoOrient: true, failOn: 'error' }).flatten({ background: 'white' });
}

/** sharp writes no metadata unless asked to, which removes the GPS position. */
function encodeJpeg(image: Sharp, longEdge: number) {
  return image
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 84 })
    .toBuffer({ resolveWithObject: true });
}

async function processImage(bytes: Uint8Array, mimeType: string): Promise<ProcessedUpload> {
  await imageSemaphore.acquire();
  try {
    await assertPixelCount(bytes);
    const { data, info } = await encodeJpeg(await openImage(bytes, mimeType), MAX_LONG_EDGE);
    const thumbnail = await encodeJpeg(sharp(data), THUMBNAIL_LONG_EDGE);
    const { width, height } = info;
    return { kind: 'image', content: data, thumbnail: thumbnail.data, width, height };
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    throw new ApiError('unsupported_media_type', `file cannot be decoded as ${mimeType}`);
  } finally {
    imageSemaphore.release();
  }
}

/** Validates an upload by its bytes, never by its name or declared type, and normalizes images. */
export async function processUpload(
  bytes: Uint8Array,
  mediaRole: MediaRole,
): Promise<ProcessedUpload> {
  const mimeType = (await fileTypeFromBuffer(bytes))?.mime ?? 'unknown';
  if (IMAGE_MIME_TYPES.includes(mimeType)) {
    return processImage(bytes, mimeType);
  }
  if (mimeType === 'application/pdf' && mediaRole === 'instruction') {
    return { kind: 'pdf', content: bytes, thumbnail: null, width: null, height: null };
  }
  throw new ApiError(
    'unsupported_media_type',
    `file type ${mimeType} is not accepted for mediaRole ${mediaRole}: expected JPEG, PNG or HEIC, or PDF for an instruction`,
  );
}
