import { chunk } from 'es-toolkit';
import { useEffect } from 'react';

import type { Copy, WishlistEntry } from '@/types/records';

import { getSearchKey } from './collectionFilter';

const BATCH_SIZE = 1000;
const BATCH_INTERVAL_MS = 20;

/** Fills the cache of search keys while the keyboard opens, so that the first keystroke need not. */
export function useSearchKeyPrecomputation(
  records: readonly (Copy | WishlistEntry)[],
  isSearchFocused: boolean,
): void {
  useEffect(() => {
    const batches = isSearchFocused ? chunk(records, BATCH_SIZE) : [];
    const timers = batches.map((batch, index) =>
      setTimeout(() => batch.forEach(getSearchKey), index * BATCH_INTERVAL_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [records, isSearchFocused]);
}
