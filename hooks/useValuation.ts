import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useDisplayCurrency } from '@/hooks/useDisplayCurrency';
import { useSession } from '@/hooks/useSession';
import { useGetValuationQuery } from '@/redux/api/generated/studshelfApi';
import { getCachedAt } from '@/redux/api/getCachedAt';
import { indexValuation } from '@/utils/valuation';

/** Offline, `valuation` is the last stored one. Until there is one, it has no ranges. */
export function useValuation() {
  const { isSignedIn } = useSession();
  const currency = useDisplayCurrency();
  const { currentData, isFetching, isError, refetch } = useGetValuationQuery(
    isSignedIn ? { currency } : skipToken,
  );
  const valuation = useMemo(
    () =>
      indexValuation(currentData ?? { currency, computedAt: null, items: [], convertedPrices: [] }),
    [currentData, currency],
  );
  return {
    valuation,
    isLoaded: currentData !== undefined,
    isLoading: isFetching && !currentData,
    /** Also true when a stored valuation replaces that of a failed request. */
    isError: isError || getCachedAt(currentData) !== null,
    refetch,
  };
}
