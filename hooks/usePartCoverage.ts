import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef } from 'react';

import { toApiError } from '@/lib/apiError';
import {
  useGetPartCoverageQuery,
  type GetPartCoverageApiArg,
} from '@/redux/api/generated/studshelfApi';
import { getCachedAt } from '@/redux/api/getCachedAt';
import { selectLastSyncedAt } from '@/redux/selectors/syncStatus';

import { useAppSelector } from './useAppSelector';
import { useSession } from './useSession';

export type ColorMatch = NonNullable<GetPartCoverageApiArg['colorMatch']>;
export type PartCoverageTarget = Pick<GetPartCoverageApiArg, 'mocId' | 'setId'>;

const UNAVAILABLE_STATUSES = [400, 403, 404];

/** `coverage` is undefined for a guest. The server calculates it, so each sync fetches it again. */
export function usePartCoverage(
  { mocId, setId }: PartCoverageTarget,
  colorMatch: ColorMatch = 'exact',
) {
  const { isSignedIn } = useSession();
  const { currentData, error, isError, isFetching, refetch } = useGetPartCoverageQuery(
    isSignedIn ? { mocId, setId, colorMatch } : skipToken,
    { refetchOnMountOrArgChange: true },
  );

  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const fetchedSyncTimeRef = useRef(lastSyncedAt);
  useEffect(() => {
    // RTK Query ignores a refetch while a request runs, and that request may predate the sync.
    if (isSignedIn && !isFetching && fetchedSyncTimeRef.current !== lastSyncedAt) {
      fetchedSyncTimeRef.current = lastSyncedAt;
      void refetch();
    }
  }, [isSignedIn, isFetching, lastSyncedAt, refetch]);

  const isUnavailable =
    error !== undefined && UNAVAILABLE_STATUSES.includes(toApiError(error).status ?? 0);
  const coverage = isUnavailable ? undefined : currentData;
  return { coverage, cachedAt: getCachedAt(coverage), isError, isUnavailable, refetch };
}
