import { and, eq, sum } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database';
import { deletedMediaFiles, mediaFiles, type MediaFileRow } from './tables';

/** Returns any user's file. The caller decides who may use it. */
export async function findMediaFile(
  database: QueryExecutor,
  id: string,
): Promise<MediaFileRow | undefined> {
  const [file] = await database.select().from(mediaFiles).where(eq(mediaFiles.id, id));
  return file;
}

export async function isMediaFileDeleted(
  database: QueryExecutor,
  { userId, id }: { userId: string; id: string },
): Promise<boolean> {
  const condition = and(eq(deletedMediaFiles.userId, userId), eq(deletedMediaFiles.id, id));
  return (await database.$count(deletedMediaFiles, condition)) > 0;
}

export async function sumStoredBytes(database: QueryExecutor, userId: string): Promise<number> {
  const [row] = await database
    .select({ totalBytes: sum(mediaFiles.sizeBytes) })
    .from(mediaFiles)
    .where(eq(mediaFiles.userId, userId));
  return Number(row?.totalBytes ?? 0);
}
