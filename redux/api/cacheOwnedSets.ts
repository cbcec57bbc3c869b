import { isTransientError, toApiError } from '@/lib/apiError';
import { getResponseKey } from '@/redux/api/offlinePolicies';
import { sendRequest, type ApiRequest } from '@/redux/api/sendRequest';
import { selectUnsoldCopies } from '@/redux/selectors/records';
import { selectDisplayCurrency } from '@/redux/selectors/selectDisplayCurrency';
import type { AppThunk, RootState } from '@/redux/types';

// At about 100 KB a set, this stays well inside the size limit of the `ownedSets` pool.
const MAX_CACHED_SET_COUNT = 1000;

/** Returns the item detail requests of the most recently added sets, by response key. */
function selectOwnedSetRequests(state: RootState): Map<string, ApiRequest> {
  const setIds = selectUnsoldCopies(state)
    .filter((copy) => copy.item.type === 'set')
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .map((copy) => copy.itemId);
  const params = { currency: selectDisplayCurrency(state) };
  const requests = [...new Set(setIds)]
    .slice(0, MAX_CACHED_SET_COUNT)
    .map((setId) => ({ url: `/catalog/${setId}`, params }));
  return new Map(requests.map((request) => [getResponseKey(request, null), request]));
}

/** Stores the contents of owned sets, so that a parts check works offline. */
export function cacheOwnedSets(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { httpClient, responseCache, services }) => {
    const requestsByKey = selectOwnedSetRequests(getState());
    const storedKeys = new Set(await responseCache.listKeys('ownedSets'));

    for (const [key, request] of [...requestsByKey].filter(([key]) => !storedKeys.has(key))) {
      const response = await sendRequest(httpClient, request, signal).catch(toApiError);
      if ('data' in response) {
        await responseCache.writeResponse(key, {
          body: JSON.stringify(response.data),
          etag: response.headers.etag ?? null,
          currency: request.params?.currency,
          pool: 'ownedSets',
          savedAt: services.clock.getCurrentTime(),
        });
      } else if (isTransientError(response)) {
        // The next synchronization continues from here.
        return;
      }
    }
    await responseCache.removeResponses(
      (key, pool) => pool === 'ownedSets' && !requestsByKey.has(key),
    );
  };
}
