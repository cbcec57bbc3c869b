import { findCsvTable } from '../../files/findCsvTable';
import { detectDateOrder, parseDate } from '../../files/parseDate';
import { detectDecimalSeparator, parseDecimal } from '../../files/parseDecimal';
import { findColumns, getCell, type TableRow } from '../../files/table';
import { currencyCodeSchema } from '../../http/schemas';
import { assertNoExtraCells, createCellError, requireParsedValue } from './importCells';

const DATE_COLUMN_NAMES = { date: ['date'] };
const NO_RATE_TEXTS = new Set(['', 'N/A']);
const MIN_RATE = 0.000001;
const MAX_RATE = 1_000_000_000;

export interface ExchangeRate {
  currency: string;
  rateDate: string;
  unitsPerEuro: string;
}

function findCurrencyColumns(headerCells: readonly string[]) {
  return headerCells
    .map((cell, index) => ({ currency: cell.trim().toUpperCase(), index }))
    .filter(({ currency }) => currencyCodeSchema.safeParse(currency).success);
}

function isRateHeader(cells: string[]): boolean {
  return 'date' in findColumns(cells, DATE_COLUMN_NAMES) && findCurrencyColumns(cells).length > 0;
}

/** Parses the European Central Bank's table: one row per date and one column per currency. */
export function parseExchangeRates(text: string): ExchangeRate[] {
  const table = findCsvTable(text, isRateHeader);
  if (!table) {
    throw new Error('no header row with "Date" and currency codes, such as Date,USD,JPY');
  }
  const dateIndex = findColumns(table.header.cells, DATE_COLUMN_NAMES).date;
  const currencyColumns = findCurrencyColumns(table.header.cells);
  const rows: TableRow[] = [];
  table.forEachRow((row) => rows.push(row));
  const dateOrder = detectDateOrder(rows.map((row) => getCell(row, dateIndex)));
  const decimalSeparator = detectDecimalSeparator(
    rows.flatMap((row) => currencyColumns.map(({ index }) => getCell(row, index))),
  );

  const rates = rows.flatMap((row) => {
    assertNoExtraCells(row, table);
    const dateCell = { row, columnName: 'Date', text: getCell(row, dateIndex) };
    const rateDate = requireParsedValue(
      parseDate(dateCell.text, dateOrder),
      dateCell,
      '2026-12-31',
    );
    return currencyColumns.flatMap(({ currency, index }) => {
      if (index >= row.cells.length) {
        throw new Error(`line ${row.lineNumber}: row ends before the ${currency} column`);
      }
      const rateCell = { row, columnName: currency, text: getCell(row, index) };
      if (NO_RATE_TEXTS.has(rateCell.text.toUpperCase())) {
        return [];
      }
      const unitsPerEuro = requireParsedValue(
        parseDecimal(rateCell.text, decimalSeparator),
        rateCell,
        '1.0585',
      );
      if (Number(unitsPerEuro) < MIN_RATE || Number(unitsPerEuro) > MAX_RATE) {
        throw createCellError(rateCell, `is not between ${MIN_RATE} and ${MAX_RATE}`);
      }
      return { currency, rateDate, unitsPerEuro };
    });
  });
  if (rates.length === 0) {
    throw new Error('no rates below the header row');
  }
  return rates;
}
