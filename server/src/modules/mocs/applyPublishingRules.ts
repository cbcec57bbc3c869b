import { ApiError } from '../../http/ApiError';
import { hasUploadedPhoto } from '../media/ownerFiles';
import { listTakedownTimes } from '../moderation/takedowns';
import { hasObjectionableWords } from '../moderation/wordFilter';
import type { RecordContext } from '../sync/recordDefinition';
import type { MocRow } from './tables';

const PUBLIC_TEXT_FIELDS = ['title', 'description'] as const;

/** Returns the row to store, or throws an ApiError if `moc` may not be published. */
export async function applyPublishingRules(
  moc: MocRow,
  storedRow: MocRow | undefined,
  { executor, userId, now }: RecordContext,
): Promise<MocRow> {
  if (moc.visibility === 'private') {
    return moc;
  }
  // Not a rejection: the owner's other edits are still stored.
  if ((await listTakedownTimes(executor, [moc.id])).has(moc.id)) {
    return { ...moc, visibility: 'private' };
  }

  const isNewlyPublished = storedRow?.visibility !== 'published';
  if (
    isNewlyPublished &&
    !(await hasUploadedPhoto(executor, { userId, ownerType: 'moc', ownerId: moc.id }))
  ) {
    throw new ApiError('photo_required', `MOC ${moc.id} has no uploaded photo`);
  }
  for (const fieldName of PUBLIC_TEXT_FIELDS) {
    if (hasObjectionableWords(moc[fieldName])) {
      const problem = 'contains a word that the gallery does not allow';
      throw new ApiError('objectionable_text', `${fieldName} ${problem}`, { [fieldName]: problem });
    }
  }
  return { ...moc, publishedAt: moc.publishedAt ?? now };
}
