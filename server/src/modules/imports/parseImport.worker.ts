import { ImportFileError } from './ImportFileError';
import { parseImportFile, type ParsedFile, type ParseRequest } from './parseImportFile';

const ROWS_PER_BATCH = 1_000;

export type ParseFailure = Pick<ImportFileError, 'failureCause' | 'message' | 'lineNumber'>;

/** Rows cross to the main thread as JSON batches, since cloning them at once would block it. */
export type SerializedFile = Omit<ParsedFile, 'sourceRows'> & { rowBatches: string[] };

export default async function parseImport(
  request: ParseRequest,
): Promise<SerializedFile | ParseFailure> {
  try {
    const { sourceRows, ...parsedFile } = await parseImportFile(request);
    const rowBatches: string[] = [];
    for (let offset = 0; offset < sourceRows.length; offset += ROWS_PER_BATCH) {
      rowBatches.push(JSON.stringify(sourceRows.slice(offset, offset + ROWS_PER_BATCH)));
    }
    return { ...parsedFile, rowBatches };
  } catch (error) {
    if (!(error instanceof ImportFileError)) {
      throw error;
    }
    const { failureCause, message, lineNumber } = error;
    return { failureCause, message, lineNumber };
  }
}
