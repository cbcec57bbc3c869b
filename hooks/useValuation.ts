import { skipToken } from '@reduxjs/toolkit/query';
import { isEqual } from 'es-toolkit';
import { useMemo } from 'react';

import { useAppSelector } from '@/hooks/useAppSelector';
import { useDisplayCurrency } from '@/hooks/useDisplayCurrency';
import { useSession } from '@/hooks/useSession';
import { useGetValuationQuery } from '@/redux/api/generated/studshelfApi';
import { getCachedAt } from '@/redux/api/getCachedAt';
import { selectBagCodeValues } from '@/redux/selectors/selectBagCodeValues';
import { indexValuation } from '@/utils/valuation';

/** Offline, `valuation` is the last stored one. The bag code table fills its gaps. */
export function useValuation() {
  const { isSignedIn } = useSession();
  const currency = useDisplayCurrency();
  const { currentData, isFetching, isError, refetch } = useGetValuationQuery(
    isSignedIn ? { currency } : skipToken,
  );
  const response = useMemo(
    () => currentData ?? { currency, computedAt: null, items: [], convertedPrices: [] },
    [currentData, currency],
  );
  const bagCodeValues = useAppSelector((state) => selectBagCodeValues(state, response), isEqual);
  const valuation = useMemo(
    () => indexValuation({ ...response, items: [...response.items, ...bagCodeValues] }),
    [response, bagCodeValues],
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
