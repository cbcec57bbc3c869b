import { instantSchema } from '../../../http/schemas';
import {
  MAX_LOCATION_LENGTH,
  MAX_MISSING_PARTS_NOTE_LENGTH,
  MAX_NOTES_LENGTH,
} from '../../copies/limits';
import { parseMissingParts } from '../../exports/missingPartsCell';
import type { Column } from '../formats/columnNames';
import type { CopyDetails, RowErrorCode } from '../schemas';
import { DATE_COLUMNS, PRICE_COLUMNS } from './fileContext';
import { readCondition } from './readCondition';
import { readTransactions, type RowSize } from './readTransactions';
import { parseBoolean, type RowReader } from './RowReader';

interface RowDetails {
  details: CopyDetails;
  errorCode: RowErrorCode | null;
}

const MAX_TEXT_LENGTHS = [
  ['notes', MAX_NOTES_LENGTH],
  ['location', MAX_LOCATION_LENGTH],
  ['missingPartsNote', MAX_MISSING_PARTS_NOTE_LENGTH],
] as const;

export function readCopyDetails(reader: RowReader, rowSize: RowSize): RowDetails {
  // Spreading these objects would take a third of the time of a large import.
  const details: CopyDetails = Object.assign(
    readCondition(reader),
    readTransactions(reader, rowSize),
    {
      location: reader.getText('location') || undefined,
      missingPartsNote: reader.getText('missingPartsNote') || undefined,
      missingParts: reader.read('missingParts', parseMissingParts),
      createdAt: reader.read('createdAt', (text) => instantSchema.safeParse(text).data ?? null),
    },
  );
  const lacksSaleDate = isMarkedSold(reader, details) && reader.getValue('soldAt') === '';
  const errorCode = lacksSaleDate ? 'missing_sale_date' : findUnreadableValueCode(reader);
  if (details.salePrice && (lacksSaleDate || reader.unreadableColumns.has('soldAt'))) {
    reader.unreadableColumns.add('salePrice');
    details.salePrice = undefined;
    details.saleCurrency = undefined;
  }
  details.notes = readNotes(reader, [...reader.unreadableColumns]);
  return limitTextLengths({ details, errorCode });
}

export function readWishlistDetails(reader: RowReader): RowDetails {
  return limitTextLengths({ details: { notes: readNotes(reader, []) }, errorCode: null });
}

/** A value that fits no field is kept as a line of the notes: "Condition: Built, on display". */
function readNotes(reader: RowReader, unreadableColumns: Column[]): string | undefined {
  const lines = [
    reader.getText('notes'),
    reader.getText('comments'),
    ...unreadableColumns.map(
      (column) => `${reader.getHeaderCell(column)}: ${reader.getText(column)}`,
    ),
  ];
  return lines.filter((line) => line !== '').join('\n') || undefined;
}

function isMarkedSold(reader: RowReader, details: CopyDetails): boolean {
  const hasSalePrice = details.salePrice !== undefined && !reader.isOwnExport;
  // A column "Sold" holds a mark, a date or a price.
  const hasSoldMark =
    reader.read('isSold', parseBoolean) ?? /[1-9]/.test(reader.getValue('isSold'));
  return hasSalePrice || hasSoldMark || /^sold\b/i.test(reader.getValue('status'));
}

function findUnreadableValueCode({ unreadableColumns }: RowReader): RowErrorCode | null {
  if (PRICE_COLUMNS.some((column) => unreadableColumns.has(column))) {
    return 'invalid_price';
  }
  return DATE_COLUMNS.some((column) => unreadableColumns.has(column)) ? 'invalid_date' : null;
}

function limitTextLengths({ details, errorCode }: RowDetails): RowDetails {
  let limitedRow = { details, errorCode };
  for (const [field, maxLength] of MAX_TEXT_LENGTHS) {
    const text = details[field] ?? '';
    if (text.length > maxLength) {
      // The cut must not leave the first half of a surrogate pair.
      const shortenedText = text.slice(0, maxLength).replace(/\p{Surrogate}$/u, '');
      limitedRow = {
        details: { ...limitedRow.details, [field]: shortenedText },
        errorCode: errorCode ?? 'text_too_long',
      };
    }
  }
  return limitedRow;
}
