export type MediaSize = 'thumbnail' | 'full';

export interface MediaSource {
  uri: string;
  headers: Record<string, string>;
}

/** Builds the URL and the header together, so that the token can only be sent to our API. */
export function getMediaSource(
  { apiBaseUrl, token }: { apiBaseUrl: string; token: string | null },
  storageKey: string,
  size: MediaSize,
): MediaSource {
  const query = size === 'thumbnail' ? '?size=thumbnail' : '';
  return {
    uri: `${apiBaseUrl}/media/${encodeURIComponent(storageKey)}${query}`,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  };
}
