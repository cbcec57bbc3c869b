import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import sharp from 'sharp';

import type { ApiClient } from './apiClient';
import type { TestServer } from './testServer';

export const TEST_PDF = Buffer.from('%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n');

interface TestUpload {
  id?: string;
  ownerType?: string;
  ownerId?: string;
  mediaRole?: string;
  bytes?: Uint8Array;
}

export function createTestImage({ width = 32, height = 24 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

/** Uploads a small JPEG as the photo of a MOC that does not exist yet, unless told otherwise. */
export async function uploadTestFile(client: ApiClient, { bytes, ...overrides }: TestUpload = {}) {
  const fields = {
    id: randomUUID(),
    ownerType: 'moc',
    ownerId: randomUUID(),
    mediaRole: 'photo',
    ...overrides,
  };
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.set(name, value));
  const content = bytes ?? (await createTestImage().jpeg().toBuffer());
  form.set('file', new File([content], 'photo.jpg', { type: 'image/jpeg' }));
  return { ...(await client.post('/media', form)), id: fields.id, path: `/media/${fields.id}` };
}

/** Returns the names of the files in MEDIA_DIRECTORY that belong to the upload `id`. */
export async function listStoredFileNames(server: TestServer, id: string) {
  const paths = await readdir(server.environment.MEDIA_DIRECTORY, { recursive: true });
  return paths.filter((filePath) => filePath.includes(id));
}
