import { describe, expect, it } from 'vitest';

import { detectDateOrder, parseDate } from './parseDate';

describe('parseDate', () => {
  it.each([
    '2024-03-25',
    '2024/3/25',
    '20240325',
    '45376',
    '2024-03-25T23:30:00-08:00',
    '25.03.2024',
    '25/3/24',
    '3/25/2024 4:05 PM',
    '25 March 2024',
    '25-Mar-24',
    'March 25th, 2024',
  ])('reads %s', (text) => {
    expect(parseDate(text, null)).toEqual({ status: 'parsed', value: '2024-03-25' });
  });

  it.each(['', '2023-02-29', '13/13/2024', '2024', '5 Foo 2024'])('rejects "%s"', (text) => {
    expect(parseDate(text, null)).toEqual({ status: 'invalid' });
  });

  it('reports 01/02/2024 as ambiguous without a date order', () => {
    expect(parseDate('01/02/2024', null)).toEqual({ status: 'ambiguous' });
  });

  it('reads 01/02/2024 in the given date order', () => {
    expect(parseDate('01/02/2024', 'day_first')).toEqual({ status: 'parsed', value: '2024-02-01' });
  });
});

describe('detectDateOrder', () => {
  it('takes the order from a date with one reading', () => {
    expect(detectDateOrder(['04/07/2025', '25/03/2024'])).toBe('day_first');
  });

  it('returns null when every date fits both orders', () => {
    expect(detectDateOrder(['04/07/2025', '2024-03-25'])).toBeNull();
  });
});
