import { getCell } from '../../files/table';
import { MAX_COPIES_PER_USER } from '../copies/limits';
import { formatCsv } from '../exports/formatCsv';
import type { Numbering } from './formats/layouts';
import { readSourceTable } from './formats/readSourceTable';
import type { SourceTable } from './formats/sourceTable';
import { ImportFileError } from './ImportFileError';
import { QuestionLog } from './questionLog';
import { createFileContext, type FileContext } from './rows/fileContext';
import { readSourceRows } from './rows/readSourceRows';
import type { ImportTarget, SourceRow } from './rows/sourceRow';
import type { ImportAnswers, ImportPreview } from './schemas';

const MAX_LISTED_COLUMN_COUNT = 200;

export interface ParseRequest {
  bytes: Uint8Array<ArrayBuffer>;
  target: ImportTarget;
  answers: ImportAnswers;
}

export interface ParsedFile {
  summary: Omit<ImportPreview, 'rows' | 'rowErrors'>;
  numbering: Numbering;
  sourceRows: SourceRow[];
}

/** Reads a file without the catalog. Throws ImportFileError. */
export async function parseImportFile(request: ParseRequest): Promise<ParsedFile> {
  const questionLog = new QuestionLog(request.answers);
  const table = await readSourceTable(request.bytes, questionLog);
  const context = createFileContext(table, questionLog);
  const { sourceRows, ignoredRowCount } = readSourceRows(table.rows, context, request.target);
  assertCopyCountWithinLimit(sourceRows);
  const numbering = selectNumbering(sourceRows, context);
  return {
    summary: {
      format: table.layout.format,
      questions: questionLog.listQuestions(),
      headerText: formatCsv([table.headerCells.map((cell) => cell.trim())]),
      unusedColumns: listUnusedColumns(table, context),
      ignoredRowCount,
      maxCopyCount: MAX_COPIES_PER_USER,
    },
    numbering,
    sourceRows,
  };
}

/** Color 5 is red on BrickLink and dark pink on Rebrickable, and a spreadsheet names neither. */
function selectNumbering(sourceRows: SourceRow[], { layout, questionLog }: FileContext): Numbering {
  const exampleRow =
    layout.numbering === 'unspecified' &&
    sourceRows.find(
      ({ reference }) => reference.itemType === 'part' && /^\d+$/.test(reference.colorText),
    );
  if (!exampleRow) {
    return layout.numbering;
  }
  return questionLog.ask({
    field: 'numbering',
    options: ['rebrickable', 'bricklink'],
    defaultOption: 'rebrickable',
    example: { lineNumber: exampleRow.lineNumber, text: exampleRow.reference.colorText },
  });
}

function assertCopyCountWithinLimit(sourceRows: SourceRow[]): void {
  const copyCount = sourceRows
    .filter((row) => !row.isWishlist)
    .reduce((sum, row) => sum + (row.reference.itemType === 'part' ? 1 : (row.quantity ?? 1)), 0);
  if (copyCount > MAX_COPIES_PER_USER) {
    throw new ImportFileError(
      'too_many_copies',
      `copy count ${copyCount} exceeds MAX_COPIES_PER_USER (${MAX_COPIES_PER_USER})`,
    );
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
