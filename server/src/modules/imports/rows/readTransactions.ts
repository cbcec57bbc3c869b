import { Decimal } from 'decimal.js';

import { parseDate } from '../../../files/parseDate';
import { parseCurrency, parsePrice } from '../../../files/parsePrice';
import type { ParseResult } from '../../../files/parseResult';
import { currencyCodeSchema, DISPLAY_CURRENCIES, moneySchema } from '../../../http/schemas';
import type { Column } from '../formats/columnNames';
import type { CopyDetails } from '../schemas';
import { parseBoolean } from './RowReader';
import type { RowReader } from './RowReader';

/** A lot of parts becomes one copy; any other row becomes `quantity` copies. */
export interface RowSize {
  quantity: number;
  isLot: boolean;
}

interface Money {
  amount?: string;
  currency?: string | null;
}

/** Reads the purchase and the sale. Prices are converted to the price of one copy or lot. */
export function readTransactions(reader: RowReader, rowSize: RowSize): CopyDetails {
  const purchaseColumn = selectPurchaseColumn(reader);
  const purchase = readMoney(reader, rowSize, purchaseColumn, 'purchaseCurrency');
  const sale = readMoney(reader, rowSize, 'salePrice', 'saleCurrency');
  return {
    purchasePrice: purchase.amount,
    purchaseCurrency: purchase.currency,
    purchaseDate: readDate(reader, 'purchaseDate'),
    salePrice: sale.amount,
    saleCurrency: sale.currency,
    soldAt: readDate(reader, 'soldAt'),
    isSaleShared: reader.read('isSaleShared', parseBoolean),
  };
}

function selectPurchaseColumn(reader: RowReader): Column {
  const paidColumn = (['unitPrice', 'totalPrice'] as const).find(
    (column) => reader.getValue(column) !== '',
  );
  // Marketplaces write 0 for a price that was never entered.
  if (paidColumn || !/[1-9]/.test(reader.getValue('listedPrice'))) {
    return paidColumn ?? 'purchasePrice';
  }
  const meaning = reader.context.questionLog.ask({
    field: 'listedPrice',
    options: ['asking', 'paid'],
    defaultOption: 'asking',
    example: reader.getExample('listedPrice'),
  });
  return meaning === 'paid' ? 'listedPrice' : 'purchasePrice';
}

function readMoney(
  reader: RowReader,
  rowSize: RowSize,
  priceColumn: Column,
  currencyColumn: Column,
): Money {
  const price = readWithConvention(reader, priceColumn, parsePrice, {
    field: 'decimalSeparator',
    options: ['.', ','],
    detectedOption: reader.context.decimalSeparator,
  });
  const currencyText = reader.getValue(currencyColumn);
  const ownCurrency = reader.isOwnExport
    ? currencyCodeSchema.safeParse(currencyText).data
    : undefined;
  if (!price) {
    return { currency: ownCurrency };
  }
  const candidateLists = [
    price.currencies,
    parseCurrency(currencyText),
    reader.context.headerCurrencies.get(priceColumn) ?? [],
  ];
  const currency = ownCurrency ?? selectCurrency(reader, priceColumn, candidateLists);
  const amount = scalePrice(reader, rowSize, priceColumn, price.amount);
  const contradictsAnswer = currency === null && 'currency' in reader.context.questionLog.answers;
  if (contradictsAnswer || !moneySchema.safeParse(amount).success) {
    reader.unreadableColumns.add(priceColumn);
    return {};
  }
  return { amount, currency };
}

/** `candidateLists` are in order of precedence, and a later one can narrow "$" down to "CAD". */
function selectCurrency(
  reader: RowReader,
  priceColumn: Column,
  candidateLists: (readonly string[])[],
): string | null {
  const candidates: readonly string[] =
    candidateLists.find((list) => list.length > 0) ?? DISPLAY_CURRENCIES;
  const statedCurrency = candidateLists
    .filter((list) => list.length === 1)
    .flat()
    .find((currency) => candidates.includes(currency));
  return (
    statedCurrency ??
    reader.context.questionLog.ask({
      field: 'currency',
      options: candidates,
      defaultOption: null,
      example: reader.getExample(priceColumn),
    })
  );
}

function scalePrice(reader: RowReader, rowSize: RowSize, column: Column, amount: string): string {
  const price = new Decimal(amount);
  if (rowSize.quantity === 1 || price.isZero()) {
    return price.toFixed(2);
  }
  const isTotal = isTotalPrice(reader, column);
  if (rowSize.isLot) {
    return (isTotal ? price : price.times(rowSize.quantity)).toFixed(2);
  }
  return (isTotal ? price.dividedBy(rowSize.quantity) : price).toFixed(2);
}

function isTotalPrice(reader: RowReader, column: Column): boolean {
  if (column === 'unitPrice' || column === 'totalPrice') {
    return column === 'totalPrice';
  }
  const priceBasis =
    reader.context.layout.priceBasis ??
    reader.context.questionLog.ask({
      field: 'priceBasis',
      options: ['per_item', 'total'],
      defaultOption: 'per_item',
      example: reader.getExample(column),
    });
  return priceBasis === 'total';
}

function readDate(reader: RowReader, column: Column): string | undefined {
  return readWithConvention(reader, column, parseDate, {
    field: 'dateOrder',
    options: ['day_first', 'month_first'],
    detectedOption: reader.context.dateOrder,
  });
}

/** A value with two readings raises the question, and stays undefined until it is answered. */
function readWithConvention<Value, Convention extends string>(
  reader: RowReader,
  column: Column,
  parseValue: (text: string, convention: Convention | null) => ParseResult<Value>,
  question: {
    field: 'dateOrder' | 'decimalSeparator';
    options: readonly Convention[];
    detectedOption: Convention | null;
  },
): Value | undefined {
  return reader.read(column, (text) => {
    let result = parseValue(text, question.detectedOption);
    if (result.status === 'ambiguous') {
      const example = reader.getExample(column);
      const answer = reader.context.questionLog.ask({ ...question, defaultOption: null, example });
      result = parseValue(text, answer);
    }
    if (result.status === 'invalid') {
      return null;
    }
    return result.status === 'parsed' ? result.value : undefined;
  });
}
