import { parseDecimal } from './parseDecimal';
import type { DecimalSeparator } from './parseDecimal';
import type { ParseResult } from './parseResult';

interface ParsedPrice {
  amount: string;
  /** The ISO 4217 codes that the text can mean: none for "12", one for "€12", several for "$12". */
  currencies: readonly string[];
}

const MAX_PRICE_LENGTH = 50;

const ISO_CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

const CURRENCIES_BY_SIGN = new Map<string, readonly string[]>([
  ['€', ['EUR']],
  ['EURO', ['EUR']],
  ['£', ['GBP']],
  ['¥', ['JPY']],
  ['ZŁ', ['PLN']],
  ['FR', ['CHF']],
  ['US$', ['USD']],
  ['C$', ['CAD']],
  ['CA$', ['CAD']],
  ['A$', ['AUD']],
  ['AU$', ['AUD']],
  ['NZ$', ['NZD']],
  ['$', ['USD', 'CAD', 'AUD', 'NZD']],
  ['KR', ['DKK', 'SEK', 'NOK']],
]);

/** Returns the ISO 4217 codes that a code or sign can mean, or none when it is not a currency. */
export function parseCurrency(text: string): readonly string[] {
  const sign = text.toUpperCase().replace(/[\s.]/g, '');
  return ISO_CURRENCIES.has(sign) ? [sign] : (CURRENCIES_BY_SIGN.get(sign) ?? []);
}

/** Parses an amount with an optional currency on either side: "€1,049.00", "79,99 EUR", "50,-". */
export function parsePrice(
  text: string,
  decimalSeparator: DecimalSeparator | null,
): ParseResult<ParsedPrice> {
  if (text.length > MAX_PRICE_LENGTH) {
    return { status: 'invalid' };
  }
  const priceText = text.normalize('NFKC').replace(/(?<=\d)[.,][-–]+/, '');
  const [, prefix = '', amountText = '', suffix = ''] =
    /^((?:[^\d.,]*\p{L}\.)?[^\d.,]*)([.,]?\d(?:.*\d)?)(\D*)$/u.exec(priceText.trim()) ?? [];
  const sign = `${prefix}${suffix}`.trim();
  const currencies = parseCurrency(sign);
  if (sign !== '' && currencies.length === 0) {
    return { status: 'invalid' };
  }
  const amount = parseDecimal(amountText, decimalSeparator);
  return amount.status === 'parsed'
    ? { status: 'parsed', value: { amount: amount.value, currencies } }
    : amount;
}
