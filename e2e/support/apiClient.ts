import { randomUUID } from 'node:crypto';

import { create, type AxiosInstance } from 'axios';

import { createServerEnvironment, runServerCommand } from '@/dev/processes/apiServer';
import type { AuthResponse, SignUpRequest } from '@/redux/api/generated/studshelfApi';

export interface Account extends AuthResponse {
  email: string;
  password: string;
  /** Sends requests as this user, and throws on an error status. */
  http: AxiosInstance;
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Arranges and inspects server data without the app. */
export function createApiClient(url: string) {
  const guestHttp = create({ baseURL: url });

  async function authenticate(path: string, login: Omit<SignUpRequest, 'displayName'>) {
    const { data } = await guestHttp.post<AuthResponse>(path, login);
    const http = create({ baseURL: url, headers: { Authorization: `Bearer ${data.token}` } });
    return { ...data, email: login.email, password: login.password, http } satisfies Account;
  }

  return {
    url,
    guestHttp,
    signIn: (login: { email: string; password: string }) => authenticate('/auth/signin', login),

    signUp(login: Partial<SignUpRequest> = {}) {
      const email = `${randomUUID().slice(0, 8)}@example.com`;
      const request = { email, password: randomUUID(), displayName: 'Maya Holt', ...login };
      return authenticate('/auth/signup', request);
    },

    async findItem(number: string) {
      const { data } = await guestHttp.get('/catalog', { params: { q: number } });
      const item = data.items.find((candidate) => candidate.number === number);
      if (!item) {
        throw new Error(`the catalog has no item with number ${number}`);
      }
      return item;
    },

    runCommand(...commandArguments: string[]) {
      const DATABASE_URL = process.env.E2E_DATABASE_URL ?? '';
      return runServerCommand(createServerEnvironment({ DATABASE_URL }), ...commandArguments);
    },
  };
}
