import type { AxiosInstance, AxiosResponse } from 'axios';

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string | undefined>;
  timeoutMs?: number;
}

export function sendRequest(
  httpClient: AxiosInstance,
  { url, method, params, body, headers, timeoutMs }: ApiRequest,
  signal?: AbortSignal,
): Promise<AxiosResponse<unknown>> {
  return httpClient.request({
    url,
    method,
    params,
    headers,
    signal,
    data: body,
    timeout: timeoutMs,
    validateStatus: (status) => status < 300 || status === 304,
  });
}
