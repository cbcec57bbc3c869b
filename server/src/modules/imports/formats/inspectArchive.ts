import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { ImportFileError } from '../ImportFileError';
import { MAX_INFLATED_WORKBOOK_BYTES } from '../limits';
import { assertCellCountWithinLimit } from './assertWithinLimits';

// Deflate expands at most 1,032 times, so one chunk inflates to at most 17 MB.
const CHUNK_BYTES = 16 * 1024;
const NON_EMPTY_CELL_TAG = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]{1,3})(\d+)"[^<>/]*>/g;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export function listArchiveEntries(bytes: Uint8Array): string[] {
  const entryNames: string[] = [];
  unzipSync(bytes, {
    filter: ({ name }) => {
      entryNames.push(name);
      return false;
    },
  });
  return entryNames;
}

/**
 * Refuses a workbook that the reader would need seconds and gigabytes for. The inflated bytes are
 * counted, because an archive's declared sizes can be false.
 */
export function assertWorkbookSizeWithinLimits(bytes: Uint8Array): void {
  let inflatedByteCount = 0;
  let cellCount = 0;
  const unzip = new Unzip((entry) => {
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      inflatedByteCount += chunk.length;
      chunks.push(chunk);
      if (isFinal) {
        cellCount += countWorksheetCells(Buffer.concat(chunks).toString('latin1'));
      }
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const endOffset = offset + CHUNK_BYTES;
    unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    if (inflatedByteCount > MAX_INFLATED_WORKBOOK_BYTES) {
      throw new ImportFileError(
        'too_complex',
        `inflated size exceeds MAX_INFLATED_WORKBOOK_BYTES (${MAX_INFLATED_WORKBOOK_BYTES})`,
      );
    }
  }
  assertCellCountWithinLimit(cellCount);
}

/** The reader fills the whole rectangle from A1 to the last row and column that hold a value. */
function countWorksheetCells(xml: string): number {
  let rowCount = 0;
  const columns = new Set<string>();
  for (const [, column = '', row] of xml.matchAll(NON_EMPTY_CELL_TAG)) {
    rowCount = Math.max(rowCount, Number(row));
    columns.add(column);
  }
  return rowCount * Math.max(0, ...[...columns].map(getColumnNumber));
}

/** "A" gives 1, and "AA" gives 27. */
function getColumnNumber(column: string): number {
  return [...column].reduce(
    (number, letter) => number * 26 + COLUMN_LETTERS.indexOf(letter) + 1,
    0,
  );
}
