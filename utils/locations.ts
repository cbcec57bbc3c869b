import type { Copy } from '@/types/records';

import { createTextMatcher, toSearchKey } from './textSearch';

const MAX_SUGGESTION_COUNT = 8;

/** Returns the locations of `copies`, the most used first. */
export function listLocations(copies: Pick<Copy, 'location'>[]): string[] {
  const countByLocation = new Map<string, number>();
  for (const { location } of copies) {
    if (location) {
      countByLocation.set(location, (countByLocation.get(location) ?? 0) + 1);
    }
  }
  return [...countByLocation]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([location]) => location);
}

export function suggestLocations(locations: string[], typedText: string): string[] {
  const isMatch = createTextMatcher(typedText);
  return locations
    .filter((location) => location !== typedText.trim() && isMatch(toSearchKey(location)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
