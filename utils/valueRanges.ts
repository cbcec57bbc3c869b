import type { Grade, GradeRange } from '@/redux/api/generated/studshelfApi';
import { joinDetails } from '@/utils/joinDetails';
import { formatCount, formatNumber } from '@/utils/numbers';

export interface Bounds {
  low: number;
  high: number;
}

export const GRADE_LABELS: Record<Grade, string> = { used: 'Used', new_sealed: 'Sealed' };

const MS_PER_HOUR = 3_600_000;
const STALE_AGE_HOURS = 48;
const SAMPLE_SOURCE = 'sample';

/** Returns the unrounded bounds of one piece, or null when there are too few sales. */
export function getBounds(range: GradeRange | undefined): Bounds | null {
  if (!range || range.unitLow === null || range.unitHigh === null) {
    return null;
  }
  return { low: Number(range.unitLow), high: Number(range.unitHigh) };
}

export function findBounds(ranges: readonly GradeRange[], grade: Grade): Bounds | null {
  return getBounds(ranges.find((range) => range.grade === grade));
}

export function addBounds(first: Bounds | null, second: Bounds | null): Bounds | null {
  if (!first || !second) {
    return first ?? second;
  }
  return { low: first.low + second.low, high: first.high + second.high };
}

/** "23 sales · last 90 days". */
export function formatSample({ sampleSize, windowDays }: GradeRange): string {
  return joinDetails([formatCount(sampleSize, 'sale'), `last ${windowDays} days`]);
}

export function formatMissingRange(sampleSize: number): string {
  return `Not enough sales data (${formatNumber(sampleSize)})`;
}

export function isSampleRange(range: GradeRange): boolean {
  return range.sources.includes(SAMPLE_SOURCE);
}

function getAgeInHours(computedAt: string, nowMs: number): number {
  return (nowMs - Date.parse(computedAt)) / MS_PER_HOUR;
}

export function isStale(computedAt: string | null, nowMs: number): boolean {
  return computedAt !== null && getAgeInHours(computedAt, nowMs) > STALE_AGE_HOURS;
}

export function formatComputationAge(computedAt: string, nowMs: number): string {
  const ageInDays = Math.floor(getAgeInHours(computedAt, nowMs) / 24);
  return ageInDays < 1 ? 'Updated today' : `${formatCount(ageInDays, 'day')} old`;
}
