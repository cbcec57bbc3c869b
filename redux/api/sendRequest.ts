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
    // A proxy's HTML page must fail the request, and never replace a stored response.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    validateStatus: (status) => status < 300 || status === 304,
  });
}
