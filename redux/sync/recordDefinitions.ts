import { omit } from 'es-toolkit';

import type * as Api from '@/redux/api/generated/studshelfApi';
import type { RecordsByType, RecordType } from '@/types/records';

interface RecordDefinition<T extends RecordType> {
  path: string;
  /** For a new record, and for a record stored before the field existed. */
  defaults: Partial<RecordsByType[T]>;
  toInput(record: RecordsByType[T]): Api.CopyInput | Api.MocInput | Api.WishlistEntryInput;
}

export const RECORD_TYPES: RecordType[] = ['copy', 'moc', 'wishlistEntry'];

export const COPY_DEFAULTS = {
  colorId: null,
  quantity: 1,
  sealed: false,
  boxCondition: null,
  instructionsPresent: null,
  completeness: 'unknown',
  missingPartsNote: null,
  missingParts: [],
  missingPartItems: [],
  wearGrade: null,
  yellowing: null,
  stickersApplied: null,
  isKeptBuilt: false,
  purchasePrice: null,
  purchaseCurrency: null,
  purchaseDate: null,
  location: null,
  notes: '',
  soldAt: null,
  salePrice: null,
  saleCurrency: null,
  isSaleShared: false,
  photoIds: [],
  photos: [],
} satisfies Partial<Api.Copy>;

export const MOC_DEFAULTS = {
  description: '',
  visibility: 'private',
  parts: [],
  photoIds: [],
  photos: [],
  instructionIds: [],
  instructions: [],
  publishedAt: null,
  takenDownAt: null,
} satisfies Partial<Api.Moc>;

export const WISHLIST_ENTRY_DEFAULTS = { notes: '' } satisfies Partial<Api.WishlistEntry>;

export const RECORD_DEFINITIONS: { [T in RecordType]: RecordDefinition<T> } = {
  copy: {
    path: '/copies',
    defaults: COPY_DEFAULTS,
    toInput: (copy) => omit(copy, ['item', 'photos', 'missingPartItems', 'deletedAt']),
  },
  moc: {
    path: '/mocs',
    defaults: MOC_DEFAULTS,
    toInput: (moc) => ({
      ...omit(moc, [
        'photos',
        'instructions',
        'publishedAt',
        'takenDownAt',
        'isVisibilityPending',
        'deletedAt',
      ]),
      parts: moc.parts.map((part) => omit(part, ['item'])),
    }),
  },
  wishlistEntry: {
    path: '/wishlist',
    defaults: WISHLIST_ENTRY_DEFAULTS,
    toInput: (wishlistEntry) => omit(wishlistEntry, ['item', 'deletedAt']),
  },
};
