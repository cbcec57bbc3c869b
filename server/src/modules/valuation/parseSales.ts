import { findCsvTable } from '../../files/findCsvTable';
import { detectDateOrder, parseDate } from '../../files/parseDate';
import { detectDecimalSeparator } from '../../files/parseDecimal';
import { parseCurrency, parsePrice } from '../../files/parsePrice';
import {
  findColumns,
  getCell,
  normalizeKeyword,
  type Table,
  type TableRow,
} from '../../files/table';
import type { ItemType } from '../catalog/schemas';
import {
  assertNoExtraCells,
  createCellError,
  requireParsedValue,
  type CellLocation,
} from './importCells';
import { COMMUNITY_SOURCE, GRADES, MAX_SOURCE_LENGTH, type Grade } from './sales';

const COLUMN_NAMES = ['type', 'number', 'grade', 'price', 'currency', 'sold_at', 'source'] as const;
const ITEM_TYPES: readonly ItemType[] = ['set', 'minifig', 'part'];
const MAX_PRICE = 1_000_000_000;

type ColumnName = (typeof COLUMN_NAMES)[number];

export interface SaleRow {
  lineNumber: number;
  type: ItemType;
  number: string;
  grade: Grade;
  price: number;
  currency: string;
  soldAt: string;
  source: string;
}

function findSaleColumns(headerCells: readonly string[]) {
  return findColumns(headerCells, Object.fromEntries(COLUMN_NAMES.map((name) => [name, [name]])));
}

/** Returns the table below the first line that has most of COLUMN_NAMES. */
function findSaleTable(text: string): Table {
  const table = findCsvTable(
    text,
    (cells) => Object.keys(findSaleColumns(cells)).length > COLUMN_NAMES.length / 2,
  );
  if (!table) {
    throw new Error(`no header row with the columns ${COLUMN_NAMES.join(',')}`);
  }
  const columnIndexes = findSaleColumns(table.header.cells);
  const missingNames = COLUMN_NAMES.filter((name) => !(name in columnIndexes));
  if (missingNames.length > 0) {
    throw new Error(
      `line ${table.header.lineNumber}: header has no column ${missingNames.join(', ')}`,
    );
  }
  return table;
}

function parseKeyword<Keyword extends string>(
  cell: CellLocation,
  keywords: readonly Keyword[],
): Keyword {
  const keyword =
    keywords.find((candidate) => candidate === cell.text) ??
    keywords.find((candidate) => normalizeKeyword(candidate) === normalizeKeyword(cell.text));
  if (keyword === undefined) {
    throw createCellError(cell, `is not one of ${keywords.join(', ')}`);
  }
  return keyword;
}

function parseCurrencyCell(cell: CellLocation): string {
  const [currency, ...otherCurrencies] = parseCurrency(cell.text);
  if (currency === undefined || otherCurrencies.length > 0) {
    throw createCellError(cell, 'is not an ISO 4217 code, such as USD');
  }
  return currency;
}

function parseItemNumber(cell: CellLocation): string {
  if (cell.text === '') {
    throw createCellError(cell, 'is empty; expected a catalog number, such as 75192-1');
  }
  return cell.text;
}

function parseSource(cell: CellLocation): string {
  if (cell.text === '' || cell.text.length > MAX_SOURCE_LENGTH) {
    throw createCellError(cell, `must have 1 to ${MAX_SOURCE_LENGTH} characters`);
  }
  if (cell.text.toLowerCase() === COMMUNITY_SOURCE) {
    throw createCellError(cell, 'is reserved for the sales that users share');
  }
  return cell.text;
}

/** Dates and prices repeat, so each distinct text is parsed once, in the convention of its column. */
function parseDistinctTexts(table: Table, priceIndex?: number, dateIndex?: number) {
  const priceTexts = new Set<string>();
  const dateTexts = new Set<string>();
  table.forEachRow((row) => {
    priceTexts.add(getCell(row, priceIndex));
    dateTexts.add(getCell(row, dateIndex));
  });
  const decimalSeparator = detectDecimalSeparator(priceTexts);
  const dateOrder = detectDateOrder(dateTexts);
  return {
    pricesByText: new Map(
      [...priceTexts].map((text) => [text, parsePrice(text, decimalSeparator)]),
    ),
    datesByText: new Map([...dateTexts].map((text) => [text, parseDate(text, dateOrder)])),
  };
}

/** Parses a sales CSV. The first invalid row throws an error that names its line and value. */
export function parseSales(text: string): SaleRow[] {
  const table = findSaleTable(text);
  const columnIndexes = findSaleColumns(table.header.cells);
  const { pricesByText, datesByText } = parseDistinctTexts(
    table,
    columnIndexes.price,
    columnIndexes.sold_at,
  );

  function locateCell(row: TableRow, columnName: ColumnName): CellLocation {
    return { row, columnName, text: getCell(row, columnIndexes[columnName]) };
  }

  function parsePriceCell(cell: CellLocation, currency: string): number {
    const { amount, currencies } = requireParsedValue(pricesByText.get(cell.text), cell, '1234.50');
    if (currencies.length > 0 && !currencies.includes(currency)) {
      throw createCellError(cell, `is not in the row's currency, ${currency}`);
    }
    if (Number(amount) > MAX_PRICE) {
      throw createCellError(cell, `exceeds ${MAX_PRICE}`);
    }
    return Number(amount);
  }

  const saleRows: SaleRow[] = [];
  table.forEachRow((row) => {
    assertNoExtraCells(row, table);
    const type = parseKeyword(locateCell(row, 'type'), ITEM_TYPES);
    const currency = parseCurrencyCell(locateCell(row, 'currency'));
    const dateCell = locateCell(row, 'sold_at');
    saleRows.push({
      lineNumber: row.lineNumber,
      type,
      number: parseItemNumber(locateCell(row, 'number')),
      grade: parseKeyword(locateCell(row, 'grade'), GRADES),
      price: parsePriceCell(locateCell(row, 'price'), currency),
      currency,
      soldAt: requireParsedValue(datesByText.get(dateCell.text), dateCell, '2026-12-31'),
      source: parseSource(locateCell(row, 'source')),
    });
  });
  if (saleRows.length === 0) {
    throw new Error('no sales below the header row');
  }
  return saleRows;
}
