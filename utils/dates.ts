import { formatISO, parseISO } from 'date-fns';

/** `YYYY-MM-DD` (read as a local date), an ISO 8601 instant, or epoch milliseconds. */
type DateInput = string | number;

const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const MONTH_FORMAT = new Intl.DateTimeFormat(undefined, { month: 'short' });
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

function toDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

/** Returns the local calendar date as `YYYY-MM-DD`. */
export function toIsoDate(date: Date | number): string {
  return formatISO(date, { representation: 'date' });
}

/** "14 Mar 2025", in the device's locale. */
export function formatDate(input: DateInput): string {
  return DATE_FORMAT.format(toDate(input));
}

/** "Mar", in the device's locale. */
export function formatMonth(input: DateInput): string {
  return MONTH_FORMAT.format(toDate(input));
}

/** "at 09:12" on the day of `nowMs`, otherwise "on 14 Mar 2025"; it follows a word like "Saved". */
export function formatTimestamp(input: DateInput, nowMs: number): string {
  const date = toDate(input);
  return toIsoDate(date) === toIsoDate(nowMs)
    ? `at ${TIME_FORMAT.format(date)}`
    : `on ${DATE_FORMAT.format(date)}`;
}
