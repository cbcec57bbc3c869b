import { ImportFileError } from '../ImportFileError';
import { MAX_IMPORT_ROWS } from '../limits';

export function assertRowCountWithinLimit(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROWS) {
    throw new ImportFileError(
      'too_many_rows',
      `row count exceeds MAX_IMPORT_ROWS (${MAX_IMPORT_ROWS})`,
    );
  }
}
