import type { BaseQueryApi, BaseQueryFn } from '@reduxjs/toolkit/query';

import { isTransientError, toApiError, type ApiError } from '@/lib/apiError';
import { markAsCached } from '@/redux/api/getCachedAt';
import { findOfflinePolicy, getResponseKey, type OfflinePolicy } from '@/redux/api/offlinePolicies';
import { sendRequest, type ApiRequest } from '@/redux/api/sendRequest';
import { selectUserId } from '@/redux/slices/sessionSlice';
import type { ThunkExtra } from '@/redux/types';

export interface OfflineQueryMeta {
  needsRevalidation?: boolean;
}

type OfflineBaseQuery = BaseQueryFn<ApiRequest, unknown, ApiError, object, OfflineQueryMeta>;

// On a weak signal, a stored response is more useful than the rest of the default timeout.
const STORED_FALLBACK_TIMEOUT_MS = 5000;

// RTK Query types `extra` and `getState` as unknown; createStore supplies both.
function getExtra(api: BaseQueryApi) {
  return api.extra as ThunkExtra;
}

function getUserId(api: BaseQueryApi) {
  return selectUserId(api.getState() as Parameters<typeof selectUserId>[0]);
}

async function queryWithCache(request: ApiRequest, policy: OfflinePolicy, api: BaseQueryApi) {
  const { httpClient, responseCache, services } = getExtra(api);
  const { clock, crashReporter } = services;
  const userId = getUserId(api);
  const key = getResponseKey(request, policy.isPerUser ? userId : null);

  // A storage failure is reported, and never fails a request that the server can answer.
  const stored = await responseCache.readResponse(key).catch(crashReporter.reportError);
  const currency = request.params?.currency;
  // A response in another currency only replaces a failed request.
  const equivalent = stored?.currency === currency ? stored : null;
  if (equivalent && policy.pool === 'reference' && !api.forced) {
    return { data: JSON.parse(equivalent.body), meta: { needsRevalidation: true } };
  }

  try {
    const headers = { ...request.headers, 'If-None-Match': equivalent?.etag ?? undefined };
    const timeoutMs =
      stored && policy.pool === 'browsing' ? STORED_FALLBACK_TIMEOUT_MS : request.timeoutMs;
    const response = await sendRequest(httpClient, { ...request, headers, timeoutMs }, api.signal);
    const unchangedBody = response.status === 304 ? equivalent?.body : undefined;
    if (getUserId(api) === userId) {
      const write = responseCache
        .writeResponse(key, {
          body: unchangedBody ?? JSON.stringify(response.data),
          etag: response.headers.etag ?? null,
          currency,
          pool: policy.pool,
          savedAt: clock.getCurrentTime(),
        })
        .catch(crashReporter.reportError);
      // Reference data that was shown must be available offline, even if the app closes at once.
      if (policy.pool === 'reference') {
        await write;
      }
    }
    return { data: unchangedBody ? JSON.parse(unchangedBody) : response.data };
  } catch (thrownError) {
    const error = toApiError(thrownError);
    if (stored && isTransientError(error)) {
      return { data: markAsCached(JSON.parse(stored.body), stored.savedAt) };
    }
    if (stored && (error.status === 403 || error.status === 404)) {
      await responseCache.removeResponses((storedKey) => storedKey === key);
    }
    return { error };
  }
}

/** Sends a request with axios, and stores the responses that `offlinePolicies` lists. */
export const offlineBaseQuery: OfflineBaseQuery = async (request, api) => {
  const policy = findOfflinePolicy(request);
  if (policy) {
    return queryWithCache(request, policy, api);
  }
  try {
    const response = await sendRequest(getExtra(api).httpClient, request, api.signal);
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};
