import { memoize } from 'es-toolkit';

import { detectDateOrder, parseDate } from '../../../files/parseDate';
import { detectDecimalSeparator } from '../../../files/parseDecimal';
import type { DecimalSeparator } from '../../../files/parseDecimal';
import type { ParseResult } from '../../../files/parseResult';
import { getCell } from '../../../files/table';
import type { Column } from '../formats/columnNames';
import { getHeaderCurrencies, readHeader } from '../formats/header';
import type { Header } from '../formats/header';
import type { SourceTable } from '../formats/sourceTable';
import type { QuestionLog } from '../questionLog';

export const PRICE_COLUMNS = [
  'purchasePrice',
  'unitPrice',
  'totalPrice',
  'listedPrice',
  'salePrice',
] as const;
export const DATE_COLUMNS = ['purchaseDate', 'soldAt'] as const;

/** What the file as a whole says about how to read each of its rows. */
export interface FileContext extends Omit<SourceTable, 'rows'> {
  columnIndexes: ReadonlyMap<string, number>;
  itemType: Header['itemType'];
  headerCurrencies: ReadonlyMap<Column, readonly string[]>;
  decimalSeparator: DecimalSeparator | null;
  /** Uses the order that the file's dates prove, and parses each distinct text once. */
  parseFileDate: (text: string) => ParseResult<string>;
  questionLog: QuestionLog;
}

export function createFileContext(table: SourceTable, questionLog: QuestionLog): FileContext {
  const { layout, headerCells, rows } = table;
  const { columns, itemType } = readHeader(headerCells, layout);
  const listDistinctCells = (valueColumns: readonly Column[]) =>
    new Set(
      valueColumns
        .filter((column) => column in columns)
        .flatMap((column) => rows.map((row) => getCell(row, columns[column]))),
    );
  const dateOrder = detectDateOrder(listDistinctCells(DATE_COLUMNS));
  return {
    layout,
    headerCells,
    columnIndexes: new Map(Object.entries(columns)),
    itemType,
    headerCurrencies: new Map(
      PRICE_COLUMNS.map((column) => [
        column,
        getHeaderCurrencies(headerCells[columns[column] ?? -1] ?? ''),
      ]),
    ),
    decimalSeparator:
      layout.decimalSeparator ?? detectDecimalSeparator(listDistinctCells(PRICE_COLUMNS)),
    parseFileDate: memoize((text: string) => parseDate(text, dateOrder)),
    questionLog,
  };
}
