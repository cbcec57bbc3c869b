import { fileTypeFromBuffer } from 'file-type';

import { decodeText } from '../../../files/decodeText';
import { ImportFileError } from '../ImportFileError';
import type { QuestionLog } from '../questionLog';
import { listArchiveEntries } from './inspectArchive';
import { readCsvSource } from './readCsvSource';
import { LDRAW_SIGNATURE, readLdrawSource } from './readLdrawSource';
import { readNumberListSource } from './readNumberListSource';
import { readWorkbookSource } from './readWorkbookSource';
import { readXmlSource } from './readXmlSource';
import type { SourceTable } from './sourceTable';

const EXPECTED_FORMATS =
  'expected CSV or XLSX with an item number column, BrickLink XML, BSX, LDraw, or set numbers';

/** Recognizes a file by its content alone, because pickers and people rename files. */
export async function readSourceTable(
  bytes: Uint8Array,
  questionLog: QuestionLog,
): Promise<SourceTable> {
  const text = decodeText(bytes);
  if (text.trim() === '') {
    throw new ImportFileError('empty_file', `file is empty; ${EXPECTED_FORMATS}`);
  }
  const table = text.startsWith('PK\x03\x04')
    ? await readArchiveSource(bytes, questionLog)
    : await readTextSource(text, bytes);
  if (!table) {
    throw new ImportFileError('unknown_format', `unknown format; ${EXPECTED_FORMATS}`);
  }
  if (table.rows.length === 0) {
    throw new ImportFileError('empty_file', 'file lists no items; expected at least one');
  }
  return table;
}

async function readTextSource(text: string, bytes: Uint8Array): Promise<SourceTable | null> {
  const fileType = await fileTypeFromBuffer(bytes);
  // Some signatures are as short as "BM", so a title can look like one; text has no NUL there.
  if (fileType?.mime.startsWith('image/') && text.slice(0, 100).includes('\0')) {
    const message = `file is ${fileType.mime}; ${EXPECTED_FORMATS}`;
    throw new ImportFileError('image_file', message);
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
  return readNumberListSource(normalizeLineEnds(text));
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
