import { useMemo } from 'react';

import { SPACING } from '@/components/theme';

import { useBottomInset } from './useBottomInset';

/** Returns the `contentContainerStyle` padding of a scroll view or list that fills a screen. */
export function usePageContentStyle({ hasFooter = false } = {}) {
  const bottomInset = useBottomInset();
  return useMemo(
    () => ({
      paddingHorizontal: SPACING.page,
      paddingTop: SPACING.lg,
      paddingBottom: SPACING.page + (hasFooter ? 0 : bottomInset),
    }),
    [bottomInset, hasFooter],
  );
}
