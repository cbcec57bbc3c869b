import { requireField, requireItem } from '../sync/fieldChecks';
import type { RecordDefinition } from '../sync/recordDefinition';
import type { RecordHeader } from '../sync/schemas';
import { MAX_WISHLIST_ENTRIES_PER_USER } from './limits';
import {
  wishlistEntryInputSchema,
  wishlistEntrySchema,
  type WishlistEntry,
  type WishlistEntryInput,
} from './schemas';
import { wishlistEntries, type WishlistEntryRow } from './tables';

export const wishlistDefinition: RecordDefinition<
  WishlistEntryInput,
  WishlistEntryRow,
  Omit<WishlistEntry, keyof RecordHeader>
> = {
  recordType: 'wishlistEntry',
  table: wishlistEntries,
  maxRecordCount: MAX_WISHLIST_ENTRIES_PER_USER,
  inputSchema: wishlistEntryInputSchema,
  recordSchema: wishlistEntrySchema,

  mergeWrite({ input, storedRow, baseRow }, { catalog }) {
    const item = requireItem(catalog, requireField('itemId', input.itemId ?? storedRow?.itemId));
    return { ...baseRow, itemId: item.id, notes: input.notes ?? storedRow?.notes ?? '' };
  },

  async createSerializer(_rows, { catalog }) {
    return ({ itemId, notes }) => ({ itemId, notes, item: requireItem(catalog, itemId) });
  },
};
