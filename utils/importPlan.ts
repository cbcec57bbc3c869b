import { omit } from 'es-toolkit';

import type { ImportPreview, ImportRow, ImportRowError, ImportRowErrorCode } from '@/types/imports';
import type { Copy, WishlistEntry } from '@/types/records';
import { getItemColorKey } from '@/utils/importDrafts';

export type RowFix = Pick<
  ImportRow,
  'item' | 'colorId' | 'quantity' | 'purchasePrice' | 'purchaseCurrency' | 'purchaseDate'
>;

/** What the user decided in the preview, by entry key. */
export interface ImportChoices {
  /** Null marks a row error that the user skipped. */
  fixes: Record<string, RowFix | null>;
  /** Overrides whether a matched row is imported. */
  selections: Record<string, boolean>;
}

export interface RowEntry {
  key: string;
  row: ImportRow;
  isSelected: boolean;
  /** Present when `row` is the user's correction of this error. */
  rowError?: ImportRowError;
}

export interface ErrorEntry {
  key: string;
  rowError: ImportRowError;
}

export interface ImportPlan {
  unresolved: ErrorEntry[];
  skipped: ErrorEntry[];
  matched: RowEntry[];
  existing: RowEntry[];
  selectedRows: ImportRow[];
}

export const NO_IMPORT_CHOICES: ImportChoices = { fixes: {}, selections: {} };

// Variants of one number, spares and colors have no suggestion that is likelier than another.
const CODES_WITH_DEFAULT_FIX: readonly ImportRowErrorCode[] = [
  'unknown_item',
  'missing_number',
  'invalid_price',
  'invalid_date',
  'missing_sale_date',
  'text_too_long',
];

/** Keys survive a new preview of the same file, and tell equal rows on one pasted line apart. */
function createKeyGenerator() {
  const countsByIdentity = new Map<string, number>();
  return (row: ImportRow | ImportRowError): string => {
    const identity = `${row.lineNumber} ${'code' in row ? `?${row.number}` : row.item.number}`;
    const count = (countsByIdentity.get(identity) ?? 0) + 1;
    countsByIdentity.set(identity, count);
    return `${identity} ${count}`;
  };
}

/** Sorts the rows of a preview into its sections. An existing row is unselected by default. */
export function createImportPlan(
  preview: Pick<ImportPreview, 'rows' | 'rowErrors'>,
  choices: ImportChoices,
  isExistingRow: (row: ImportRow) => boolean,
): ImportPlan {
  const plan: ImportPlan = {
    unresolved: [],
    skipped: [],
    matched: [],
    existing: [],
    selectedRows: [],
  };
  const createKey = createKeyGenerator();

  function addRow(key: string, row: ImportRow, rowError?: ImportRowError) {
    const isExisting = isExistingRow(row);
    const isSelected = choices.selections[key] ?? !isExisting;
    (isExisting ? plan.existing : plan.matched).push({ key, row, isSelected, rowError });
    if (isSelected) {
      plan.selectedRows.push(row);
    }
  }

  for (const rowError of preview.rowErrors) {
    const key = createKey(rowError);
    const fix = choices.fixes[key];
    if (fix) {
      addRow(key, applyRowFix(rowError, fix), rowError);
    } else {
      (fix === null ? plan.skipped : plan.unresolved).push({ key, rowError });
    }
  }
  for (const row of preview.rows) {
    addRow(createKey(row), row);
  }
  return plan;
}

/** Applied anew to each preview, because a later answer changes the dates and prices of the row. */
function applyRowFix(rowError: ImportRowError, fix: RowFix): ImportRow {
  const details = omit(rowError, ['code', 'rawText', 'number', 'name', 'itemTypes', 'suggestions']);
  return { ...details, ...fix };
}

/** Returns the fix that "Accept all suggestions" applies, or null when the user has to choose. */
export function getSuggestedFix(rowError: ImportRowError): RowFix | null {
  const { code, suggestions, colorId, quantity, isWishlist } = rowError;
  const [item] = suggestions;
  const lacksColor = item?.type === 'part' && colorId === null && !isWishlist;
  if (!item || !quantity || lacksColor || !CODES_WITH_DEFAULT_FIX.includes(code)) {
    return null;
  }
  return { item, colorId, quantity };
}

/** Sold copies count as owned, so that importing the same file after a sale adds nothing either. */
export function createOwnershipPredicate(
  copies: readonly Copy[],
  wishlistEntries: readonly WishlistEntry[],
) {
  const ownedKeys = new Set(copies.map(({ itemId, colorId }) => getItemColorKey(itemId, colorId)));
  const wishlistItemIds = new Set(wishlistEntries.map(({ itemId }) => itemId));
  return ({ item, colorId, isWishlist }: ImportRow): boolean =>
    isWishlist ? wishlistItemIds.has(item.id) : ownedKeys.has(getItemColorKey(item.id, colorId));
}

/** A lot of parts is one copy, and a wishlist row is none. */
export function countCopies(rows: readonly ImportRow[]): number {
  return rows
    .filter((row) => !row.isWishlist)
    .reduce((count, row) => count + (row.item.type === 'part' ? 1 : row.quantity), 0);
}
