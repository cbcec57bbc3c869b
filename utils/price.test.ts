import { formatPriceInput, parsePrice } from './price';

describe('parsePrice', () => {
  it.each([
    ['12.99', '12.99'],
    ['12,99', '12.99'],
    [' 12 ', '12.00'],
    ['12.', '12.00'],
    [',5', '0.50'],
    ['0', '0.00'],
    ['007', '7.00'],
    ['1,299', '1299.00'],
    ['1,299.50', '1299.50'],
    ['1.299,50', '1299.50'],
    ['1 299,50', '1299.50'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parsePrice(text)).toBe(expected);
  });

  it.each(['', '.', 'free', '-5', '1e3', '0.125', '12.3456', '1,299,50', '1.2.3'])(
    'rejects "%s"',
    (text) => {
      expect(parsePrice(text)).toBeNull();
    },
  );
});

describe('formatPriceInput', () => {
  it("uses the locale's decimal separator and no grouping", () => {
    expect(formatPriceInput('1299.5', 'de-DE')).toBe('1299,50');
  });

  it('is empty when there is no price', () => {
    expect(formatPriceInput(null)).toBe('');
  });
});
