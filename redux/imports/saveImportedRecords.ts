import {
  deleteCopies,
  deleteWishlistEntries,
  saveCopies,
  saveWishlistEntries,
} from '@/redux/sync/saveRecords';
import type { AppThunk } from '@/redux/types';
import type { CopyDraft, WishlistEntryDraft } from '@/types/records';

export interface ImportedRecordIds {
  copyIds: string[];
  wishlistEntryIds: string[];
}

/** Saves both kinds of record or neither, and returns the ids that undoImport needs. */
export function saveImportedRecords(
  copyDrafts: CopyDraft[],
  wishlistDrafts: WishlistEntryDraft[],
  onProgress: (savedCount: number) => void,
): AppThunk<Promise<ImportedRecordIds>> {
  return async (dispatch) => {
    const wishlistEntries = await dispatch(saveWishlistEntries(wishlistDrafts, { onProgress }));
    const wishlistEntryIds = wishlistEntries.map(({ id }) => id);
    try {
      const copies = await dispatch(
        saveCopies(copyDrafts, {
          onProgress: (savedCount) => onProgress(wishlistDrafts.length + savedCount),
        }),
      );
      return { copyIds: copies.map(({ id }) => id), wishlistEntryIds };
    } catch (error) {
      await dispatch(deleteWishlistEntries(wishlistEntryIds));
      throw error;
    }
  };
}

export function undoImport(recordIds: ImportedRecordIds): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(deleteCopies(recordIds.copyIds));
    await dispatch(deleteWishlistEntries(recordIds.wishlistEntryIds));
  };
}
