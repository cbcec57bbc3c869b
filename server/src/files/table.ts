export interface TableRow {
  /** One-based line of the file on which the row starts. */
  lineNumber: number;
  /** Untrimmed. A row can have more or fewer cells than the header. */
  cells: string[];
}

export interface Table {
  header: TableRow;
  /** Visits each non-empty row below the header, without holding the rows in memory. */
  forEachRow(visitRow: (row: TableRow) => void): void;
}

export type HeaderPredicate = (cells: string[]) => boolean;

export type ColumnIndexes<Column extends string> = Partial<Record<Column, number>>;

/** How many lines of titles and export details can precede the header. */
export const MAX_HEADER_SEARCH_LINES = 50;

const ASCII_ALPHANUMERIC = /^[A-Za-z\d]*$/;

/** Removes case, accents, spaces and punctuation: "Sold at" and "SOLD_AT" both give "soldat". */
export function normalizeKeyword(text: string): string {
  if (ASCII_ALPHANUMERIC.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Maps each column to the index of its earliest listed name that the header has. */
export function findColumns<Column extends string>(
  headerCells: readonly string[],
  namesByColumn: Partial<Record<Column, readonly string[]>>,
): ColumnIndexes<Column> {
  const headerKeywords = headerCells.map(normalizeKeyword);
  const columnIndexes: ColumnIndexes<Column> = {};
  for (const column in namesByColumn) {
    const columnIndex = namesByColumn[column]
      ?.map((name) => headerKeywords.indexOf(normalizeKeyword(name)))
      .find((index) => index !== -1);
    if (columnIndex !== undefined) {
      columnIndexes[column] = columnIndex;
    }
  }
  return columnIndexes;
}

/** Returns the trimmed cell, or '' when the column or the cell is absent. */
export function getCell(row: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex]?.trim() ?? '');
}

export function isEmptyRow(cells: readonly string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}
