import { getCell } from '../../../files/table';
import type { ColumnIndexes, TableRow } from '../../../files/table';

const MAX_INTEGER = 2 ** 31 - 1;

// Older downloads write "t" and "f".
const BOOLEAN_BY_TEXT = new Map([
  ['true', true],
  ['t', true],
  ['false', false],
  ['f', false],
]);

export class CatalogFileError extends Error {
  constructor(fileName: string, lineNumber: number | null, cause: string) {
    super(`${fileName}${lineNumber === null ? '' : ` line ${lineNumber}`}: ${cause}`);
  }
}

/** One row of a catalog file. Each getter throws an error that names the file, line and column. */
export class CatalogRow<Column extends string> {
  constructor(
    private readonly fileName: string,
    private readonly columnIndexes: ColumnIndexes<Column>,
    private readonly row: TableRow,
  ) {}

  getOptionalText(column: Column, maxLength = Infinity): string | null {
    const text = getCell(this.row, this.columnIndexes[column]);
    if (text.length > maxLength) {
      throw this.createError(`${column} has ${text.length} characters; the limit is ${maxLength}`);
    }
    return text === '' ? null : text;
  }

  getText(column: Column, maxLength = Infinity): string {
    const text = this.getOptionalText(column, maxLength);
    if (text === null) {
      throw this.createError(`${column} is empty`);
    }
    return text;
  }

  getOptionalInteger(column: Column, min = 0, max = MAX_INTEGER): number | null {
    return this.getOptionalText(column) === null ? null : this.getInteger(column, min, max);
  }

  getInteger(column: Column, min = 0, max = MAX_INTEGER): number {
    const text = this.getText(column);
    const value = Number(text);
    if (!/^-?\d+$/.test(text) || value < min || value > max) {
      throw this.createError(`${column} must be an integer from ${min} to ${max}, not "${text}"`);
    }
    return value;
  }

  getBoolean(column: Column): boolean {
    const text = this.getText(column);
    const value = BOOLEAN_BY_TEXT.get(text.toLowerCase());
    if (value === undefined) {
      throw this.createError(`${column} must be True or False, not "${text}"`);
    }
    return value;
  }

  createError(cause: string): CatalogFileError {
    return new CatalogFileError(this.fileName, this.row.lineNumber, cause);
  }
}
