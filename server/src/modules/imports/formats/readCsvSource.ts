import { findCsvTable, UnclosedQuoteError } from '../../../files/findCsvTable';
import type { Table, TableRow } from '../../../files/table';
import { ImportFileError } from '../ImportFileError';
import {
  assertCellCountWithinLimit,
  assertRowCountWithinLimit,
  assertRowLengthWithinLimit,
} from './assertWithinLimits';
import { detectLayout, HEADER_PREDICATES } from './header';
import type { SourceTable } from './sourceTable';

const LINE = /([^\r\n]*)(?:\r\n?|\n|$)/g;
const [COMMA, SEMICOLON, TAB] = Buffer.from(',;\t');

/** Returns null when the text has no header with a number column. */
export function readCsvSource(text: string): SourceTable | null {
  for (const isHeader of HEADER_PREDICATES) {
    const table = findCsvTable(text, isHeader);
    if (table) {
      const headerCells = table.header.cells;
      return { layout: detectLayout(headerCells), headerCells, rows: collectCsvRows(text, table) };
    }
  }
  return null;
}

/** Measures the text before it is parsed, which takes seconds for millions of empty cells. */
function assertCsvSizeWithinLimits(text: string): void {
  let lineNumber = 0;
  for (const [, line = ''] of text.matchAll(LINE)) {
    lineNumber += 1;
    assertRowLengthWithinLimit(line.length, lineNumber);
  }
  let delimiterCount = 0;
  for (let offset = 0; offset < text.length; offset += 1) {
    const charCode = text.charCodeAt(offset);
    if (charCode === COMMA || charCode === SEMICOLON || charCode === TAB) {
      delimiterCount += 1;
    }
  }
  assertCellCountWithinLimit(delimiterCount);
}

/** `table` was found in `text`. */
export function collectCsvRows(text: string, table: Table): TableRow[] {
  assertCsvSizeWithinLimits(text);
  const rows: TableRow[] = [];
  try {
    table.forEachRow((row) => {
      rows.push(row);
      assertRowCountWithinLimit(rows.length);
    });
  } catch (error) {
    if (error instanceof UnclosedQuoteError) {
      throw new ImportFileError('unclosed_quote', 'unclosed quote', error.lineNumber);
    }
    throw error;
  }
  return rows;
}
