import type * as Api from '@/redux/api/generated/studshelfApi';

export type Copy = Api.Copy;
export type WishlistEntry = Api.WishlistEntry;
export type Tombstone = Api.Tombstone;
export type MocPart = Api.MocPart;

export type Moc = Api.Moc & {
  /** Set on the device when `visibility` changes. The server's answer replaces the record. */
  isVisibilityPending?: boolean;
};

export interface RecordsByType {
  copy: Copy;
  moc: Moc;
  wishlistEntry: WishlistEntry;
}

export type RecordType = keyof RecordsByType;
export type SyncRecord = RecordsByType[RecordType];
export type SyncStatus = 'synced' | 'pending' | 'failed';

/** Without `id` a draft creates a record. An omitted field keeps its value or takes its default. */
export type CopyDraft = Partial<Copy> & Pick<Copy, 'item'>;
export type WishlistEntryDraft = Partial<WishlistEntry> & Pick<WishlistEntry, 'item'>;
export type MocDraft = Partial<Moc> & Pick<Moc, 'title'>;
