import { getUserKeyPrefix } from '@/lib/storage/userData';
import type { CachePool } from '@/lib/storage/responseCache';
import type { ApiRequest } from '@/redux/api/sendRequest';

export interface OfflinePolicy {
  pathPattern: RegExp;
  /** A `reference` response is served from storage first and then revalidated. */
  pool: CachePool;
  /** The response depends on who is signed in. */
  isPerUser: boolean;
}

// The first matching policy applies. A response with no policy is not stored.
const OFFLINE_POLICIES: OfflinePolicy[] = [
  { pathPattern: /^\/(colors|currencies)$/, pool: 'reference', isPerUser: false },
  { pathPattern: /^\/catalog\/(bag-codes|facets|set-index)$/, pool: 'reference', isPerUser: false },
  { pathPattern: /^\/me\/valuation$/, pool: 'reference', isPerUser: true },
  { pathPattern: /^\/catalog(\/|$)/, pool: 'browsing', isPerUser: false },
  { pathPattern: /^\/me\/(part-coverage|blocked-users)$/, pool: 'browsing', isPerUser: true },
  { pathPattern: /^\/(gallery|mocs\/[^/]+)$/, pool: 'browsing', isPerUser: true },
];

export function findOfflinePolicy({ url, method = 'GET' }: ApiRequest): OfflinePolicy | undefined {
  return OFFLINE_POLICIES.find(({ pathPattern }) => method === 'GET' && pathPattern.test(url));
}

/**
 * `userId` is null for a guest and for a response that is the same for everyone. The key omits
 * `currency`, so that a stored response is still available after an offline currency change.
 */
export function getResponseKey({ url, params = {} }: ApiRequest, userId: string | null): string {
  const prefix = userId === null ? 'public:' : getUserKeyPrefix(userId);
  const paramNames = Object.keys(params).filter((name) => name !== 'currency');
  return `${prefix}${url}?${JSON.stringify(params, paramNames.sort())}`;
}
