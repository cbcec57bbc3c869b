import { Decimal } from 'decimal.js';

import type { DisplayCurrency } from '../../http/schemas';

const UNIT_AMOUNT_DECIMAL_COUNT = 4;

// Conversions and percentiles use doubles, whose last digits are noise: 1.005 is held as
// 1.00499999999999989. Dropping those digits first makes a half round up, as it does in decimal.
const RELIABLE_DIGIT_COUNT = 14;

function roundToDecimalString(amount: number, decimalCount: number): string {
  return new Decimal(amount.toPrecision(RELIABLE_DIGIT_COUNT)).toFixed(
    decimalCount,
    Decimal.ROUND_HALF_UP,
  );
}

/** Rounds to the minor unit of `currency`. */
export function formatAmount(amount: number, currency: DisplayCurrency): string {
  return roundToDecimalString(amount, currency === 'JPY' ? 0 : 2);
}

/** Keeps enough decimals for multiplying by the quantity of a lot. */
export function formatUnitAmount(amount: number): string {
  return roundToDecimalString(amount, UNIT_AMOUNT_DECIMAL_COUNT);
}
