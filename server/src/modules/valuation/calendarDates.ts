const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the UTC date of `instant` as YYYY-MM-DD. */
export function getUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

export function subtractDays(date: string, dayCount: number): string {
  return getUtcDate(new Date(Date.parse(date) - dayCount * MILLISECONDS_PER_DAY));
}

/** Returns the last `monthCount` month ends before `date`, oldest first. */
export function listMonthEnds(date: string, monthCount: number): string[] {
  const instant = new Date(date);
  return Array.from({ length: monthCount }, (_, index) => {
    const followingMonth = instant.getUTCMonth() - (monthCount - 1 - index);
    // Day 0 of a month is the last day of the month before it.
    return getUtcDate(new Date(Date.UTC(instant.getUTCFullYear(), followingMonth, 0)));
  });
}
