export function markAsCached(body: object, savedAt: number): object {
  return { ...body, offlineCachedAt: savedAt };
}

/**
 * Returns the time at which `data` was saved, in milliseconds, if it replaces the response of a
 * failed request. Returns null for any other `data`.
 */
export function getCachedAt(data: object | undefined): number | null {
  return data && 'offlineCachedAt' in data ? Number(data.offlineCachedAt) : null;
}
