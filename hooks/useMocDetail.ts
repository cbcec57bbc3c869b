import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { toApiError } from '@/lib/apiError';
import { galleryApi } from '@/redux/api/galleryApi';
import { getCachedAt } from '@/redux/api/getCachedAt';

/** 400 is the answer to a link with a malformed id. */
const UNAVAILABLE_STATUSES: (number | null)[] = [400, 403, 404];

export type MocDetailRequest = ReturnType<typeof useMocDetail>;

export function useMocDetail(mocId: string) {
  const { currentData, error, refetch } = galleryApi.useGetMocDetailQuery({ id: mocId });
  useRefetchOnFocus(refetch);
  // Without a connection the stored copy arrives as data, so after an error no copy may be shown.
  const moc = error ? undefined : currentData;
  return {
    moc,
    isCached: getCachedAt(moc) !== null,
    isError: error !== undefined,
    isUnavailable: error !== undefined && UNAVAILABLE_STATUSES.includes(toApiError(error).status),
    refetch: () => void refetch(),
  };
}
