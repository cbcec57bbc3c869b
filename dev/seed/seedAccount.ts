import type { AxiosInstance } from 'axios';

import type { AuthResponse, SignUpRequest } from '@/redux/api/generated/studshelfApi';

import { createApiClient, getStableUuid, type SeedOptions } from './seedContext';

// Any edit made in the app is later than this, so seeding again never overwrites one.
export const SEED_TIMESTAMP = '2025-01-01T00:00:00.000Z';

export interface SeedAccount {
  api: AxiosInstance;
  getRecordId(key: string): string;
}

interface PushResponse {
  results: { status: string; error?: { message: string } }[];
}

/** Signs in, after creating the account if needed. Returns null if its password was changed. */
export async function openAccount(
  options: SeedOptions,
  login: SignUpRequest,
): Promise<SeedAccount | null> {
  const guestApi = createApiClient(options);
  await guestApi.post('/auth/signup', login, {
    validateStatus: (status) => status === 201 || status === 409,
  });
  const { status, data } = await guestApi.post<AuthResponse>('/auth/signin', login, {
    validateStatus: (status) => status === 200 || status === 401,
  });
  if (status === 401) {
    return null;
  }
  return {
    api: createApiClient(options, data.token),
    getRecordId: (key) => getStableUuid(`${data.user.id} ${key}`),
  };
}

export async function pushRecords(account: SeedAccount, route: string, records: object[]) {
  const { data } = await account.api.put<PushResponse>(route, { records });
  const rejection = data.results.find((result) => result.status === 'rejected');
  if (rejection) {
    throw new Error(`PUT ${route} rejected a record: ${rejection.error?.message}`);
  }
}
