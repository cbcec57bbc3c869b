import { create, isAxiosError, type AxiosInstance } from 'axios';

import { toApiError, type ApiError } from '@/lib/apiError';

const REQUEST_TIMEOUT_MS = 15_000;

interface HttpClientOptions {
  baseUrl: string;
  getToken(): string | null;
  onSessionRejected(error: ApiError): void;
}

export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const httpClient = create({
    baseURL: options.baseUrl,
    // The bearer token must never be sent to another host.
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  function getAuthorization() {
    const token = options.getToken();
    return token === null ? null : `Bearer ${token}`;
  }

  httpClient.interceptors.request.use(
    (config) => {
      config.headers.setAuthorization(getAuthorization());
      return config;
    },
    null,
    // Reads the token in the caller's tick, before another user can sign in.
    { synchronous: true },
  );

  httpClient.interceptors.response.use(null, (error: unknown) => {
    const apiError = toApiError(error);
    const sentAuthorization = isAxiosError(error) && error.config?.headers.Authorization;
    const isCurrentSession = Boolean(sentAuthorization) && sentAuthorization === getAuthorization();
    if (apiError.status === 401 && apiError.code !== 'invalid_credentials' && isCurrentSession) {
      options.onSessionRejected(apiError);
    }
    throw error;
  });

  return httpClient;
}
