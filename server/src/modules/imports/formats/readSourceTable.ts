import { sumBy } from 'es-toolkit';
import { fileTypeFromBuffer } from 'file-type';

import { createLineCounter } from '../../../files/createLineCounter';
import { decodeText } from '../../../files/decodeText';
import { ImportFileError } from '../ImportFileError';
import { MAX_LINE_COUNT } from '../limits';
import type { QuestionLog } from '../questionLog';
import { assertRowLengthWithinLimit } from './assertWithinLimits';
import { listArchiveEntries } from './inspectArchive';
import { readCsvSource } from './readCsvSource';
import { readHeaderlessSource } from './readHeaderlessSource';
import { LDRAW_SIGNATURE, readLdrawSource } from './readLdrawSource';
import { readNumberListSource } from './readNumberListSource';
import { readWorkbookSource } from './readWorkbookSource';
import { readXmlSource } from './readXmlSource';
import type { SourceTable } from './sourceTable';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const EXPECTED_FORMATS =
  'expected CSV or XLSX with an item number column, BrickLink XML, BSX, LDraw, or set numbers';

/** Recognizes a file by its content alone, because pickers and people rename files. */
export async function readSourceTable(
  bytes: Uint8Array,
  questionLog: QuestionLog,
): Promise<SourceTable> {
  const table = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length))
    ? await readArchiveSource(bytes, questionLog)
    : await readTextSource(bytes);
  if (!table) {
    throw new ImportFileError('unknown_format', `unknown format; ${EXPECTED_FORMATS}`);
  }
  if (table.rows.length === 0) {
    throw new ImportFileError('empty_file', 'file lists no items; expected at least one');
  }
  for (const { cells, lineNumber } of table.rows) {
    assertRowLengthWithinLimit(
      sumBy(cells, (cell) => cell.length),
      lineNumber,
    );
  }
  return table;
}

async function readTextSource(bytes: Uint8Array): Promise<SourceTable | null> {
  const text = decodeText(bytes);
  if (text.trim() === '') {
    throw new ImportFileError('empty_file', `file is empty; ${EXPECTED_FORMATS}`);
  }
  const fileType = await fileTypeFromBuffer(bytes);
  // Some signatures are as short as "BM", so a title can look like one; text has no NUL there.
  if (fileType?.mime.startsWith('image/') && text.slice(0, 100).includes('\0')) {
    const message = `file is ${fileType.mime}; ${EXPECTED_FORMATS}`;
    throw new ImportFileError('image_file', message);
  }
  if (createLineCounter(text)(text.length) > MAX_LINE_COUNT) {
    throw new ImportFileError(
      'too_many_rows',
      `line count exceeds MAX_LINE_COUNT (${MAX_LINE_COUNT})`,
    );
  }
  if (text.trimStart().startsWith('<')) {
    return readXmlSource(normalizeLineEnds(text));
  }
  if (LDRAW_SIGNATURE.test(text)) {
    return readLdrawSource(normalizeLineEnds(text));
  }
  const csvTable = readCsvSource(text);
  if (csvTable || fileType?.mime.startsWith('application/')) {
    return csvTable;
  }
  return readHeaderlessSource(text) ?? readNumberListSource(normalizeLineEnds(text));
}

async function readArchiveSource(
  bytes: Uint8Array,
  questionLog: QuestionLog,
): Promise<SourceTable | null> {
  try {
    const entryNames = listArchiveEntries(bytes);
    if (entryNames.includes('model.ldr')) {
      throw new ImportFileError(
        'studio_model',
        'file is a Studio .io model; in Studio choose File > Export As > Export as Parts List (CSV)',
      );
    }
    return entryNames.includes('xl/workbook.xml')
      ? await readWorkbookSource(bytes, questionLog)
      : null;
  } catch (error) {
    throw error instanceof ImportFileError
      ? error
      : new ImportFileError('damaged_file', 'archive or workbook could not be read');
  }
}

function normalizeLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}
