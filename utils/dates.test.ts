import { formatDate, formatTimestamp, toIsoDate } from './dates';

const NOON_MS = new Date(2025, 2, 14, 12).getTime();

it('formats a calendar date as the same local day', () => {
  expect(formatDate('2025-03-14')).toBe(formatDate(NOON_MS));
});

it('keeps a late evening on its local date', () => {
  expect(toIsoDate(new Date(2025, 2, 14, 23, 59))).toBe('2025-03-14');
});

it('gives the time for a timestamp of the current day', () => {
  expect(formatTimestamp(new Date(2025, 2, 14, 9, 12).getTime(), NOON_MS)).toMatch(/^at 0?9.12/);
});

it('gives the date for a timestamp of an earlier day', () => {
  expect(formatTimestamp('2025-03-13', NOON_MS)).toBe(`on ${formatDate('2025-03-13')}`);
});
