import { describe, expect, it } from 'vitest';

import { detectDecimalSeparator, parseDecimal, parseWholeNumber } from './parseDecimal';

describe('parseDecimal', () => {
  it.each([
    ['12', '12'],
    ['12,99', '12.99'],
    ['1.199,90', '1199.90'],
    ['1,049.00', '1049.00'],
    ['1\u00A0199,90', '1199.90'],
    ["1'199.90", '1199.90'],
    ['0.833', '0.833'],
    ['1,234,567', '1234567'],
  ])('reads %s as %s', (text, value) => {
    expect(parseDecimal(text, null)).toEqual({ status: 'parsed', value });
  });

  it.each(['', '-1', '1,2,3', '1e5', 'N/A', '.'])('rejects "%s"', (text) => {
    expect(parseDecimal(text, null)).toEqual({ status: 'invalid' });
  });

  it('reports 1,234 as ambiguous without a decimal separator', () => {
    expect(parseDecimal('1,234', null)).toEqual({ status: 'ambiguous' });
  });

  it('reads 1,234 by the given decimal separator', () => {
    expect(parseDecimal('1,234', ',')).toEqual({ status: 'parsed', value: '1.234' });
  });
});

describe('parseWholeNumber', () => {
  it.each([
    ['1,234', 1234],
    ['1.000', 1000],
    ['12.0', 12],
    ['1.5', null],
  ])('reads %s as %s', (text, expectedCount) => {
    expect(parseWholeNumber(text)).toBe(expectedCount);
  });
});

describe('detectDecimalSeparator', () => {
  it('takes the separator from a price with one reading', () => {
    expect(detectDecimalSeparator(['1.234', '€ 12,50'])).toBe(',');
  });

  it('returns null when prices contradict each other', () => {
    expect(detectDecimalSeparator(['12.50', '12,50'])).toBeNull();
  });
});
