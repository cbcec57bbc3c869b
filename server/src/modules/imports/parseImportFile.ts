import { chunk, sumBy } from 'es-toolkit';

import { getCell, type TableRow } from '../../files/table';
import { MAX_COPIES_PER_USER } from '../copies/limits';
import { formatCsv } from '../exports/formatCsv';
import type { Numbering } from './formats/layouts';
import { readSourceTable } from './formats/readSourceTable';
import type { SourceTable } from './formats/sourceTable';
import { ImportFileError } from './ImportFileError';
import { QuestionLog } from './questionLog';
import { createFileContext, type FileContext } from './rows/fileContext';
import { dropFooter, readSourceRows } from './rows/readSourceRows';
import type { ImportTarget, SourceRow } from './rows/sourceRow';
import type { ImportAnswers, ImportPreview } from './schemas';

const ROWS_PER_BATCH = 1_000;
const MAX_LISTED_COLUMN_COUNT = 200;

export interface ParseRequest {
  bytes: Uint8Array<ArrayBuffer>;
  target: ImportTarget;
  answers: ImportAnswers;
}

export type ImportSummary = Omit<ImportPreview, 'rows' | 'rowErrors'>;

export interface RowBatch {
  numbering: Numbering;
  sourceRows: SourceRow[];
}

/** Reads a file without the catalog, and passes on its rows in order. Throws ImportFileError. */
export async function parseImportFile(
  request: ParseRequest,
  visitBatch: (batch: RowBatch) => void,
): Promise<ImportSummary> {
  const questionLog = new QuestionLog(request.answers);
  const table = await readSourceTable(request.bytes, questionLog);
  const context = createFileContext(table, questionLog);
  const numbering = selectNumbering(table, context);
  const dataRows = dropFooter(table.rows, context);
  let ignoredRowCount = table.rows.length - dataRows.length;
  let copyCount = 0;
  for (const tableRows of chunk(dataRows, ROWS_PER_BATCH)) {
    const rowGroups = tableRows.map((row) => readSourceRows(row, context, request.target));
    const sourceRows = rowGroups.flat();
    ignoredRowCount += rowGroups.filter((group) => group.length === 0).length;
    copyCount += sumBy(sourceRows, countCopies);
    assertCopyCountWithinLimit(copyCount);
    visitBatch({ numbering, sourceRows });
  }
  return {
    format: table.layout.format,
    questions: questionLog.listQuestions(),
    headerText: formatCsv([table.headerCells.map((cell) => cell.trim())]),
    unusedColumns: listUnusedColumns(table, context),
    ignoredRowCount,
    maxCopyCount: MAX_COPIES_PER_USER,
  };
}

/** Color 5 is red on BrickLink and dark pink on Rebrickable, and a spreadsheet names neither. */
function selectNumbering({ layout, rows }: SourceTable, context: FileContext): Numbering {
  const getColorText = (row: TableRow) => getCell(row, context.columnIndexes.get('colorId'));
  const exampleRow =
    layout.numbering === 'unspecified' && rows.find((row) => /^\d+$/.test(getColorText(row)));
  if (!exampleRow) {
    return layout.numbering;
  }
  return context.questionLog.ask({
    field: 'numbering',
    options: ['rebrickable', 'bricklink'],
    defaultOption: 'rebrickable',
    example: { lineNumber: exampleRow.lineNumber, text: getColorText(exampleRow) },
  });
}

function countCopies({ isWishlist, reference, quantity }: SourceRow): number {
  if (isWishlist) {
    return 0;
  }
  return reference.itemType === 'part' ? 1 : (quantity ?? 1);
}

function assertCopyCountWithinLimit(copyCount: number): void {
  if (copyCount > MAX_COPIES_PER_USER) {
    const message = `copy count exceeds MAX_COPIES_PER_USER (${MAX_COPIES_PER_USER})`;
    throw new ImportFileError('too_many_copies', message);
  }
}

/** In a person's own spreadsheet, an unrecognized column can hold something that they miss. */
function listUnusedColumns({ layout, headerCells, rows }: SourceTable, context: FileContext) {
  if (layout.format !== 'spreadsheet') {
    return [];
  }
  const usedIndexes = new Set(context.columnIndexes.values());
  return headerCells
    .slice(0, MAX_LISTED_COLUMN_COUNT)
    .map((cell) => cell.trim())
    .filter(
      (name, index) =>
        name !== '' && !usedIndexes.has(index) && rows.some((row) => getCell(row, index) !== ''),
    );
}
