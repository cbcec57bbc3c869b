// Only `format` is called on Intl.NumberFormat: Hermes lacks formatRange and formatToParts.

/** A decimal string from the API, or a computed total. */
type Amount = string | number;

const MIN_ROUNDED_AMOUNT = 10;
const NUMERIC_PART_PATTERN = /\p{Nd}(?:.*\p{Nd})?/u;

// Constructing a formatter costs far more than using it, and lists format hundreds of amounts.
const formatters = new Map<string, Intl.NumberFormat>();

function formatCurrency(amount: number, currency: string, isWhole: boolean, locale?: string) {
  const key = `${locale}:${currency}:${isWhole}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    const fractionDigits = isWhole ? { minimumFractionDigits: 0, maximumFractionDigits: 0 } : {};
    formatter = new Intl.NumberFormat(locale, { style: 'currency', currency, ...fractionDigits });
    formatters.set(key, formatter);
  }
  return formatter.format(amount);
}

/** "$38.00". `locale` defaults to the device's, here and in the functions below. */
export function formatMoney(amount: Amount, currency: string, locale?: string): string {
  return formatCurrency(Number(amount), currency, false, locale);
}

/** "$2,860" for a total or an axis label. An amount below 10 keeps its fraction: "$0.45". */
export function formatRoundedMoney(amount: Amount, currency: string, locale?: string): string {
  const value = Number(amount);
  const isWhole = Number.isInteger(value) || Math.abs(value) >= MIN_ROUNDED_AMOUNT;
  return formatCurrency(value, currency, isWhole, locale);
}

/** "+$620" or "-$15" for a gain or a loss. */
export function formatSignedMoney(amount: Amount, currency: string, locale?: string): string {
  return `${Number(amount) > 0 ? '+' : ''}${formatRoundedMoney(amount, currency, locale)}`;
}

/** "$40–65" or "40–65 €". Fractions stay where rounding would distort the range: "$4.50–7.25". */
export function formatMoneyRange(
  low: Amount,
  high: Amount,
  currency: string,
  locale?: string,
): string {
  const lowValue = Number(low);
  const highValue = Number(high);
  const isWhole =
    (Number.isInteger(lowValue) && Number.isInteger(highValue)) ||
    (lowValue >= MIN_ROUNDED_AMOUNT && highValue - lowValue >= 1);
  const lowText = formatCurrency(lowValue, currency, isWhole, locale);
  const highText = formatCurrency(highValue, currency, isWhole, locale);
  const highDigits = NUMERIC_PART_PATTERN.exec(highText)?.[0];
  return lowText.replace(NUMERIC_PART_PATTERN, (lowDigits) => `${lowDigits}–${highDigits}`);
}
