import { findCsvTable } from '../../../files/findCsvTable';
import { getCell, type TableRow } from '../../../files/table';
import { LAYOUTS } from './layouts';
import { collectCsvRows } from './readCsvSource';
import { isItemNumber } from './readNumberListSource';
import type { SourceTable } from './sourceTable';

const MAX_COLUMN_COUNT = 50;
const YEAR_OR_PRICE = /^(?:19[5-9]\d|20[0-4]\d|\d+\.\d\d)$/;
const SMALL_COUNT = /^\d{1,2}$/;

/**
 * Reads rows that were copied from a spreadsheet without its header: "10312,Jazz Club,2023,229.99".
 * As a list of numbers, the year would become set 2023. Returns null when every column holds numbers.
 */
export function readHeaderlessSource(text: string): SourceTable | null {
  const table = findCsvTable(
    text,
    (cells) =>
      cells.length > 1 && cells.length <= MAX_COLUMN_COUNT && isItemNumber(cells[0]?.trim() ?? ''),
  );
  // The lines above the first row would be dropped.
  if (
    !table ||
    text
      .split(/\r\n?|\n/, table.header.lineNumber - 1)
      .join('')
      .trim() !== ''
  ) {
    return null;
  }
  const rows = [table.header, ...collectCsvRows(text, table)];
  const columnCount = table.header.cells.length;
  const otherColumns = Array.from({ length: columnCount - 1 }, (_, index) =>
    rows.map((row) => getCell(row, index + 1)).filter((cell) => cell !== ''),
  );
  const isRectangular = rows.length > 1 && rows.every((row) => row.cells.length === columnCount);
  if (!isRectangular || !otherColumns.some(isDetailColumn)) {
    return null;
  }
  const hasQuantities =
    columnCount === 2 && otherColumns.flat().every((cell) => SMALL_COUNT.test(cell));
  return {
    layout: LAYOUTS.numberList,
    headerCells: ['Number', hasQuantities ? 'Quantity' : 'Notes'],
    rows: rows.map(joinDetailCells),
  };
}

function isDetailColumn(cells: string[]): boolean {
  const holdsItem = (cell: string) =>
    !YEAR_OR_PRICE.test(cell) && cell.split(' ').slice(0, 2).some(isItemNumber);
  return cells.length > 0 && cells.filter(holdsItem).length < cells.length / 2;
}

/** Without a header the meaning of the other cells is unknown, so they are kept as one text. */
function joinDetailCells({ lineNumber, cells: [number = '', ...otherCells] }: TableRow): TableRow {
  const details = otherCells.map((cell) => cell.trim()).filter((cell) => cell !== '');
  return { lineNumber, cells: [number, details.join(', ')] };
}
