import type {
  Copy,
  CopyDraft,
  Moc,
  MocDraft,
  WishlistEntry,
  WishlistEntryDraft,
} from '@/types/records';
import { copyFileLists } from '@/utils/recordFiles';

import { COPY_DEFAULTS, MOC_DEFAULTS, WISHLIST_ENTRY_DEFAULTS } from './recordDefinitions';

export interface RecordHeader {
  id: string;
  createdAt: string;
  updatedAt: string;
  deletedAt: null;
}

export function buildCopy(draft: CopyDraft, header: RecordHeader, stored?: Copy): Copy {
  const copy = { ...COPY_DEFAULTS, ...stored, ...draft, ...header, itemId: draft.item.id };
  return copyFileLists(copy, stored);
}

export function buildWishlistEntry(
  draft: WishlistEntryDraft,
  header: RecordHeader,
  stored?: WishlistEntry,
): WishlistEntry {
  return { ...WISHLIST_ENTRY_DEFAULTS, ...stored, ...draft, ...header, itemId: draft.item.id };
}

/** `visibilityUpdatedAt` moves only with the visibility, so that other edits never republish. */
export function buildMoc(draft: MocDraft, header: RecordHeader, stored?: Moc): Moc {
  const current = { ...MOC_DEFAULTS, visibilityUpdatedAt: header.updatedAt, ...stored };
  const moc = { ...current, ...draft, ...header };
  const isVisibilityChanged = moc.visibility !== current.visibility;
  return copyFileLists(
    {
      ...moc,
      publishedAt: current.publishedAt,
      takenDownAt: current.takenDownAt,
      visibilityUpdatedAt: isVisibilityChanged ? header.updatedAt : current.visibilityUpdatedAt,
      isVisibilityPending: isVisibilityChanged || stored?.isVisibilityPending === true,
    },
    stored,
  );
}
