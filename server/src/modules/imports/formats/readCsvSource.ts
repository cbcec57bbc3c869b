import { findCsvTable, UnclosedQuoteError } from '../../../files/findCsvTable';
import type { Table, TableRow } from '../../../files/table';
import { ImportFileError } from '../ImportFileError';
import { assertRowCountWithinLimit } from './assertRowCountWithinLimit';
import { detectLayout, HEADER_PREDICATES } from './header';
import type { SourceTable } from './sourceTable';

/** Returns null when the text has no header with a number column. */
export function readCsvSource(text: string): SourceTable | null {
  for (const isHeader of HEADER_PREDICATES) {
    const table = findCsvTable(text, isHeader);
    if (table) {
      const headerCells = table.header.cells;
      return { layout: detectLayout(headerCells), headerCells, rows: collectRows(table) };
    }
  }
  return null;
}

function collectRows(table: Table): TableRow[] {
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
