import { and, eq } from 'drizzle-orm';

import { isUuidIn } from '../../db/columns';
import type { QueryExecutor } from '../../db/database';
import type { MediaFile, MediaRole, OwnerType } from './schemas';
import { mediaFiles, type MediaFileRow } from './tables';

export interface FileOwner {
  userId: string;
  ownerType: OwnerType;
  ownerId: string;
}

export interface FileOwners {
  userId: string;
  ownerType: OwnerType;
  ownerIds: string[];
}

export interface OwnerFiles {
  photos: MediaFile[];
  instructions: MediaFile[];
}

export function serializeMediaFile(
  file: Pick<MediaFileRow, 'id' | 'kind' | 'sizeBytes' | 'width' | 'height'>,
): MediaFile {
  const { id, kind, sizeBytes, width, height } = file;
  return { id, storageKey: id, kind, sizeBytes, width, height };
}

export function belongsToOwners({ userId, ownerType, ownerIds }: FileOwners) {
  return and(
    isUuidIn(mediaFiles.ownerId, ownerIds),
    eq(mediaFiles.userId, userId),
    eq(mediaFiles.ownerType, ownerType),
  );
}

/** Returns each owner's files in upload order. An owner without files has no entry. */
export async function listOwnerFiles(
  database: QueryExecutor,
  owners: FileOwners,
): Promise<Map<string, OwnerFiles>> {
  if (owners.ownerIds.length === 0) {
    return new Map();
  }
  const { id, ownerId, mediaRole, kind, sizeBytes, width, height } = mediaFiles;
  const rows = await database
    .select({ id, ownerId, mediaRole, kind, sizeBytes, width, height })
    .from(mediaFiles)
    .where(belongsToOwners(owners))
    .orderBy(mediaFiles.syncVersion);

  const filesByOwnerId = new Map<string, OwnerFiles>();
  for (const row of rows) {
    const files = filesByOwnerId.get(row.ownerId) ?? { photos: [], instructions: [] };
    files[row.mediaRole === 'photo' ? 'photos' : 'instructions'].push(serializeMediaFile(row));
    filesByOwnerId.set(row.ownerId, files);
  }
  return filesByOwnerId;
}

/** Files that `orderedIds` does not list follow in their given order. */
export function sortFilesByIds<File extends { id: string }>(
  files: File[],
  orderedIds: string[],
): File[] {
  function getRank(file: File): number {
    const index = orderedIds.indexOf(file.id);
    return index === -1 ? orderedIds.length : index;
  }
  return files.toSorted((first, second) => getRank(first) - getRank(second));
}

export function countOwnerFiles(
  database: QueryExecutor,
  { ownerId, ...owner }: FileOwner,
  mediaRole: MediaRole,
): Promise<number> {
  return database.$count(
    mediaFiles,
    and(belongsToOwners({ ...owner, ownerIds: [ownerId] }), eq(mediaFiles.mediaRole, mediaRole)),
  );
}

export async function hasUploadedPhoto(
  database: QueryExecutor,
  owner: FileOwner,
): Promise<boolean> {
  return (await countOwnerFiles(database, owner, 'photo')) > 0;
}
