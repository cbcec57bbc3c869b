import { randomUUID } from 'node:crypto';

import type { ApiClient } from './apiClient';
import { uploadTestFile } from './testMedia';

let lastWriteTime = 0;

/** Writes `fields` over the MOC `id`, later than every earlier call, and returns the stored MOC. */
export async function writeMoc(builder: ApiClient, id: string, fields: object) {
  lastWriteTime = Math.max(Date.now(), lastWriteTime + 1);
  const updatedAt = new Date(lastWriteTime).toISOString();
  const response = await builder.put('/mocs', { records: [{ id, updatedAt, ...fields }] });
  if (response.body.results?.[0].status !== 'applied') {
    throw new Error(`PUT /mocs returned ${response.text}`);
  }
  return response.body.results[0].record;
}

export function deleteMoc(builder: ApiClient, id: string) {
  return writeMoc(builder, id, { deletedAt: new Date().toISOString() });
}

/** Creates a published MOC with one photo, unless `fields` sets another visibility. */
export async function createMocWithPhoto(builder: ApiClient, fields: object = {}) {
  const id = randomUUID();
  const photo = await uploadTestFile(builder, { ownerId: id });
  await writeMoc(builder, id, { title: 'Dockside Crane', visibility: 'published', ...fields });
  return { id, path: `/mocs/${id}`, photo };
}

export async function listGalleryIds(viewer: ApiClient, query = ''): Promise<string[]> {
  const response = await viewer.get(`/gallery?q=${encodeURIComponent(query)}`);
  return response.body.items.map((item: { id: string }) => item.id);
}
