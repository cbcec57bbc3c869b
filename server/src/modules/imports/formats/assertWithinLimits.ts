import { ImportFileError } from '../ImportFileError';
import { MAX_CELL_COUNT, MAX_IMPORT_ROWS, MAX_ROW_LENGTH } from '../limits';

export function assertRowCountWithinLimit(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROWS) {
    const message = `row count exceeds MAX_IMPORT_ROWS (${MAX_IMPORT_ROWS})`;
    throw new ImportFileError('too_many_rows', message);
  }
}

export function assertCellCountWithinLimit(cellCount: number): void {
  if (cellCount > MAX_CELL_COUNT) {
    const message = `cell count, empty cells included, exceeds MAX_CELL_COUNT (${MAX_CELL_COUNT})`;
    throw new ImportFileError('too_complex', message);
  }
}

export function assertRowLengthWithinLimit(rowLength: number, lineNumber: number): void {
  if (rowLength > MAX_ROW_LENGTH) {
    const message = `row length exceeds MAX_ROW_LENGTH (${MAX_ROW_LENGTH})`;
    throw new ImportFileError('too_complex', message, lineNumber);
  }
}
