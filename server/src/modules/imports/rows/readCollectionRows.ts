import { parseWholeNumber } from '../../../files/parseDecimal';
import { MAX_LOT_QUANTITY } from '../../copies/limits';
import { MAX_COPIES_PER_ROW } from '../limits';
import { isNewSealed } from './readCondition';
import { readCopyDetails, readWishlistDetails } from './readCopyDetails';
import { hasUnsupportedItemType, readItemReference } from './readItemReference';
import { parseBoolean } from './RowReader';
import type { RowReader } from './RowReader';
import type { SourceRow } from './sourceRow';

const WISHLIST_STATUS = /^(?:wanted|want|wish ?list)\.?$/i;

/** One line can list nothing, or owned copies that are new or used and a wish as well. */
export function readCollectionRows(reader: RowReader): SourceRow[] {
  const { lineNumber, cells } = reader.row;
  const reference = readItemReference(reader, null);
  const wishlistQuantity = readWishlistQuantity(reader);
  const isLot = reference.itemType === 'part';
  const maxQuantity = isLot ? MAX_LOT_QUANTITY : MAX_COPIES_PER_ROW;
  const ownedQuantity = readOwnedQuantity(reader, wishlistQuantity > 0, maxQuantity);

  function createRow(quantity: number | null, isWishlist: boolean): SourceRow {
    const rowSize = { quantity: quantity ?? 1, isLot };
    const { details, errorCode } = isWishlist
      ? readWishlistDetails(reader)
      : readCopyDetails(reader, rowSize);
    const row = { lineNumber, cells, reference, quantity, isWishlist, details, errorCode };
    if (hasUnsupportedItemType(reader)) {
      return { ...row, errorCode: 'unsupported_item_type' };
    }
    return quantity === null ? { ...row, errorCode: 'invalid_quantity' } : row;
  }

  return [
    ...(ownedQuantity === 0 ? [] : splitSealedCopies(createRow(ownedQuantity, false), reader)),
    ...(wishlistQuantity === 0 ? [] : [createRow(wishlistQuantity, true)]),
  ];
}

function readWishlistQuantity(reader: RowReader): number {
  const isMarked =
    parseBoolean(reader.getValue('isWishlist')) ?? WISHLIST_STATUS.test(reader.getValue('status'));
  const text = reader.getValue('wishlistQuantity');
  const quantity = text === '' ? 0 : (parseWholeNumber(text) ?? 1);
  return Math.max(quantity, isMarked ? 1 : 0);
}

function readOwnedQuantity(
  reader: RowReader,
  isWishlist: boolean,
  maxQuantity: number,
): number | null {
  if (!isOwnedRow(reader, isWishlist)) {
    return 0;
  }
  // A column "Owned" holds either a mark or a count.
  const text = reader.getValue('quantity') || (/^\d+$/.exec(reader.getValue('isOwned'))?.[0] ?? '');
  const quantity = text === '' ? 1 : parseWholeNumber(text.replace(/^[x×]|[x×]$/i, ''));
  return quantity !== null && quantity <= maxQuantity ? quantity : null;
}

function isOwnedRow(reader: RowReader, isWishlist: boolean): boolean {
  const ownedText = reader.getValue('isOwned');
  if (ownedText !== '') {
    return parseBoolean(ownedText) !== false;
  }
  // Under "Qty owned" or "Owned" an empty cell means none; under "Qty" it means one.
  const listsOwnership =
    /owned/i.test(reader.getHeaderCell('quantity')) || reader.context.columnIndexes.has('isOwned');
  return listsOwnership ? reader.getValue('quantity') !== '' : !isWishlist;
}

/** Brickset counts a set's new and used copies on one line. */
function splitSealedCopies(row: SourceRow, reader: RowReader): SourceRow[] {
  const quantity = row.quantity ?? 0;
  const newQuantity = Math.min(parseWholeNumber(reader.getValue('newQuantity')) ?? 0, quantity);
  if (newQuantity === 0 || !isNewSealed(reader)) {
    return [row];
  }
  const sealedRow = { ...row, quantity: newQuantity, details: { ...row.details, sealed: true } };
  return newQuantity === quantity
    ? [sealedRow]
    : [sealedRow, { ...row, quantity: quantity - newQuantity }];
}
