import { useCallback } from 'react';

import { useAppSelector } from '@/hooks/useAppSelector';
import { useServices } from '@/hooks/useServices';
import { getMediaSource, type MediaSize, type MediaSource } from '@/lib/getMediaSource';
import { selectToken } from '@/redux/slices/sessionSlice';

export function useGetMediaSource(): (storageKey: string, size: MediaSize) => MediaSource {
  const { apiBaseUrl } = useServices();
  const token = useAppSelector(selectToken);
  return useCallback(
    (storageKey, size) => getMediaSource({ apiBaseUrl, token }, storageKey, size),
    [apiBaseUrl, token],
  );
}
