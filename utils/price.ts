// A price has at most two decimals, so a separator before three digits groups thousands.
const PRICE_PATTERN =
  /^(?<integer>\d*|[1-9]\d{0,2}(?<grouping>[.,'’\s])\d{3}(?:\k<grouping>\d{3})*)(?:(?<decimal>[.,])(?<fraction>\d{0,2}))?$/;

/** Converts a typed price ("12,99", "1,299.5") to a decimal string, or null if it is not one. */
export function parsePrice(text: string): string | null {
  const groups = PRICE_PATTERN.exec(text.trim())?.groups;
  if (!groups) {
    return null;
  }
  const { integer = '', fraction = '', grouping, decimal } = groups;
  const hasDigits = integer !== '' || fraction !== '';
  if (!hasDigits || (grouping !== undefined && grouping === decimal)) {
    return null;
  }
  const integerDigits = integer.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return `${integerDigits}.${fraction.padEnd(2, '0')}`;
}

/** Returns the initial text of a price field, with the locale's decimal separator. */
export function formatPriceInput(price: string | null, locale?: string): string {
  if (price === null) {
    return '';
  }
  const hasDecimalComma = (0.5).toLocaleString(locale).includes(',');
  const text = Number(price).toFixed(2);
  return hasDecimalComma ? text.replace('.', ',') : text;
}
