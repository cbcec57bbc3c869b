import type { ParseResult } from '../../files/parseResult';
import type { Table, TableRow } from '../../files/table';

const MAX_QUOTED_LENGTH = 60;

export interface CellLocation {
  row: TableRow;
  columnName: string;
  text: string;
}

export function createCellError({ row, columnName, text }: CellLocation, problem: string): Error {
  const quotedText = JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH));
  return new Error(`line ${row.lineNumber}: ${columnName} ${quotedText} ${problem}`);
}

/** Returns the parsed value, or throws an error that shows `exampleText` as the expected form. */
export function requireParsedValue<Value>(
  result: ParseResult<Value> | undefined,
  cell: CellLocation,
  exampleText: string,
): Value {
  if (result?.status === 'parsed') {
    return result.value;
  }
  const problem = result?.status === 'ambiguous' ? 'has two readings' : 'is invalid';
  throw createCellError(cell, `${problem}; expected the form ${exampleText}`);
}

/** An unquoted delimiter in a value would otherwise shift the following cells unnoticed. */
export function assertNoExtraCells(row: TableRow, table: Table): void {
  const columnCount = table.header.cells.length;
  if (row.cells.slice(columnCount).some((cell) => cell.trim() !== '')) {
    throw new Error(
      `line ${row.lineNumber}: row has ${row.cells.length} cells, but the header has ${columnCount}`,
    );
  }
}
