const REPEAT_READ_INTERVAL_MS = 2000;

// A box decodes as "6472866 249S3 13960369 025303"; only the first field identifies its contents.
const CONTENT_FIELD_PATTERN = /^(\d{7})\s/;
const LEGACY_CODE_PATTERN = /^\d{6}$/;

/** Returns the exact codes to look up for trimmed DataMatrix text, in order. */
export function getLookupCodes(text: string): string[] {
  const contentField = CONTENT_FIELD_PATTERN.exec(text)?.[1];
  return contentField ? [text, contentField] : [text];
}

/** Boxes made before Series 25 carry six digits that identify nothing. */
export function isLegacyCode(text: string): boolean {
  return LEGACY_CODE_PATTERN.test(text);
}

/**
 * Returns a function that accepts a read unless the same text was read in the last
 * REPEAT_READ_INTERVAL_MS. Ignored reads restart the interval, so a box held in view counts once.
 */
export function createRepeatReadFilter() {
  const lastReadTimes = new Map<string, number>();
  return function acceptRead(text: string, nowMs: number): boolean {
    const lastReadTime = lastReadTimes.get(text) ?? -Infinity;
    lastReadTimes.set(text, nowMs);
    return nowMs - lastReadTime > REPEAT_READ_INTERVAL_MS;
  };
}
