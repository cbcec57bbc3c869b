import { detectConvention } from './parseResult';
import type { ParseResult } from './parseResult';

export type DecimalSeparator = '.' | ',';

const MAX_NUMBER_LENGTH = 40;
const PLAIN_INTEGER = /^\d{1,15}$/;

const PATTERN_BY_SEPARATOR: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};

/**
 * Parses a non-negative number to a decimal string: "1.199,90" gives "1199.90".
 * `decimalSeparator` decides only a text with two readings, such as "1,234".
 */
export function parseDecimal(
  text: string,
  decimalSeparator: DecimalSeparator | null,
): ParseResult<string> {
  const preferredValue = decimalSeparator && readWithSeparator(text, decimalSeparator);
  if (preferredValue) {
    return { status: 'parsed', value: preferredValue };
  }
  const pointValue = readWithSeparator(text, '.');
  const commaValue = readWithSeparator(text, ',');
  if (pointValue !== null && commaValue !== null && pointValue !== commaValue) {
    return { status: 'ambiguous' };
  }
  const value = pointValue ?? commaValue;
  return value === null ? { status: 'invalid' } : { status: 'parsed', value };
}

/** Parses a count. "1,234" and "1.234" give 1234, "12.0" gives 12, and "1.5" gives null. */
export function parseWholeNumber(text: string): number | null {
  if (PLAIN_INTEGER.test(text)) {
    return Number(text);
  }
  const readings = [readWithSeparator(text, '.'), readWithSeparator(text, ',')]
    .filter((reading) => reading !== null)
    .map(Number)
    .filter((reading) => Number.isSafeInteger(reading));
  return readings.length === 0 ? null : Math.max(...readings);
}

/** Returns the decimal separator that the numbers or prices in `texts` prove, or null. */
export function detectDecimalSeparator(texts: Iterable<string>): DecimalSeparator | null {
  return detectConvention(texts, (text) => {
    const digits = text.replace(/[^\d.,]/g, '');
    const fitsPoint = readWithSeparator(digits, '.') !== null;
    const fitsComma = readWithSeparator(digits, ',') !== null;
    if (fitsPoint === fitsComma) {
      return null;
    }
    return fitsPoint ? '.' : ',';
  });
}

function readWithSeparator(text: string, decimalSeparator: DecimalSeparator): string | null {
  // NFKC turns no-break spaces and full-width digits into their ASCII forms.
  const numberText = text.normalize('NFKC').trim();
  if (numberText.length > MAX_NUMBER_LENGTH || !/\d/.test(numberText)) {
    return null;
  }
  const match = PATTERN_BY_SEPARATOR[decimalSeparator].exec(numberText);
  if (!match) {
    return null;
  }
  const [, integerPart = '', fraction] = match;
  const integerDigits = integerPart.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return fraction ? `${integerDigits}.${fraction}` : integerDigits;
}
