import { formatMoney, formatMoneyRange, formatRoundedMoney, formatSignedMoney } from './money';

describe('formatMoneyRange', () => {
  it.each([
    ['40.00', '65.00', 'USD', 'en-US', '$40–65'],
    ['3480.40', '4919.60', 'USD', 'en-US', '$3,480–4,920'],
    ['1200', '1500', 'EUR', 'de-DE', '1.200–1.500\u00a0€'],
    ['900', '1500', 'JPY', 'en-US', '¥900–1,500'],
  ])('writes %s to %s %s in %s with one currency sign', (low, high, currency, locale, expected) => {
    expect(formatMoneyRange(low, high, currency, locale)).toBe(expected);
  });

  it('keeps the fractions of a small range', () => {
    expect(formatMoneyRange('0.04', '0.12', 'USD', 'en-US')).toBe('$0.04–0.12');
  });

  it('keeps the fractions of a range that rounding would collapse', () => {
    expect(formatMoneyRange('20.10', '20.40', 'USD', 'en-US')).toBe('$20.10–20.40');
  });
});

it('formats a price of 0 as a price', () => {
  expect(formatMoney('0.00', 'USD', 'en-US')).toBe('$0.00');
});

it.each([
  [2860.4, '$2,860'],
  [0.45, '$0.45'],
])('formats a total of %d as %s', (amount, expected) => {
  expect(formatRoundedMoney(amount, 'USD', 'en-US')).toBe(expected);
});

it.each([
  [620, '+$620'],
  [-15, '-$15'],
  [0, '$0'],
])('formats a gain of %d as %s', (amount, expected) => {
  expect(formatSignedMoney(amount, 'USD', 'en-US')).toBe(expected);
});
