import readXlsxFile from 'read-excel-file/node';

import { isEmptyRow, MAX_HEADER_SEARCH_LINES } from '../../../files/table';
import type { QuestionLog } from '../questionLog';
import { assertRowCountWithinLimit } from './assertRowCountWithinLimit';
import { detectLayout, HEADER_PREDICATES } from './header';
import { assertInflatedSizeWithinLimit } from './inspectArchive';
import type { SourceTable } from './sourceTable';

/** Reads the worksheet that has a header, and asks which one when several have. */
export async function readWorkbookSource(
  bytes: Uint8Array,
  questionLog: QuestionLog,
): Promise<SourceTable | null> {
  assertInflatedSizeWithinLimit(bytes);
  const tablesByWorksheet = new Map<string, SourceTable>();
  for (const { sheet, data } of await readXlsxFile(Buffer.from(bytes))) {
    const table = findWorksheetTable(data.map((row) => row.map(formatCell)));
    if (table) {
      tablesByWorksheet.set(sheet, table);
    }
  }
  const worksheets = [...tablesByWorksheet.keys()];
  const [firstWorksheet = ''] = worksheets;
  const selectedWorksheet =
    worksheets.length > 1
      ? questionLog.ask({ field: 'worksheet', options: worksheets, defaultOption: firstWorksheet })
      : firstWorksheet;
  return tablesByWorksheet.get(selectedWorksheet) ?? null;
}

function findWorksheetTable(cellRows: string[][]): SourceTable | null {
  const headerIndex = HEADER_PREDICATES.map((isHeader) =>
    cellRows.slice(0, MAX_HEADER_SEARCH_LINES).findIndex(isHeader),
  ).find((index) => index !== -1);
  if (headerIndex === undefined) {
    return null;
  }
  const headerCells = cellRows[headerIndex] ?? [];
  const rows = cellRows
    .map((cells, index) => ({ lineNumber: index + 1, cells }))
    .filter(({ cells }, index) => index > headerIndex && !isEmptyRow(cells));
  assertRowCountWithinLimit(rows.length);
  return { layout: detectLayout(headerCells), headerCells, rows };
}

function formatCell(cell: unknown): string {
  if (cell instanceof Date) {
    return cell.toISOString();
  }
  if (typeof cell === 'number') {
    // A numeric cell has one reading, but the text "1.234" has two and "1.2340" has one.
    return String(cell).replace(/\.\d{3}$/, '$&0');
  }
  return typeof cell === 'string' || typeof cell === 'boolean' ? String(cell) : '';
}
