import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { Dependencies } from '../../dependencies';
import { createRowMatcher } from './matching/createRowMatcher';
import { mergePartRows } from './matching/mergePartRows';
import type { ParseRequest } from './parseImportFile';
import { parseInWorker } from './parseInWorker';
import type { SourceRow } from './rows/sourceRow';
import type { ImportPreview, ImportRow, ImportRowError } from './schemas';

/** Parses a file and matches its rows to the catalog. Stores nothing. */
export async function createImportPreview(
  { database, catalog }: Dependencies,
  request: ParseRequest,
): Promise<ImportPreview> {
  const { summary, numbering, rowBatches } = await parseInWorker(request);
  const matchRows = await createRowMatcher(
    { database, snapshot: catalog.getSnapshot(), numbering },
    request.target,
  );
  const rows: ImportRow[] = [];
  const rowErrors: ImportRowError[] = [];
  for (const rowBatch of rowBatches) {
    const sourceRows: SourceRow[] = JSON.parse(rowBatch);
    for (const result of await matchRows(sourceRows)) {
      if ('code' in result) {
        rowErrors.push(result);
      } else {
        rows.push(result);
      }
    }
    await yieldToEventLoop();
  }
  const listedRows = request.target === 'parts' ? await mergePartRows(rows) : rows;
  return { ...summary, rows: listedRows, rowErrors };
}
