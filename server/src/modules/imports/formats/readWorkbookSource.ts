import { isEmptyRow, MAX_HEADER_SEARCH_LINES, type TableRow } from '../../../files/table';
import type { QuestionLog } from '../questionLog';
import { assertRowCountWithinLimit } from './assertWithinLimits';
import { detectLayout, HEADER_PREDICATES } from './header';
import { assertWorkbookSizeWithinLimits } from './inspectArchive';
import type { SourceTable } from './sourceTable';

/** Reads the worksheet that has a header, and asks which one when several have. */
export async function readWorkbookSource(
  bytes: Uint8Array,
  questionLog: QuestionLog,
): Promise<SourceTable | null> {
  assertWorkbookSizeWithinLimits(bytes);
  // Loading this takes a fifth of a worker's start, and most files are not workbooks.
  const { default: readXlsxFile } = await import('read-excel-file/node');
  const tablesByWorksheet = new Map<string, SourceTable>();
  for (const { sheet, data } of await readXlsxFile(Buffer.from(bytes))) {
    const table = findWorksheetTable(data);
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

function findWorksheetTable(valueRows: unknown[][]): SourceTable | null {
  const leadingRows = valueRows.slice(0, MAX_HEADER_SEARCH_LINES).map((row) => row.map(formatCell));
  const headerIndex = HEADER_PREDICATES.map((isHeader) => leadingRows.findIndex(isHeader)).find(
    (index) => index !== -1,
  );
  if (headerIndex === undefined) {
    return null;
  }
  const rows: TableRow[] = [];
  for (let index = headerIndex + 1; index < valueRows.length; index += 1) {
    const cells = valueRows[index]?.map(formatCell) ?? [];
    if (!isEmptyRow(cells)) {
      rows.push({ lineNumber: index + 1, cells });
      assertRowCountWithinLimit(rows.length);
    }
  }
  const headerCells = leadingRows[headerIndex] ?? [];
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
