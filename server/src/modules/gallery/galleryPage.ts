import { and, eq, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { z } from 'zod';

import { isUuidIn } from '../../db/columns';
import type { QueryExecutor } from '../../db/database';
import { decodeCursor, encodeCursor } from '../../http/cursor';
import { instantSchema, PAGE_SIZE, uuidSchema } from '../../http/schemas';
import { serializeMediaFile, sortFilesByIds } from '../media/ownerFiles';
import { mediaFiles } from '../media/tables';
import { listGalleryRows, type GalleryRow } from './galleryRows';
import type { GalleryItem, GalleryPage } from './schemas';
import { extractQueryTerms } from './searchTerms';

interface GalleryRequest {
  query: string;
  cursor: string | undefined;
  viewerId: string | null;
}

const cursorSchema = z.object({
  publishedAt: instantSchema.transform((instant) => new Date(instant)),
  id: uuidSchema,
});

function listMocPhotos(database: QueryExecutor, condition: SQL) {
  const { id, userId, ownerType, ownerId, mediaRole, kind, sizeBytes, width, height } = mediaFiles;
  return database
    .select({ id, userId, ownerId, kind, sizeBytes, width, height })
    .from(mediaFiles)
    .where(and(condition, eq(ownerType, 'moc'), eq(mediaRole, 'photo')))
    .orderBy(mediaFiles.syncVersion);
}

/** Reads only each MOC's first photo, unless one of those has not been uploaded. */
async function listCoverCandidates(database: QueryExecutor, rows: GalleryRow[]) {
  const firstPhotoIds = rows.flatMap((row) => row.photoIds.slice(0, 1));
  const firstPhotos = await listMocPhotos(database, isUuidIn(mediaFiles.id, firstPhotoIds));
  const photoById = new Map(firstPhotos.map((photo) => [photo.id, photo]));
  const hasEveryFirstPhoto = rows.every(({ id, userId, photoIds }) => {
    const photo = photoById.get(photoIds[0] ?? '');
    return photo?.ownerId === id && photo.userId === userId;
  });
  const mocIds = rows.map((row) => row.id);
  return hasEveryFirstPhoto
    ? firstPhotos
    : listMocPhotos(database, isUuidIn(mediaFiles.ownerId, mocIds));
}

async function attachCoverPhotos(database: QueryExecutor, rows: GalleryRow[]) {
  const photosByMocId = groupBy(
    await listCoverCandidates(database, rows),
    (photo) => photo.ownerId,
  );
  return rows.flatMap((row): GalleryItem[] => {
    const { id, title, userId, builderName, partCount, photoIds, publishedAt } = row;
    const mocPhotos = (photosByMocId[id] ?? []).filter((photo) => photo.userId === userId);
    const [coverPhoto] = sortFilesByIds(mocPhotos, photoIds);
    // The last photo can be deleted between the two queries.
    if (!coverPhoto || !publishedAt) {
      return [];
    }
    return [
      {
        id,
        title,
        builder: { id: userId, displayName: builderName },
        partCount,
        publishedAt: publishedAt.toISOString(),
        coverPhoto: serializeMediaFile(coverPhoto),
      },
    ];
  });
}

export async function getGalleryPage(
  database: QueryExecutor,
  { query, cursor, viewerId }: GalleryRequest,
): Promise<GalleryPage> {
  const rows = await listGalleryRows(database, {
    terms: extractQueryTerms(query),
    viewerId,
    after: cursor ? decodeCursor(cursor, cursorSchema) : null,
    limit: PAGE_SIZE + 1,
  });
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: await attachCoverPhotos(database, rows.slice(0, PAGE_SIZE)),
    nextCursor: lastRow ? encodeCursor({ publishedAt: lastRow.publishedAt, id: lastRow.id }) : null,
  };
}
