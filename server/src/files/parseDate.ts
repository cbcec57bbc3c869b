import { isExists } from 'date-fns/isExists';

import { detectConvention } from './parseResult';
import type { ParseResult } from './parseResult';

export type DateOrder = 'day_first' | 'month_first';

const MAX_DATE_LENGTH = 60;
// MySQL's DATE starts at this year.
const MIN_YEAR = 1000;
// The first sets date from 1949, so "49" is 1949 and "48" is 2048.
const FIRST_TWO_DIGIT_YEAR_OF_1900S = 49;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const TIME_SUFFIX = /(?:t|,? )\d{1,2}:\d{2}.*$/;
const YEAR_FIRST = /^(\d{4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})\.?$/;
const COMPACT = /^((?:19|20)\d{2})(\d{2})(\d{2})$/;
// A spreadsheet shows a date that has lost its format as days since 30 December 1899.
const SPREADSHEET_SERIAL = /^[2-6]\d{4}(?:[.,]\d+)?$/;
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})$/;
const DAY_THEN_MONTH_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-. ]+([a-z]{3,})[-., ]+(\d{4}|\d{2})$/;
const MONTH_NAME_THEN_DAY = /^([a-z]{3,})[-. ]+(\d{1,2})(?:st|nd|rd|th)?[-, ]+(\d{4}|\d{2})$/;

/**
 * Parses a calendar date to YYYY-MM-DD. A time after the date is ignored, never converted.
 * `dateOrder` decides only a text with two readings, such as "01/02/2024".
 */
export function parseDate(text: string, dateOrder: DateOrder | null): ParseResult<string> {
  const { day_first: dayFirstDate, month_first: monthFirstDate } = readInBothOrders(text);
  if (dayFirstDate !== null && monthFirstDate !== null && dayFirstDate !== monthFirstDate) {
    return dateOrder === null
      ? { status: 'ambiguous' }
      : { status: 'parsed', value: dateOrder === 'day_first' ? dayFirstDate : monthFirstDate };
  }
  const value = dayFirstDate ?? monthFirstDate;
  return value === null ? { status: 'invalid' } : { status: 'parsed', value };
}

/** Returns the order that the dates in `texts` prove, as "25/03/2024" does, or null. */
export function detectDateOrder(texts: Iterable<string>): DateOrder | null {
  return detectConvention(texts, (text) => {
    const dates = readInBothOrders(text);
    if ((dates.day_first === null) === (dates.month_first === null)) {
      return null;
    }
    return dates.day_first === null ? 'month_first' : 'day_first';
  });
}

function readInBothOrders(text: string): Record<DateOrder, string | null> {
  if (text.length > MAX_DATE_LENGTH) {
    return { day_first: null, month_first: null };
  }
  const dateText = text.normalize('NFKC').trim().toLowerCase().replace(TIME_SUFFIX, '');
  const [, first, second, year] = YEAR_LAST.exec(dateText) ?? [];
  if (year !== undefined) {
    return {
      day_first: formatIsoDate(year, Number(second), Number(first)),
      month_first: formatIsoDate(year, Number(first), Number(second)),
    };
  }
  const date = readUnambiguousDate(dateText);
  return { day_first: date, month_first: date };
}

function readUnambiguousDate(dateText: string): string | null {
  if (SPREADSHEET_SERIAL.test(dateText)) {
    return new Date(Date.UTC(1899, 11, 30 + Number.parseInt(dateText, 10)))
      .toISOString()
      .slice(0, 10);
  }
  const yearFirst = YEAR_FIRST.exec(dateText) ?? COMPACT.exec(dateText);
  if (yearFirst) {
    const [, year = '', month, day] = yearFirst;
    return formatIsoDate(year, Number(month), Number(day));
  }
  const dayFirst = DAY_THEN_MONTH_NAME.exec(dateText);
  if (dayFirst) {
    const [, day, monthName = '', year = ''] = dayFirst;
    return formatIsoDate(year, getMonthNumber(monthName), Number(day));
  }
  const monthFirst = MONTH_NAME_THEN_DAY.exec(dateText);
  if (monthFirst) {
    const [, monthName = '', day, year = ''] = monthFirst;
    return formatIsoDate(year, getMonthNumber(monthName), Number(day));
  }
  return null;
}

function getMonthNumber(monthNamePrefix: string): number {
  return MONTH_NAMES.findIndex((monthName) => monthName.startsWith(monthNamePrefix)) + 1;
}

function formatIsoDate(yearText: string, month: number, day: number): string | null {
  let year = Number(yearText);
  if (yearText.length === 2) {
    year += year >= FIRST_TWO_DIGIT_YEAR_OF_1900S ? 1900 : 2000;
  }
  if (year < MIN_YEAR || !isExists(year, month - 1, day)) {
    return null;
  }
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}
