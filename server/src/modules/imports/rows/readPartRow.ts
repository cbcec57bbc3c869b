import { parseWholeNumber } from '../../../files/parseDecimal';
import { MAX_PART_QUANTITY } from '../../mocs/limits';
import type { RowErrorCode } from '../schemas';
import { hasUnsupportedItemType, readItemReference } from './readItemReference';
import { parseBoolean } from './RowReader';
import type { RowReader } from './RowReader';
import type { SourceRow } from './sourceRow';

/** Reads one row of a MOC's parts list. */
export function readPartRow(reader: RowReader): SourceRow {
  const reference = readItemReference(reader, 'part');
  const quantity = readQuantity(reader);
  const isPart = reference.itemType === 'part' && !hasUnsupportedItemType(reader);
  return {
    lineNumber: reader.row.lineNumber,
    cells: reader.row.cells,
    reference,
    quantity,
    isWishlist: false,
    details: {},
    errorCode: isPart ? findErrorCode(reader, quantity) : 'unsupported_item_type',
  };
}

function readQuantity(reader: RowReader): number | null {
  const { columnIndexes } = reader.context;
  if (!columnIndexes.has('quantity') && !columnIndexes.has('wishlistQuantity')) {
    return 1;
  }
  const text = reader.getValue('quantity') || reader.getValue('wishlistQuantity');
  const quantity = parseWholeNumber(text);
  return quantity !== null && quantity <= MAX_PART_QUANTITY ? quantity : null;
}

function findErrorCode(reader: RowReader, quantity: number | null): RowErrorCode | null {
  if (quantity === null) {
    return 'invalid_quantity';
  }
  if (quantity === 0) {
    return 'zero_quantity';
  }
  // E is BrickStore's status for an extra piece.
  const isSpare = parseBoolean(reader.getValue('isSpare')) ?? reader.getValue('status') === 'E';
  return isSpare ? 'spare_part' : null;
}
