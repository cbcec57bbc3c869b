import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Account } from './apiClient';

const PHOTO_PATH = 'dev/sample-data/mocs/corner-bakery/photo-1.jpg';

/** Publishes a MOC with one photo through the API. */
export async function publishMoc(
  builder: Account,
  fields: { title: string; description?: string },
) {
  const id = randomUUID();
  await builder.http.postForm('/media', {
    id: randomUUID(),
    ownerType: 'moc',
    ownerId: id,
    mediaRole: 'photo',
    file: await readFile(PHOTO_PATH),
  });

  function writeMoc(changes: object) {
    const record = { id, updatedAt: new Date().toISOString(), ...changes };
    return builder.http.put('/mocs', { records: [record] });
  }

  await writeMoc({ ...fields, visibility: 'published' });
  return { id, unpublish: () => writeMoc({ visibility: 'private' }) };
}
