import { isEmptyRow, normalizeKeyword } from '../../../files/table';
import type { TableRow } from '../../../files/table';
import type { FileContext } from './fileContext';
import { readCollectionRows } from './readCollectionRows';
import { readPartRow } from './readPartRow';
import { RowReader } from './RowReader';
import type { ImportTarget, SourceRow } from './sourceRow';

const TOTAL_LABEL = /^(?:(?:grand|sub)?totals?(?:qty)?|sum|summe|gesamt)$/;

/** Studio writes the totals on the row below their labels. */
export function dropFooter(rows: TableRow[], context: FileContext): TableRow[] {
  const footerIndex =
    context.layout.format === 'studio_parts'
      ? rows.findIndex((row) => isTotalRow(new RowReader(row, context)))
      : -1;
  return footerIndex === -1 ? rows : rows.slice(0, footerIndex);
}

/** Returns none for a total, a repeated header, and an item that is neither owned nor wanted. */
export function readSourceRows(
  tableRow: TableRow,
  context: FileContext,
  target: ImportTarget,
): SourceRow[] {
  const reader = new RowReader(tableRow, context);
  if (isTotalRow(reader) || isRepeatedHeader(reader) || isExcluded(reader)) {
    return [];
  }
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
