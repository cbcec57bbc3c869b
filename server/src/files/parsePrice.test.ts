import { expect, it } from 'vitest';

import { parsePrice } from './parsePrice';

it.each([
  ['0', '0', []],
  ['€1,049.00', '1049.00', ['EUR']],
  ['79,99 eur', '79.99', ['EUR']],
  ['US $5.50', '5.50', ['USD']],
  ['$.99', '0.99', ['USD', 'CAD', 'AUD', 'NZD']],
  ['kr. 499,-', '499', ['DKK', 'SEK', 'NOK']],
])('reads %s', (text, amount, currencies) => {
  expect(parsePrice(text, null)).toEqual({ status: 'parsed', value: { amount, currencies } });
});

it.each(['', 'gift', '-5.00', '(5.00)', '5 bricks', '10-20'])('rejects "%s"', (text) => {
  expect(parsePrice(text, null)).toEqual({ status: 'invalid' });
});

it('reports an amount with two readings as ambiguous', () => {
  expect(parsePrice('€1.299', null)).toEqual({ status: 'ambiguous' });
});
