import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { constants as zlibConstants, gunzipSync } from 'node:zlib';

import { decodeText } from '../../../files/decodeText';
import { findCsvTable, UnclosedQuoteError } from '../../../files/findCsvTable';
import { findColumns } from '../../../files/table';
import type { ColumnIndexes } from '../../../files/table';
import { CatalogFileError, CatalogRow } from './catalogRow';

export interface CatalogFileFormat<Column extends string> {
  /** Without `.csv` or `.csv.gz`. */
  name: string;
  columns: readonly Column[];
  optionalColumns?: readonly Column[];
  /** 'non_empty' also requires at least one row. */
  requirement: 'optional' | 'present' | 'non_empty';
}

export interface FileSummary {
  fileName: string;
  rowCount: number;
  danglingRowCount: number;
}

/** Returns 'dangling' when the row refers to something that the other files do not list. */
export type RowVisitor<Column extends string> = (row: CatalogRow<Column>) => 'dangling' | undefined;

export type CatalogFileReader = <Column extends string>(
  format: CatalogFileFormat<Column>,
  visitRow: RowVisitor<Column>,
) => Promise<void>;

/** The reader throws CatalogFileError for a missing, truncated or malformed file. */
export function createCatalogFileReader(
  directory: string,
  onFileRead: (summary: FileSummary) => void,
): CatalogFileReader {
  return async (format, visitRow) => {
    const fileNames = [`${format.name}.csv`, `${format.name}.csv.gz`];
    const [fileName, secondFileName] = fileNames.filter((name) =>
      existsSync(path.join(directory, name)),
    );
    if (secondFileName) {
      throw new CatalogFileError(fileNames.join(' and '), null, 'both exist; remove the older one');
    }
    if (fileName) {
      const bytes = await readFile(path.join(directory, fileName));
      const text = decodeText(fileName.endsWith('.gz') ? decompress(fileName, bytes) : bytes);
      onFileRead(visitRows(fileName, text, format, visitRow));
    } else if (format.requirement !== 'optional') {
      throw new CatalogFileError(fileNames.join(' or '), null, `not found in ${directory}`);
    }
  };
}

function decompress(fileName: string, bytes: Buffer): Buffer {
  try {
    return gunzipSync(bytes);
  } catch (error) {
    const isTruncated = error instanceof Error && 'code' in error && error.code === 'Z_BUF_ERROR';
    if (!isTruncated) {
      throw new CatalogFileError(fileName, null, `invalid gzip data (${String(error)})`);
    }
    const readableBytes = gunzipSync(bytes, { finishFlush: zlibConstants.Z_SYNC_FLUSH });
    const lineNumber = readableBytes.reduce((count, byte) => count + Number(byte === 0x0a), 1);
    throw new CatalogFileError(fileName, lineNumber, 'the file is truncated; download it again');
  }
}

function visitRows<Column extends string>(
  fileName: string,
  text: string,
  format: CatalogFileFormat<Column>,
  visitRow: RowVisitor<Column>,
): FileSummary {
  const table = findCsvTable(text, (cells) => {
    const columnIndexes = findFormatColumns(cells, format);
    return format.columns.every((column) => column in columnIndexes);
  });
  if (!table) {
    const cause = `expected a header with the columns ${format.columns.join(', ')}`;
    throw new CatalogFileError(fileName, 1, cause);
  }

  const columnIndexes = findFormatColumns(table.header.cells, format);
  const fieldCount = table.header.cells.length;
  const summary: FileSummary = { fileName, rowCount: 0, danglingRowCount: 0 };
  try {
    table.forEachRow((tableRow) => {
      if (tableRow.cells.length !== fieldCount) {
        const cause = `expected ${fieldCount} fields, found ${tableRow.cells.length}`;
        throw new CatalogFileError(fileName, tableRow.lineNumber, cause);
      }
      summary.rowCount += 1;
      if (visitRow(new CatalogRow(fileName, columnIndexes, tableRow)) === 'dangling') {
        summary.danglingRowCount += 1;
      }
    });
  } catch (error) {
    if (error instanceof UnclosedQuoteError) {
      throw new CatalogFileError(fileName, error.lineNumber, 'a quoted field is not closed');
    }
    throw error;
  }
  if (format.requirement === 'non_empty' && summary.rowCount === 0) {
    throw new CatalogFileError(fileName, table.header.lineNumber + 1, 'the file has no rows');
  }
  return summary;
}

function findFormatColumns<Column extends string>(
  headerCells: string[],
  { columns, optionalColumns = [] }: CatalogFileFormat<Column>,
): ColumnIndexes<Column> {
  const namesByColumn: Partial<Record<Column, string[]>> = {};
  for (const column of [...columns, ...optionalColumns]) {
    namesByColumn[column] = [column];
  }
  return findColumns(headerCells, namesByColumn);
}
