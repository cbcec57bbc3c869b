import { useEffect } from 'react';

import { useColors } from '@/hooks/useColors';
import { useIsOnline } from '@/hooks/useIsOnline';
import { catalogApi } from '@/redux/api/catalogApi';
import { useGetCatalogFacetsQuery } from '@/redux/api/generated/studshelfApi';

// The index is a few megabytes, so it waits until the first screen has loaded.
const SET_INDEX_DELAY_MS = 2000;

/** Stores what finding and adding a set offline needs: colors, facets and the index of all sets. */
export function useOfflineCatalogPrefetch(): void {
  const isOnline = useIsOnline();
  const prefetchSetIndex = catalogApi.usePrefetch('getSetIndexPages', { force: true });
  useColors();
  useGetCatalogFacetsQuery();

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const timer = setTimeout(() => prefetchSetIndex(), SET_INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOnline, prefetchSetIndex]);
}
