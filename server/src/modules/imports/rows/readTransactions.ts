import { Decimal } from 'decimal.js';

import { parseCurrency } from '../../../files/parsePrice';
import { currencyCodeSchema, DISPLAY_CURRENCIES, moneySchema } from '../../../http/schemas';
import type { Column } from '../formats/columnNames';
import type { CopyDetails } from '../schemas';
import { readDate, readPrice } from './readAmbiguousValue';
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

const TWO_DECIMALS = /\.\d\d$/;
const PAID_COLUMNS = ['unitPrice', 'totalPrice'] as const;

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
  const paidColumn = PAID_COLUMNS.find((column) => hasPrice(reader, column));
  if (paidColumn || !hasPrice(reader, 'listedPrice')) {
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

function hasPrice(reader: RowReader, column: Column): boolean {
  const text = reader.getValue(column);
  return reader.context.layout.isZeroPriceAbsent ? /[1-9]/.test(text) : text !== '';
}

function readMoney(
  reader: RowReader,
  rowSize: RowSize,
  priceColumn: Column,
  currencyColumn: Column,
): Money {
  const price = readPrice(reader, priceColumn);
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
  const [statedCurrency] =
    candidateLists.find(([currency = '', other]) => !other && candidates.includes(currency)) ?? [];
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
  if (rowSize.quantity === 1 && TWO_DECIMALS.test(amount)) {
    return amount;
  }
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
