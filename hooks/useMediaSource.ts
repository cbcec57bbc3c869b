import { useCallback } from 'react';

import { useAppSelector } from '@/hooks/useAppSelector';
import { useServices } from '@/hooks/useServices';
import { selectToken } from '@/redux/slices/sessionSlice';

export type MediaSize = 'thumbnail' | 'full';

export interface MediaSource {
  uri: string;
  headers: Record<string, string>;
}

/** Builds the URL itself, so that the token can only be sent to our API. */
export function useGetMediaSource(): (storageKey: string, size: MediaSize) => MediaSource {
  const { apiBaseUrl } = useServices();
  const token = useAppSelector(selectToken);
  return useCallback(
    (storageKey, size) => {
      const query = size === 'thumbnail' ? '?size=thumbnail' : '';
      const headers: MediaSource['headers'] = token ? { Authorization: `Bearer ${token}` } : {};
      return { uri: `${apiBaseUrl}/media/${encodeURIComponent(storageKey)}${query}`, headers };
    },
    [apiBaseUrl, token],
  );
}
