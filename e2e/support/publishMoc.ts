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
  const form = new FormData();
  form.set('id', randomUUID());
  form.set('ownerType', 'moc');
  form.set('ownerId', id);
  form.set('mediaRole', 'photo');
  form.set('file', new File([await readFile(PHOTO_PATH)], 'photo.jpg'));
  await builder.http.post('/media', form);

  function writeMoc(changes: object) {
    const record = { id, updatedAt: new Date().toISOString(), ...changes };
    return builder.http.put('/mocs', { records: [record] });
  }

  await writeMoc({ ...fields, visibility: 'published' });
  return { id, unpublish: () => writeMoc({ visibility: 'private' }) };
}
