import { expect, it } from 'vitest';

import { parseExchangeRates } from './parseExchangeRates';

const DOLLAR_RATE = { currency: 'USD', rateDate: '2026-12-31', unitsPerEuro: '1.25' };

it.each([
  ['the history file', 'Date,USD,CYP,\n2026-12-31,1.25,N/A,\n'],
  ['the daily file', 'Date, USD, \n31 December 2026, 1.25, \n'],
  ['a spreadsheet with decimal commas', 'Rates\r\ndate;usd\r\n31.12.2026;1,25\r\n'],
])('reads %s', (_description, text) => {
  expect(parseExchangeRates(text)).toEqual([DOLLAR_RATE]);
});

it.each([
  ['', 'no header row'],
  ['Date,USD\n', 'no rates'],
  ['Date,USD\n2026-13-45,1.25', 'line 2: Date "2026-13-45" is invalid'],
  ['Date,USD\n2026-12-31,high', 'line 2: USD "high" is invalid'],
  ['Date,USD\n2026-12-31,0', 'line 2: USD "0" is not between'],
  ['Date,USD,JPY\n2026-12-31,1.25,170\n2026-12-30,1.2', 'line 3: row ends before the JPY column'],
])('rejects %j with "%s"', (text, expectedMessage) => {
  expect(() => parseExchangeRates(text)).toThrow(expectedMessage);
});
