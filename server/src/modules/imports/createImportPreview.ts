import type { Dependencies } from '../../dependencies';
import { createRowMatcher, type RowMatcher } from './matching/createRowMatcher';
import { mergePartRows } from './matching/mergePartRows';
import type { ParseRequest } from './parseImportFile';
import { parseInWorker } from './parseInWorker';
import type { ImportPreview, ImportRow, ImportRowError } from './schemas';

/** Parses a file and matches its rows to the catalog. Stores nothing. */
export async function createImportPreview(
  { database, catalog }: Dependencies,
  request: ParseRequest,
): Promise<ImportPreview> {
  const snapshot = catalog.getSnapshot();
  const rows: ImportRow[] = [];
  const rowErrors: ImportRowError[] = [];
  let matchRows: RowMatcher | undefined;
  const summary = await parseInWorker(request, async ({ numbering, sourceRows }) => {
    matchRows ??= await createRowMatcher({ database, snapshot, numbering }, request.target);
    for (const result of await matchRows(sourceRows)) {
      if ('code' in result) {
        rowErrors.push(result);
      } else {
        rows.push(result);
      }
    }
  });
  const listedRows = request.target === 'parts' ? await mergePartRows(rows) : rows;
  return { ...summary, rows: listedRows, rowErrors };
}
