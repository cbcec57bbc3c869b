import { isEmptyRow, normalizeKeyword } from '../../../files/table';
import type { TableRow } from '../../../files/table';
import type { FileContext } from './fileContext';
import { readCollectionRows } from './readCollectionRows';
import { readPartRow } from './readPartRow';
import { RowReader } from './RowReader';
import type { ImportTarget, SourceRow } from './sourceRow';

const TOTAL_LABEL = /^(?:(?:grand|sub)?totals?(?:qty)?|sum|summe|gesamt)$/;

interface SourceRows {
  sourceRows: SourceRow[];
  /** Rows that list nothing: totals, repeated headers, excluded items, and items neither owned nor wanted. */
  ignoredRowCount: number;
}

export function readSourceRows(
  rows: TableRow[],
  context: FileContext,
  target: ImportTarget,
): SourceRows {
  const sourceRows: SourceRow[] = [];
  let ignoredRowCount = 0;
  let isInFooter = false;
  for (const row of rows) {
    const reader = new RowReader(row, context);
    const isTotal = isTotalRow(reader);
    // Studio writes the totals on the row below their labels.
    isInFooter ||= isTotal && context.layout.format === 'studio_parts';
    const isData = !isInFooter && !isTotal && !isRepeatedHeader(reader) && !isExcluded(reader);
    const listedRows = isData ? readListedRows(reader, target) : [];
    sourceRows.push(...listedRows);
    ignoredRowCount += listedRows.length === 0 ? 1 : 0;
  }
  return { sourceRows, ignoredRowCount };
}

function readListedRows(reader: RowReader, target: ImportTarget): SourceRow[] {
  const rows = target === 'parts' ? [readPartRow(reader)] : readCollectionRows(reader);
  return hasExtraCells(reader)
    ? rows.map((row) => ({ ...row, errorCode: row.errorCode ?? 'extra_cells' }))
    : rows;
}

/** An unquoted comma, as in 79,99, moves the cells after it into the wrong columns. */
function hasExtraCells({ row, context }: RowReader): boolean {
  // Old Brickset exports have one field more than their header.
  const columnCount =
    context.headerCells.length + (context.layout.format === 'brickset_sets' ? 1 : 0);
  return !isEmptyRow(row.cells.slice(columnCount));
}

function isTotalRow(reader: RowReader): boolean {
  const number = reader.getValue('number');
  const labels = number === '' ? reader.row.cells : [number];
  return labels.some((label) => TOTAL_LABEL.test(normalizeKeyword(label)));
}

function isRepeatedHeader(reader: RowReader): boolean {
  return reader.getValue('number') === reader.getHeaderCell('number');
}

/** A BrickLink inventory lists alternates and counterparts beside the parts that they repeat. */
function isExcluded(reader: RowReader): boolean {
  const { format, numbering } = reader.context.layout;
  if (format === 'brickstore') {
    return reader.getValue('status') === 'X';
  }
  return (
    numbering === 'bricklink' &&
    (reader.getValue('isAlternate') === 'Y' || reader.getValue('isCounterpart') === 'Y')
  );
}
