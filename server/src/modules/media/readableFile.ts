import type { QueryExecutor } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { findMocAccess } from '../gallery/readableMoc';
import { findMediaFile } from './repository';
import type { MediaFileRow } from './tables';

async function isPublicFile(database: QueryExecutor, file: MediaFileRow): Promise<boolean> {
  const moc = file.ownerType === 'moc' ? await findMocAccess(database, file.ownerId) : undefined;
  return moc?.userId === file.userId && moc.isPublic;
}

/** Throws unless the file is public or belongs to `viewerId`, which is null for a guest. */
export async function getReadableFile(
  database: QueryExecutor,
  id: string,
  viewerId: string | null,
): Promise<MediaFileRow> {
  const file = await findMediaFile(database, id);
  if (!file) {
    throw new ApiError('not_found', `file ${id} does not exist`);
  }
  if (file.userId !== viewerId && !(await isPublicFile(database, file))) {
    throw new ApiError('forbidden', `file ${id} is not public`);
  }
  return file;
}
